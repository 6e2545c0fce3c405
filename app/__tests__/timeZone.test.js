import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { grantNotifications, launchApp, returnToApp, tap } from '@/testing/phone/app';
import { device } from '@/testing/phone/device';
import { makeWorld } from '@/testing/world';

// At 10:30 UTC on the 6th it is 00:30 on the 7th in Kiritimati, and 23:30 on the 5th in Pago Pago.
test.each([
  ['Pacific/Kiritimati', 'Thursday, January 7', '2027-01-06T22:00Z', '2027-01-09T19:00Z'],
  ['Pacific/Pago_Pago', 'Tuesday, January 5', '2027-01-05T23:00Z', '2027-01-10T20:00Z'],
])('after flying to %s, today is %s with no restart', async (zone, heading, noon, reminder) => {
  jest.setSystemTime(new Date('2027-01-06T10:30Z'));
  const world = await makeWorld();
  await world.add();
  grantNotifications();
  await launchApp(world);
  device.timeZone = zone;
  await returnToApp();
  expect(screen.getByText(heading)).toBeTruthy();
  // Nine in the morning there, on the day before Monday the 11th.
  expect(Math.min(...[...device.notifications.values()].map(({ trigger }) => trigger.date))).toBe(
    Date.parse(reminder),
  );

  await tap('client-add');
  await tap('client-start');
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.value).toEqual(new Date(noon));
});
