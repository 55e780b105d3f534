import { dayAt, shiftDay, wallDate } from '@/rowing/calendar';
import { followHealth } from './health';
import type { Follower, Logbook } from './logbook';
import { followStore } from './pro';
import { followSync } from './sync';
import { followWidget } from './widget';

function followCalendar(book: Logbook): Follower {
  let midnight: ReturnType<typeof setTimeout> | undefined;
  const stop = () => clearTimeout(midnight);
  function wake() {
    const now = book.services.now();
    const today = dayAt(now);
    if (today !== book.getState().today) book.setState({ today });
    stop();
    midnight = setTimeout(wake, wallDate(shiftDay(today, 1)).getTime() - now);
  }
  return { wake, stop };
}

export function follow(book: Logbook): Follower {
  const followers = [followCalendar, followStore, followHealth, followWidget, followSync].map(
    (start) => start(book),
  );
  return {
    wake: () => followers.forEach((follower) => follower.wake()),
    stop: () => followers.forEach((follower) => follower.stop()),
  };
}
