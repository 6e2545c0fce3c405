import { act, fireEvent, screen } from '@testing-library/react-native';
import { showProgress } from '@/lib/feedback/progress';
import { gardenRound } from '@/testing/books';
import { launchApp, pressBack, relaunch, settle, tap, tapText, type } from '@/testing/phone/app';
import { BOOK, device } from '@/testing/phone/device';
import { connectionsTo } from '@/testing/phone/sqlite';

const isShown = (testID) => screen.queryAllByTestId(testID).length > 0;

async function openPaymentSheet() {
  await launchApp(await gardenRound());
  await tap('tab-clients');
  await tap('client-row');
  await tap('payment-record');
}

test('Back closes a sheet with nothing typed in it, and leaves the screen beneath', async () => {
  await openPaymentSheet();
  await pressBack();
  expect([isShown('payment-amount'), isShown('client-summary')]).toEqual([false, true]);
});

test.each([
  ['Back', pressBack],
  [
    'a screen reader’s escape',
    async () => (fireEvent(screen.getByTestId('payment-amount'), 'accessibilityEscape'), settle()),
  ],
])('%s asks before it discards typing', async (_, leave) => {
  await openPaymentSheet();
  await type('payment-amount', '25');
  await leave();
  expect(screen.getByText('Discard your changes?')).toBeTruthy();
  await pressBack();
  expect(screen.getByTestId('payment-amount')).toHaveDisplayValue('25');
  await leave();
  await tapText('Discard');
  expect([isShown('payment-amount'), isShown('client-summary')]).toEqual([false, true]);
});

test('a tap on a notification leaves a sheet with typing in it open', async () => {
  await openPaymentSheet();
  await type('payment-amount', '25');
  act(() =>
    device.tapListeners.forEach((listener) =>
      listener({ notification: { request: { content: { data: { chargeId: 'x' } } } } }),
    ),
  );
  await settle();
  expect(screen.getByTestId('payment-amount')).toHaveDisplayValue('25');
});

test('under the progress card, Back waits and a screen reader reaches nothing', async () => {
  await openPaymentSheet();
  let finish;
  act(() => void showProgress('restoring', () => new Promise((resolve) => (finish = resolve))));
  await settle();
  expect([await pressBack(), await pressBack()]).toEqual([true, true]);
  expect([isShown('payment-amount'), isShown('client-summary')]).toEqual([false, false]);
  act(() => finish());
  await settle();
  expect(isShown('payment-amount')).toBe(true);
  await pressBack();
  expect(isShown('client-summary')).toBe(true);
});

test('no view that an overlay hides can be flattened, so Android re-parents nothing', async () => {
  await openPaymentSheet();
  await type('payment-amount', '25');
  await pressBack();
  const holds = (view, testID) => view.findAllByProps({ testID }).length > 0;
  const hiders = screen.UNSAFE_root.findAll(
    (view) =>
      view.type === 'View' &&
      view.props['aria-hidden'] === true &&
      (holds(view, 'client-summary') || holds(view, 'payment-amount')),
  );
  expect(hiders.length).toBeGreaterThanOrEqual(2);
  expect(hiders.map((view) => view.props.collapsable)).toEqual(hiders.map(() => false));
});

test('mounted again, as after a change of font size, the app keeps its one connection', async () => {
  await launchApp(await gardenRound());
  await relaunch();
  await relaunch();
  await tap('charge-collect');
  expect([connectionsTo(BOOK), isShown('toast'), isShown('card-overdue')]).toEqual([1, true, true]);
});
