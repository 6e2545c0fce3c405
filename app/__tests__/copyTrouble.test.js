import { screen, waitFor } from '@testing-library/react-native';
import { files } from '@/lib/device/files';
import { gardenRound } from '@/testing/books';
import { launchApp, returnToApp, tap, tapText, untilCopied } from '@/testing/phone/app';
import { device } from '@/testing/phone/device';

const untilBannerGoes = () => waitFor(() => expect(screen.queryAllByTestId('copy-trouble').length).toBe(0));

async function launchFlawed() {
  const world = await gardenRound();
  world.connection.all(`UPDATE charges SET dueDate = '2026-08-1y' WHERE rowid = 3`);
  await launchApp(world);
  return world;
}

test('a damaged record is shown on the Dashboard, named, and repaired', async () => {
  const world = await launchFlawed();
  await screen.findByTestId('copy-trouble');
  await tapText(/found a damaged record/);
  expect(screen.getByText(/101 charges.*Charge 3 \(Marta Núñez\): the due date/s)).toBeTruthy();
  await tap('confirm');
  await untilBannerGoes();
  expect(await world.charges()).toHaveLength(101);
});

test('Export names a damaged record before it shares what is readable', async () => {
  await launchFlawed();
  await tap('tab-settings');
  await tap('settings-data');
  await tap('data-export');
  await screen.findByText(/Charge 3 \(Marta Núñez\): the due date/);
  expect(device.shared).toEqual([]);
  await tap('confirm');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect(JSON.parse(device.shared[0].text).charges).toHaveLength(101);
});

test('a daily copy that fails is shown until one works', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const write = jest.spyOn(files, 'write').mockRejectedValue(new Error('No space left'));
  await launchApp(await gardenRound());
  expect(await screen.findByTestId('copy-trouble')).toHaveTextContent(/could not be made/);
  write.mockRestore();
  await returnToApp();
  await untilCopied();
  await untilBannerGoes();
  warn.mockRestore();
});
