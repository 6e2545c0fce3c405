import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { grantNotifications, launchApp, returnToApp, settle, tap, tapText, type } from '@/testing/phone/app';
import { device } from '@/testing/phone/device';
import { makeWorld } from '@/testing/world';

const scheduledFor = ({ id }) =>
  [...device.notifications.values()].filter(({ content }) => content.data.chargeId === id);
const tapOn = (chargeId) => ({ notification: { request: { content: { data: { chargeId } } } } });

async function dueYesterday() {
  const world = await makeWorld({ today: '2027-01-05' });
  await world.add({ collectionDay: 2 });
  return { world, charge: await world.on('2027-01-05') };
}

test('check 5: collecting an overdue charge cancels its notifications', async () => {
  const { world, charge } = await dueYesterday();
  grantNotifications();
  await launchApp(world);
  expect(scheduledFor(charge)).toMatchObject([
    { trigger: { channelId: 'overdue', date: new Date(2027, 0, 6, 9) } },
  ]);
  const scheduled = device.notifications.size;

  await tap('card-overdue');
  fireEvent(screen.getByRole('button', { name: /^Ana Ruiz/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'collect' },
  });
  await settle();
  expect((await world.on('2027-01-05')).status).toBe('collected');
  expect([scheduledFor(charge), device.notifications.size]).toEqual([[], scheduled - 1]);
});

test('check 11: with permission denied, Settings shows a banner that opens the system settings', async () => {
  device.permission = { status: 'denied', granted: false, canAskAgain: false };
  await launchApp((await dueYesterday()).world);
  await tap('tab-settings');
  await tapText(/Notifications are off/);
  expect([device.opened, device.notifications.size, device.prompts]).toEqual([['settings'], 0, 0]);

  grantNotifications();
  await returnToApp();
  expect(screen.queryByTestId('permission-banner')).toBeNull();
  expect(device.notifications.size).toBeGreaterThan(0);
});

test('permission is asked once the first client is saved, and not before', async () => {
  await launchApp();
  await tap('onboarding-finish');
  await tap('client-add');
  await type('client-name', 'Ana Ruiz');
  await type('client-amount', '40');
  expect(device.prompts).toBe(0);
  await tap('client-save');
  expect([device.prompts, device.notifications.size]).toEqual([1, 17]);
  expect([...device.channels.values()]).toEqual(
    Platform.OS === 'android' ? ['Payment reminders', 'Overdue alerts'] : [],
  );
});

test('a tap opens its charge, from a cold start too, and says when it is gone', async () => {
  const { world, charge } = await dueYesterday();
  device.lastTap = tapOn(charge.id);
  await launchApp(world);
  expect(screen.getByTestId('charge-summary')).toHaveTextContent(/Jan 5, 2027/);
  expect(device.lastTap).toBeNull();

  act(() => device.tapListeners.forEach((listener) => listener(tapOn('deleted'))));
  await settle();
  expect(screen.getByText('This no longer exists.')).toBeTruthy();
});

test('where it has never asked, the banner asks, and after a final no it opens the system settings', async () => {
  device.answersPrompt = 'denied';
  await launchApp((await dueYesterday()).world);
  await tap('tab-settings');
  await tapText(/Allow notifications/);
  expect([device.prompts, device.opened]).toEqual([1, []]);
  await tapText(/Notifications are off/);
  expect([device.prompts, device.opened]).toEqual([1, ['settings']]);
});

test('notifications that are allowed but switched off in the system count as off', async () => {
  device.permission = { status: 'denied', granted: true, canAskAgain: true };
  await launchApp((await dueYesterday()).world);
  await tap('tab-settings');
  expect(screen.getByTestId('permission-banner')).toBeTruthy();
});

test('a summary opens its list, also over another list', async () => {
  const { world } = await dueYesterday();
  for (let count = 0; count < 3; count += 1) await world.add({ collectionDay: 2 });
  grantNotifications();
  await launchApp(world);
  for (const [channel, total] of [
    ['overdue', '$160.00'],
    ['reminder', '$1,280.00'],
  ]) {
    const { content } = [...device.notifications.values()].find(
      ({ trigger }) => trigger.channelId === channel,
    );
    act(() =>
      device.tapListeners.forEach((listener) => listener({ notification: { request: { content } } })),
    );
    await waitFor(() => expect(screen.getByTestId('list-total')).toHaveTextContent(total));
  }
});

test('a tap for several visits shows that client’s charges, also when their payments are open', async () => {
  const { world, charge } = await dueYesterday();
  await world.addService({ id: charge.clientId }, { collectionDay: 2 });
  await launchApp(world);
  await tap('tab-clients');
  await tap('client-row');
  await tap('client-payments');
  expect(screen.getByTestId('client-payments')).toBeChecked();

  act(() => device.tapListeners.forEach((listener) => listener(tapOn(charge.id))));
  await settle();
  expect(screen.getByTestId('client-charges')).toBeChecked();
});
