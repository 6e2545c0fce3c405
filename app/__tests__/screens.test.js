import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { rowText } from '@/components/charges/rowText';
import { gardenRound } from '@/testing/books';
import { launchApp, settle, tap, tapText, type } from '@/testing/phone/app';
import { makeWorld } from '@/testing/world';

jest.mock('@/components/charges/rowText', () => {
  const actual = jest.requireActual('@/components/charges/rowText');
  return { ...actual, rowText: jest.fn(actual.rowText) };
});

test('one collection redraws only the rows that changed', async () => {
  await launchApp(await gardenRound());
  await tap('card-overdue');
  expect(screen.getAllByTestId('charge-row')).toHaveLength(4);
  rowText.mockClear();
  await tap('charge-collect', 1);
  await waitFor(() => expect(screen.getAllByTestId('charge-row')).toHaveLength(3));
  expect(new Set(rowText.mock.calls.map(([row]) => row.dueDate))).toEqual(new Set(['2026-12-21']));
});

test('a tick that a finger is on never becomes another charge’s when the list moves up', async () => {
  const world = await makeWorld();
  for (let number = 10; number < 40; number += 1)
    await world.add({ name: `Flat ${number}`, collectionDay: 3 });
  await launchApp(world);
  const ticks = () =>
    screen.getAllByTestId('charge-collect').map((tick) => [tick, tick.props.accessibilityLabel]);
  const before = new Map(ticks());
  await tap('charge-collect');
  await waitFor(() => expect(ticks()[0][1]).toMatch('Flat 11'));
  const kept = ticks().filter(([tick]) => before.has(tick));
  expect(kept.length).toBeGreaterThan(10);
  expect(kept.map(([, label]) => label)).toEqual(kept.map(([tick]) => before.get(tick)));
});

test('a failed write leaves the screen as it was, keeps what was typed, and says so', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const world = await gardenRound();
  await launchApp(world);
  await tap('card-overdue');
  world.connection.onStatement = (source) => {
    if (source === 'COMMIT') throw new Error('disk full');
  };
  await tap('charge-collect');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Not saved/);
  expect(screen.getByTestId('list-total')).toHaveTextContent('$315.00');
  expect(screen.getAllByTestId('charge-row')).toHaveLength(4);

  await tapText('Oak Street HOA');
  await type('charge-note', 'Cheque is in the post');
  expect(screen.getByText('Not saved')).toBeTruthy();
  expect(screen.getByTestId('charge-note')).toHaveDisplayValue('Cheque is in the post');
  world.connection.onStatement = null;
  fireEvent(screen.getByTestId('charge-note'), 'blur');
  await settle();
  expect(
    (
      await world.on('2026-11-30', {
        id: (await world.charges()).find((charge) => charge.total === 15000).clientId,
      })
    ).note,
  ).toBe('Cheque is in the post');
  warn.mockRestore();
});

test('the phone’s date picker opens at local noon and gives a local day', async () => {
  await launchApp(await gardenRound());
  await tap('client-add');
  await tap('client-start');
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.value).toEqual(new Date(2027, 0, 6, 12));
  act(() => picker.onValueChange({}, new Date(2027, 0, 15, 23, 30)));
  if (Platform.OS === 'ios') await tapText('Done');
  await settle();
  expect(screen.getByTestId('client-preview')).toHaveTextContent(/Next: Jan 15 · Jan 22 · Jan 29/);
});
