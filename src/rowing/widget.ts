import { weekOf, type Day } from './calendar';
import { weekProgress } from './goals';
import { formatMeters } from './wording';

export interface WidgetSnapshot {
  unlocked: boolean;
  weekStart: Day;
  meters: number;
  goalMeters: number | null;
  updatedAt: number;
}

/** What the widget shows on a day, however old its snapshot. The iPhone's says the same in Swift. */
export function widgetFace(snapshot: Omit<WidgetSnapshot, 'updatedAt'> | null, today: Day) {
  if (!snapshot?.unlocked) return { eyebrow: 'Per500', headline: 'Unlock to use', progress: null };
  const meters = snapshot.weekStart < weekOf(today) ? 0 : snapshot.meters;
  const progress = snapshot.goalMeters ? weekProgress(meters, snapshot.goalMeters) : null;
  return { eyebrow: 'This week', headline: formatMeters(meters), progress };
}
