import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestWidgetUpdate, type WidgetTaskHandler } from 'react-native-android-widget';
import { dayAt } from '@/rowing/calendar';
import { widgetFace, type WidgetSnapshot } from '@/rowing/widget';
import type { Widget } from '@/services';
import { WeekWidget } from './WeekWidget';

const SNAPSHOT_KEY = 'per500/widget';

const draw = (snapshot: WidgetSnapshot | null) => (
  <WeekWidget {...widgetFace(snapshot, dayAt(Date.now()))} />
);

/** Android calls this about every half hour, app open or not, which is what zeroes a new week. */
export const redrawWidget: WidgetTaskHandler = async ({ renderWidget }) => {
  renderWidget(draw(JSON.parse((await AsyncStorage.getItem(SNAPSHOT_KEY)) ?? 'null')));
};

export const androidWidget: Widget = {
  steps: [
    'Touch and hold an empty part of the home screen.',
    'Tap Widgets and find Per500.',
    'Drag the widget to where you want it.',
  ],
  async show(snapshot) {
    await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
    await requestWidgetUpdate({ widgetName: 'Week', renderWidget: () => draw(snapshot) });
  },
};
