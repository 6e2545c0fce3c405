import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { collect } from '@/lib/services/collecting';
import { PNG } from '@/testing/files';
import { launchApp, tap, tapText, type } from '@/testing/phone/app';
import { device } from '@/testing/phone/device';
import { makeWorld } from '@/testing/world';
import { listTaxRates } from '@/lib/services/taxRates';

async function launchWithPayment(fields) {
  const world = await makeWorld({ name: 'Green Leaf', tax: { name: 'VAT', percent: 21, inclusive: false } });
  await world.add({ amount: 10000, taxRateId: (await listTaxRates(world.app))[0].id, ...fields });
  await collect(world.app, [(await world.charges())[0].id]);
  await launchApp(world);
  return world;
}

async function openReceipt() {
  await tap('tab-dashboard');
  await tap('card-week');
  await tap('payment-row');
  await tap('payment-receipt');
  await tap('confirm');
}

test.each([
  [{ width: 3000, height: 1500 }, 'png 512x256'],
  [{ width: 100, height: 300 }, 'png 100x300'],
])(
  'check 7: a receipt carries the logo, its number and the amounts, and is shared by name (%j)',
  async (picture, logo) => {
    await launchWithPayment();
    device.picture = picture;
    await tap('tab-settings');
    await tapText('Add a logo');
    await openReceipt();
    expect(device.savedPicture).toBe(logo);
    const [{ html }] = device.printed;
    for (const text of [`src="${PNG}"`, 'Receipt no. 1', '$100.00', '$21.00', '$121.00'])
      expect(html).toContain(text);
    expect(Buffer.from(screen.UNSAFE_getByType('PhonePreview').props.pdf, 'base64').toString()).toBe(
      `%PDF ${html}`,
    );
    expect(screen.UNSAFE_getByType('PhonePreview').props).toMatchObject({ view: 'text', html });
    await tapText('PDF page');
    expect(screen.UNSAFE_getByType('PhonePreview').props.view).toBe('page');
    await tap('document-share');
    expect(device.shared).toEqual([{ name: 'Receipt-1-Ana-Ruiz.pdf', text: `%PDF ${html}` }]);
  },
);

test('check 9: after switching to Spanish the PDF is in Spanish, and a failed print uses up no number', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await launchWithPayment();
  await tap('tab-settings');
  await tapText('Language');
  await tap('option-es');
  device.printFails = true;
  await openReceipt();
  expect(screen.getByTestId('toast')).toHaveTextContent(/No se pudo crear el PDF/);
  device.printFails = false;
  await tapText('Reintentar');
  expect(device.printed[0].html).toContain('Recibo n.º 1');
  warn.mockRestore();
});

test('export opens the share sheet with the backup, and both files stay listed', async () => {
  await launchWithPayment();
  await tap('tab-settings');
  await tap('settings-data');
  await tap('data-export');
  await tap('data-export');
  await tap('data-share-csv');
  expect(device.shared.map((file) => file.name)).toEqual([
    'payments-2027-01-06.json',
    'payments-2027-01-06.json',
    'charges-2027-01-06.csv',
  ]);
  expect(JSON.parse(device.shared[0].text).charges).toHaveLength(8);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('call, email and the reminder hand safe links to the phone', async () => {
  await launchWithPayment({
    name: 'Ana & Co?',
    phone: '+44 (0)20 7946-0000 ext. 3',
    email: 'a&b?c@example.com',
    startDate: '2026-12-28',
  });
  await tap('tab-clients');
  await tap('client-row');
  for (const text of ['Call', 'Email', 'Remind', 'Messages']) await tapText(text);
  const [call, email, sms] = device.opened;
  expect([call, email]).toEqual(['tel:+442079460000', 'mailto:a%26b%3Fc@example.com']);
  const [start, body, ...more] = sms.split(Platform.OS === 'ios' ? '&body=' : '?body=');
  expect([start, more]).toEqual(['sms:+442079460000', []]);
  expect(body).toMatch(/^Hello%20Ana%20%26%20Co%3F.*%24121\.00/);
});

test.each([{ fontScale: 2 }, { expoGo: true }])('with %j the client gets the same PDF', async (settings) => {
  Object.assign(device, settings);
  await launchWithPayment();
  await openReceipt();
  await tap('document-share');
  expect([device.printed[0].zoom, device.shared[0].text]).toEqual([100, `%PDF ${device.printed[0].html}`]);
});

test.each([
  ['030/1234567', '0301234567'],
  ['555–0100', '5550100'],
])('%s is called and messaged as %s', async (phone, digits) => {
  await launchWithPayment({ phone, startDate: '2026-12-28' });
  await tap('tab-clients');
  await tap('client-row');
  for (const text of ['Call', 'Remind', 'Messages']) await tapText(text);
  expect(device.opened).toEqual([`tel:${digits}`, expect.stringMatching(`^sms:${digits}[&?]body=`)]);
});

test('two numbers in one field are offered as a choice', async () => {
  await launchWithPayment({ phone: '555 0100 555 0199', startDate: '2026-12-28' });
  await tap('tab-clients');
  await tap('client-row');
  for (const text of ['Call', '555 0199', 'Remind', 'Messages', '555 0100']) await tapText(text);
  expect(device.opened).toEqual(['tel:5550199', expect.stringMatching(/^sms:5550100[&?]/)]);
});

test.each([
  ['(202) 555-0142', 'phone=12025550142&'],
  ['+34 600 111 222', 'phone=34600111222&'],
  ['555 0100', ''],
])('a reminder to %s goes to WhatsApp’s own link, and by email', async (phone, whom) => {
  await launchWithPayment({ phone, email: 'ana@example.com', startDate: '2026-12-28' });
  await tap('tab-clients');
  await tap('client-row');
  for (const channel of ['WhatsApp', 'Email']) {
    await tapText('Remind');
    await type('reminder-message', 'Soon?\n&bcc=x #1');
    await tapText(channel);
  }
  expect(device.opened).toEqual([
    `whatsapp://send?${whom}text=Soon%3F%0A%26bcc%3Dx%20%231`,
    'mailto:ana@example.com?subject=Payment%20reminder&body=Soon%3F%0D%0A%26bcc%3Dx%20%231',
  ]);
});
