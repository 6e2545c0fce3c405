import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Root } from '@/app/Root';
import { dismissSheets } from '@/lib/feedback/sheets';
import { useSession } from '@/stores/session';
import { BOOK, device, HOME } from './device';
import { waitingTimers } from './timers';

configure({ asyncUtilTimeout: 20_000 });

/** Runs the queue, the screens and the reminders until none has work left, however long that takes. */
export async function settle() {
  do await act(() => new Promise((next) => setTimeout(next)));
  while (waitingTimers.size > 0);
}

/** Starts the real app. With a `world`, on that world's database. */
export async function launchApp(world) {
  if (world) device.databases.set(BOOK, world.connection);
  dismissSheets();
  useSession.setState(useSession.getInitialState(), true);
  render(<Root />);
  await waitFor(() => expect(useSession.getState().ready || useSession.getState().trouble).toBeTruthy());
  await settle();
}

export async function press(element) {
  // Not awaited: a button's work can wait on a sheet that the test has yet to answer.
  act(() => void fireEvent.press(element));
  await settle();
}

export const tap = (testID, index = 0) => press(screen.getAllByTestId(testID)[index]);
export const tapText = (text) => press(screen.getAllByText(text)[0]);

export async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await settle();
}

export function grantNotifications() {
  device.permission = { status: 'granted', granted: true, canAskAgain: false };
}

export async function relaunch() {
  screen.unmount();
  await launchApp();
}

export const filesIn = (folder) =>
  [...device.files.keys()]
    .filter((uri) => uri.slice(0, uri.lastIndexOf('/')) === folder)
    .map((uri) => uri.split('/').at(-1));

/** The copies are taken once the user has paused. */
export const untilCopied = (folder = `${HOME}/copies`, name = /_daily_whole_/) =>
  waitFor(() => expect(filesIn(folder)).toContainEqual(expect.stringMatching(name)));

/** Android's Back. Says whether the app took it. */
export async function pressBack() {
  let taken;
  act(() => void (taken = device.backListeners.some((listener) => listener())));
  await settle();
  return taken;
}

export async function returnToApp() {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener('active'),
    ),
  );
  await settle();
}
