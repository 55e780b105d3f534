import type { Profile } from './athlete';
import { yearOf, type Day } from './calendar';

const ZONE_FLOORS = [50, 60, 70, 80, 90];

export function maxHeartRate({ maxHrEntered, birthYear }: Profile, today: Day): number | null {
  if (maxHrEntered !== null || birthYear === null) return maxHrEntered;
  return Math.round((2080 - 7 * (yearOf(today) - birthYear)) / 10);
}

export function zonesOf(max: number) {
  const edge = (percent: number) => Math.round((max * percent) / 100);
  return ZONE_FLOORS.map((floor, index) => ({
    name: `Z${index + 1}`,
    share: `${floor}–${floor + 10}%`,
    from: edge(floor),
    to: edge(floor + 10),
  }));
}

/** A shared edge belongs to the higher zone. */
export function zoneOf(heartRate: number, max: number): string {
  if (heartRate > max) return 'Above max';
  return zonesOf(max).findLast(({ from }) => heartRate >= from)?.name ?? 'Below Z1';
}
