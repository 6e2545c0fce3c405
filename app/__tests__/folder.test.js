import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { gardenRound } from '@/testing/books';
import { filesIn, launchApp, relaunch, tap, tapText, untilCopied } from '@/testing/phone/app';
import { device } from '@/testing/phone/device';

const FOLDER = 'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FPayments';
const DATED = /^payments-2027-01-06-\d{6}\.json$/;
const paymentsIn = (folder, name) =>
  JSON.parse(device.files.get(`${folder}/${name}`)).charges.filter(({ collectedAt }) => collectedAt).length;

async function openYourData() {
  await tap('tab-settings');
  await tap('settings-data');
}

async function pickFolder(folder) {
  device.pickedFolder = folder;
  await tap('data-folder');
  await tap('confirm');
}

if (Platform.OS === 'ios') {
  test('each day’s copy is in the Files app, and Your data says what the phone’s own backup holds', async () => {
    await launchApp(await gardenRound());
    await untilCopied('file:///documents', DATED);
    await openYourData();
    await waitFor(() => expect(screen.getByTestId('data-folder')).toHaveTextContent(/On My iPhone.*today/));
    expect(screen.getByTestId('data-where')).toHaveTextContent(/iPhone’s own backup/);
  });
} else {
  test('a folder that is picked once gets each day’s copy, and files that were there are left alone', async () => {
    const earlierInstall = 'payments-2027-01-06-070000.json';
    device.files.set(`${FOLDER}/${earlierInstall}`, Buffer.from('{"charges":[]}'));
    await launchApp(await gardenRound());
    await openYourData();
    await pickFolder(null);
    expect(screen.queryByTestId('toast')).toBeNull();
    await pickFolder(FOLDER);
    await waitFor(() =>
      expect(screen.getByTestId('data-folder')).toHaveTextContent(/Documents\/Payments · today/),
    );
    const [, first] = filesIn(FOLDER);
    const paid = paymentsIn(FOLDER, first);

    await relaunch();
    await tap('charge-collect');
    await relaunch();
    await waitFor(() => expect(filesIn(FOLDER)).not.toContain(first));
    expect(filesIn(FOLDER).map((name) => paymentsIn(FOLDER, name))).toEqual([0, paid + 1]);
  });

  test('a folder that stops working is shown on the Dashboard until it works or is given up', async () => {
    await launchApp(await gardenRound());
    await openYourData();
    await pickFolder(FOLDER);
    await untilCopied(FOLDER, DATED);
    device.grantedFolders.clear();
    await relaunch();
    await screen.findByTestId('folder-trouble');

    device.grantedFolders.add(FOLDER);
    await relaunch();
    await waitFor(() => expect(screen.queryAllByTestId('folder-trouble').length).toBe(0));

    device.grantedFolders.clear();
    await relaunch();
    await screen.findByTestId('folder-trouble');
    await tapText(/not reaching your folder/);
    await tap('data-folder');
    await tapText('Stop saving there');
    await relaunch();
    expect(screen.queryByTestId('folder-trouble')).toBeNull();
  });
}
