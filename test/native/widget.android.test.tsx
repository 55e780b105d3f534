import { AppRegistry, NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The library's own renderer runs; only the native module that paints its tree is replaced.
const info = { widgetName: 'Week', widgetId: 1 };
NativeModules.AndroidWidget = { getWidgetInfo: async () => [info], drawWidgetById: jest.fn() };

const { registerWidgetTaskHandler } = require('react-native-android-widget');
const { androidWidget, redrawWidget } = require('../../platform/widget/androidWidget');

const nodesOf = (node) => [node.props, ...node.children.flatMap(nodesOf)];
const drawn = () => nodesOf(NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0].light);
const texts = () => drawn().flatMap(({ text }) => text ?? []);
const week = {
  unlocked: true,
  weekStart: '2027-01-04',
  meters: 22_500,
  goalMeters: null,
  updatedAt: 0,
};

async function show(snapshot) {
  await androidWidget.show(snapshot);
  await jest.advanceTimersByTimeAsync(0);
}

async function updateWithoutTheApp() {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTaskHandler(redrawWidget);
  await register.mock.lastCall[1]()({ ...info, widgetAction: 'WIDGET_UPDATE' });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 50) }));

test('locked, or before the app has ever run', async () => {
  await updateWithoutTheApp();
  expect(texts()).toEqual(['PER500', 'Unlock to use']);
  await show({ ...week, unlocked: false });
  expect(texts()).toEqual(['PER500', 'Unlock to use']);
});

test("the week's meters, and a tap opens the app", async () => {
  await show(week);
  expect(texts()).toEqual(['THIS WEEK', '22,500 m']);
  expect(drawn()[0]).toMatchObject({
    clickAction: 'OPEN_APP',
    accessibilityLabel: 'This week, 22,500 meters',
  });
});

test('progress towards a goal', async () => {
  await show({ ...week, goalMeters: 30_000 });
  expect(texts()).toContain('7,500 m to your goal');
  expect(drawn().flatMap(({ weight }) => weight ?? [])).toEqual([75, 25]);
});

test('zero on Monday, though the app has not been opened', async () => {
  await show({ ...week, goalMeters: 20_000 });
  expect(texts()).toContain('Goal reached');
  jest.setSystemTime(new Date(2027, 0, 11, 0, 20));
  await updateWithoutTheApp();
  expect(texts()).toEqual(['THIS WEEK', '0 m', '20,000 m to your goal']);
});
