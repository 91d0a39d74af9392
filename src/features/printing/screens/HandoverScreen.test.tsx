import { radio, receivedBytes, resetRadio } from '@tests/printing/fakeRadio';
import { NavigationContainer } from '@react-navigation/native';
import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addCustomer, addItem, sellingPhone } from '@tests/phone';
import { DECODERS } from '@tests/printing/decoders';
import { aCacheFile, aLogo } from '@tests/printing/samples';
import { sell } from '@tests/selling';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { NativeModules } from 'react-native';

import { saveLogo } from '@/features/company/data/logo';
import { printingScreens } from '@/navigation/groups/printing';
import { Stack } from '@/navigation/Stack';
import { RootProviders } from '@/providers/RootProviders';

import { listPrinters, savePrinter } from '../data/pairedPrinters';

let mockCacheFile;

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: { CANCELLED: 'cancelled' },
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({ uri: parts.join('/'), move: jest.fn(), ...mockCacheFile })),
}));
configure({ asyncUtilTimeout: 30_000 });

const PDF_URI = 'file:///cache/Invoice-R07-1.pdf';
const ZEBRA = { id: 'zebra', name: 'XXZQ320', language: 'zpl', widthDots: 384 };
const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));
const storedDocuments = (phone) => phone.database.read((db) => db.selectFrom('documents').selectAll().execute());
const printedText = (language) => DECODERS[language](receivedBytes()).rows.join('\n').replace(/ +/g, ' ');

async function openHandover({ email = 'buyer@example.com', printer = ZEBRA, logo = null } = {}) {
  const phone = await sellingPhone();
  const [customer, item] = [await addCustomer(phone, { email }), await addItem(phone, { basePrice: '11' })];
  const { id } = await sell(phone, { customerId: customer.id, lines: [{ itemId: item.id, qty: 3 }] });
  if (printer) await savePrinter(phone, printer);
  if (logo) await saveLogo(phone, logo);
  render(
    <RootProviders data={phone}>
      <NavigationContainer initialState={{ routes: [{ name: 'Handover', params: { kind: 'document', id } }] }}>
        <Stack.Navigator>{printingScreens()}</Stack.Navigator>
      </NavigationContainer>
    </RootProviders>,
  );
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
  return phone;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCacheFile = aCacheFile();
  resetRadio();
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockResolvedValue({ status: 'sent' });
});

test('check 11: with the printer off, Print says "Printer not reachable" and offers an e-mailed PDF', async () => {
  resetRadio({ printerOn: false });
  const phone = await openHandover();
  const before = await storedDocuments(phone);
  await press('Print');
  expect(await screen.findByText('Printer not reachable')).toBeOnTheScreen();
  expect(screen.queryByText('COPY')).toBeNull();

  await press('E-mail PDF');
  expect(await screen.findByText('COPY')).toBeOnTheScreen();
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 612, height: 792, html: expect.stringContaining('$35.64') }),
  );
  expect(composeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      recipients: ['buyer@example.com'],
      subject: 'Invoice R07-1 from Test Distributing',
      attachments: [PDF_URI],
    }),
  );
  expect(await storedDocuments(phone)).toEqual(before);
});

test('a print that is cut off does not count, and the one after a whole print is a COPY', async () => {
  resetRadio({ failsAfter: 1 });
  await openHandover();
  await press('Print');
  expect(await screen.findByText(/lost while printing/)).toBeOnTheScreen();

  resetRadio();
  await press('Print');
  await screen.findByText('Sent to XXZQ320');
  expect(printedText('zpl')).toContain('Total $35.64');
  expect(printedText('zpl')).not.toContain('COPY');

  await screen.findByText('COPY');
  resetRadio();
  await press('Print');
  await waitFor(() => expect(printedText('zpl')).toMatch(/COPY.*Amount due/s));
});

test('the logo is turned into dots before the first print is asked for', async () => {
  await openHandover({ logo: aLogo(24, 8) });
  const { bits } = JSON.parse(mockCacheFile.textSync());
  await press('Print');
  await screen.findByText('Sent to XXZQ320');
  expect(DECODERS.zpl(receivedBytes()).images).toEqual([Buffer.from(bits)]);
});

test('a print that fails after the driver has moved on is still reported', async () => {
  await openHandover();
  let hangUp;
  jest
    .spyOn(NativeModules.BlePlx, 'connectToDevice')
    .mockReturnValueOnce(new Promise((_, reject) => (hangUp = reject)));
  await press('Print');
  await press('Manage printers');
  hangUp(new Error('{"errorCode":200}'));
  expect(await screen.findByText(/^Invoice R07-1 did not print/)).toBeOnTheScreen();
  await press('OK');
});

test('a bad address is corrected on the spot, and a cancelled message is not counted as sent', async () => {
  composeAsync.mockResolvedValue({ status: 'cancelled' });
  await openHandover({ email: 'buyer@' });
  await press('E-mail PDF');
  expect(await screen.findByText(/such as name@example.com/)).toBeOnTheScreen();
  expect(composeAsync).not.toHaveBeenCalled();

  await userEvent.paste(screen.getByLabelText('E-mail address'), 'buyer@example.org');
  await press('Continue');
  await waitFor(() => expect(screen.queryByLabelText('E-mail address')).toBeNull());
  expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ recipients: ['buyer@example.org'] }));
  expect(screen.queryByText('COPY')).toBeNull();
});

test('a customer with several addresses is mailed at each', async () => {
  composeAsync.mockResolvedValue({ status: 'sent' });
  await openHandover({ email: 'buyer@example.com; books@example.com' });
  await press('E-mail PDF');
  const recipients = ['buyer@example.com', 'books@example.com'];
  await waitFor(() => expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ recipients })));
});

test('without a mail account, the file is shared', async () => {
  isAvailableAsync.mockResolvedValue(false);
  await openHandover();
  await press('E-mail PDF');
  await screen.findByText('COPY');
  expect(shareAsync).toHaveBeenCalledWith(PDF_URI, expect.objectContaining({ mimeType: 'application/pdf' }));
  expect(composeAsync).not.toHaveBeenCalled();
});

test('a printer is found, paired, set up, tested and forgotten', async () => {
  const phone = await openHandover({ printer: null });
  await press('Print');
  expect(await screen.findByText('No printer is paired with this device.')).toBeOnTheScreen();
  await press('Pair a printer');
  expect(screen.queryByText(/No printer is paired/, { includeHiddenElements: true })).toBeNull();
  resetRadio({ state: 'PoweredOff' });
  await press('Search for printers');
  expect(await screen.findByText(/Bluetooth is off/)).toBeOnTheScreen();

  resetRadio();
  await press('Search for printers');
  await press(/XXZQ320/);
  await press('ESC/POS', 'radio');
  await screen.findByRole('radio', { name: 'ESC/POS', checked: true });
  await press('2 inch', 'radio');
  await screen.findByRole('radio', { name: '2 inch', checked: true });
  expect(radio.scanning).toBe(false);
  expect(await phone.database.read(listPrinters)).toEqual([{ ...ZEBRA, language: 'escp' }]);
  await press('Print test page');
  await screen.findByText('Sent to XXZQ320');
  expect(printedText('escp')).toContain('Test page\nPrinter XXZQ320\nLanguage ESC/POS\nPaper 2 inch');

  await press('Forget this printer');
  await press('Forget');
  expect(await screen.findByText('No printers yet')).toBeOnTheScreen();
});
