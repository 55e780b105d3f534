import { healthSpan } from '@/rowing/healthSpan';
import type { Piece } from '@/rowing/piece';
import type { HealthAccess, HealthWriter } from '@/services';
import { inMemory } from './kept';

interface TestHealth {
  access: HealthAccess;
  writes: 'succeed' | 'fail';
  timesAsked: number;
  timesSettingsOpened: number;
  workouts: { id: string; start: string; end: string; meters: number }[];
}

export function standInHealth(keep = inMemory) {
  const state = keep<TestHealth>('health', {
    access: 'granted',
    writes: 'succeed',
    timesAsked: 0,
    timesSettingsOpened: 0,
    workouts: [],
  });

  async function replace(id: string, added: TestHealth['workouts']) {
    const { access, writes, workouts } = state.getState();
    if (access !== 'granted' || writes === 'fail') throw new Error('The health store refused.');
    state.setState({ workouts: [...workouts.filter((workout) => workout.id !== id), ...added] });
  }

  function upsert(piece: Piece) {
    const { start, end } = healthSpan(piece);
    return replace(piece.id, [
      { id: piece.id, start: start.toISOString(), end: end.toISOString(), meters: piece.distanceM },
    ]);
  }

  const health: HealthWriter = {
    name: 'Health store',
    permissionsPlace: 'the dev panel',
    access: async () => state.getState().access,
    requestPermission() {
      state.setState(({ timesAsked }) => ({ timesAsked: timesAsked + 1 }));
      return health.access();
    },
    writeWorkout: upsert,
    update: upsert,
    remove: (id) => replace(id, []),
    openSettings: () =>
      state.setState(({ timesSettingsOpened }) => ({
        timesSettingsOpened: timesSettingsOpened + 1,
      })),
  };
  return { ...health, state };
}
