import { shallow } from 'zustand/vanilla/shallow';
import { weekOf } from '@/rowing/calendar';
import { metersInWeek } from '@/rowing/weeks';
import { weeklyGoalIn } from './athlete';
import { inTurn } from './inTurn';
import type { Follower, Logbook, LogbookState } from './logbook';

export function widgetFigures(state: LogbookState) {
  return {
    unlocked: state.settings.proUnlocked,
    weekStart: weekOf(state.today),
    meters: metersInWeek(state.pieces, state.today),
    goalMeters: weeklyGoalIn(state)?.target ?? null,
  };
}

export function followWidget(book: Logbook): Follower {
  const { widget, now } = book.services;
  let shown: ReturnType<typeof widgetFigures> | null = null;

  const wake = inTurn(async () => {
    const figures = widgetFigures(book.getState());
    if (shallow(figures, shown)) return;
    // After a failure nothing counts as shown, so the next change or wake-up writes again.
    shown = await widget.show({ ...figures, updatedAt: now() }).then(
      () => figures,
      () => null,
    );
  });

  const stop = book.subscribe(({ shards, settings, today }, before) => {
    if (shards !== before.shards || settings !== before.settings || today !== before.today)
      void wake();
  });
  return { wake, stop };
}
