import { screen } from '@testing-library/react-native';
import { sample } from '@/testing/importing';
import { launchApp, tap, tapText } from '@/testing/phone/app';
import { device } from '@/testing/phone/device';
import { makeWorld } from '@/testing/world';

test.each(['alumnos-es.csv', 'alumnos-es.xlsx'])(
  '%s is read from the phone’s picker and imported',
  async (name) => {
    await launchApp(await makeWorld());
    await tap('first-import');
    device.pickedFile = sample(name);
    await tap('import-file');
    expect(await screen.findByText('Íñigo Peña')).toBeOnTheScreen();
    await tap('import-save');
    await tap('confirm');
    expect(await screen.findByText('3 clients imported')).toBeOnTheScreen();
    expect(await screen.findByText('Carmen Núñez')).toBeOnTheScreen();
    await tapText('Undo');
    expect(await screen.findByText('Add your first client')).toBeOnTheScreen();
  },
);
