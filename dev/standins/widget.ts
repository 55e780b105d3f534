import type { WidgetSnapshot } from '@/rowing/widget';
import type { Widget } from '@/services';
import { inMemory } from './kept';

export function standInWidget(keep = inMemory) {
  const state = keep<{ writes: 'succeed' | 'fail'; snapshot: WidgetSnapshot | null }>('widget', {
    writes: 'succeed',
    snapshot: null,
  });
  const widget: Widget = {
    steps: ["Touch and hold your phone's home screen.", 'Open its list of widgets and add Per500.'],
    async show(snapshot) {
      if (state.getState().writes === 'fail') throw new Error('The widget refused.');
      state.setState({ snapshot });
    },
  };
  return { ...widget, state };
}
