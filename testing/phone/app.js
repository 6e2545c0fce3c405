import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Root } from '@/app/Root';
import { dismissSheets } from '@/lib/feedback/sheets';
import { useSession } from '@/stores/session';
import { BOOK, device, HOME } from './device';

configure({ asyncUtilTimeout: 20_000 });

/** Lets the queue, the screens and the reminders catch up. */
export async function settle(rounds = 4) {
  for (let round = 0; round < rounds; round += 1)
    await act(() => new Promise((later) => setTimeout(later, 25)));
}

/** Starts the real app. With a `world`, on that world's database. */
export async function launchApp(world) {
  if (world) device.databases.set(BOOK, world.connection);
  dismissSheets();
  useSession.setState(useSession.getInitialState(), true);
  render(<Root />);
  for (
    let round = 0;
    round < 200 && !useSession.getState().ready && !useSession.getState().trouble;
    round += 1
  )
    await settle(1);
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
  await settle(2);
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
  await settle(8);
}
