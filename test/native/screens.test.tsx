import { router } from 'expo-router';
import { readdirSync } from 'node:fs';
import {
  act,
  fireEvent,
  renderHook,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { Shell } from '@/components/shell/Shell';
import { useOpenLogbook } from '@/hooks/useOpenLogbook';
import { weeklyGoal } from '@/rowing/goals';
import { sampleLog } from '../../dev/sampleLog';
import { headlessServices, PRO, storedValues } from '../../dev/standins/headless';
import { memoryStorage } from '../../dev/standins/memoryStorage';
import { DialogPicker } from '../../platform/datePicker/DialogPicker';
import { WheelPicker } from '../../platform/datePicker/WheelPicker';

const log = sampleLog({ count: 40, days: 60 }, Date.now(), 1);
const set = log.find(({ type }) => type === 'intervals');

/** Each route's file, an address that opens it, and something that only it shows. */
const SCREENS = [
  ['(tabs)/index', '/', 'log-row'],
  ['(tabs)/prs', '/prs', 'pr-2000m'],
  ['editor', `/editor?draft=edit:${set.id}`, 'editor-rep-2-time'],
  ['workout', '/workout?plan=10000m', 'history-row'],
  ['piece/[id]', `/piece/${set.id}`, 'detail-edit'],
  ['benchmark/[id]', '/benchmark/10000m', 'history-row'],
  ['(tabs)/trends', '/trends', 'trends-point'],
  ['(tabs)/settings', '/settings', 'settings-weight'],
  ['profile', '/profile', 'profile-class'],
  ['goals/index', '/goals', 'goals-weekly'],
  ['goals/weekly', '/goals/weekly', 'goal-target'],
  ['goals/benchmark', '/goals/benchmark', 'goal-benchmark-2000m'],
  ['import', '/import', 'import-pick'],
  ['restore', '/restore', 'restore-pick'],
  ['export', '/export', 'export-profile'],
  ['widget', '/widget', 'widget-preview'],
  ['privacy', '/privacy', 'privacy'],
  ['timer', '/timer', 'timer-start'],
  ['pace', '/pace', 'pace-distance'],
  ['+not-found', '/nowhere', 'gone'],
];

async function open(initialUrl) {
  const services = headlessServices({
    storage: memoryStorage(await storedValues([...log, weeklyGoal(30_000)], PRO)),
    DatePicker: Platform.select({ ios: WheelPicker, android: DialogPicker }),
  });
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <Shell services={services}>{children}</Shell>,
  });
}

async function tap(...ids) {
  for (const id of ids) fireEvent.press(await screen.findByTestId(id));
}

test('every route is listed here', () => {
  const routes = readdirSync('src/app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', '').replaceAll('\\', '/'));
  expect(SCREENS.map(([route]) => route).sort()).toEqual(routes.sort());
});

test.each(SCREENS)('%s opens', async (_, address, id) => {
  await open(address);
  expect((await screen.findAllByTestId(id))[0]).toBeOnTheScreen();
});

test("a 2k is logged with the keypad and this phone's date picker", async () => {
  await open('/');
  await tap(
    'log-add',
    'editor-type-test',
    'editor-benchmark-2000m',
    'keypad-6',
    'keypad-colon',
    'editor-date',
  );
  expect(await screen.findByTestId('date-picker')).toBeOnTheScreen();
  await tap('date-done', 'editor-save');
  expect(await screen.findByText('New PR: 2,000 m')).toBeOnTheScreen();
  expect(await screen.findByTestId('log-odometer')).toBeOnTheScreen();
});

test("the system's Back asks before it discards a run", async () => {
  await open('/timer');
  await tap('timer-start');
  await screen.findByTestId('timer-clock');
  act(() => router.back());
  await tap('confirm-yes');
  expect(await screen.findByTestId('log-odometer')).toBeOnTheScreen();
});

test("the system's Back asks before it discards a piece, also after an earlier save", async () => {
  await open('/');
  await tap(
    'log-add',
    'editor-type-test',
    'editor-benchmark-2000m',
    'keypad-7',
    'keypad-colon',
    'editor-save',
  );
  await tap('log-add', 'keypad-5');
  act(() => router.back());
  await tap('confirm-no');
  expect(screen.getByTestId('editor-distance')).toHaveDisplayValue('5');
});

test('mounting the app again keeps the one open log', async () => {
  const services = headlessServices();
  const books = [];
  for (let mount = 0; mount < 2; mount++) {
    const { result, unmount } = renderHook(() => useOpenLogbook(services));
    await waitFor(() => expect(result.current.book).not.toBeNull());
    books.push(result.current.book);
    unmount();
  }
  expect(books[1]).toBe(books[0]);
});
