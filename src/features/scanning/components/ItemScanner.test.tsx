import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreens } from '@tests/native/renderScreens';
import { addItem, sellingPhone } from '@tests/phone';
import { Camera } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';

import { ActionButton } from '@/components/ui';

import { CodeScanButton } from './CodeScanButton';
import { ItemScanner } from './ItemScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
}));

const [COLA, CHIPS] = ['123456789012', '04965802'];

const allowCamera = (granted) => (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const camera = () => screen.findByTestId('barcode-camera');
const show = async (data) => fireEvent(await camera(), 'barcodeScanned', { type: 'ean13', data });
const scannerField = () => screen.findByTestId('keyboard-scanner', { includeHiddenElements: true });

/** As a handheld does it: each scan is added to the field's text and followed by Enter, with no pause. */
async function pullTrigger(...codes) {
  const { props } = await scannerField();
  let text = '';
  await act(async () => {
    for (const code of codes) {
      for (const key of code) props.onChangeText((text += key));
      props.onSubmitEditing({ nativeEvent: { text } });
    }
  });
}

async function openScanner({ continuous = true, more = [] } = {}) {
  const phone = await sellingPhone();
  for (const item of [{ name: 'Cola', barcode: `0${COLA}` }, { name: 'Chips', barcode: '049000006582' }, ...more]) {
    await addItem(phone, item);
  }
  const delivered = [];
  renderScreens(phone, {
    Tabs: () => <ItemScanner continuous={continuous} onItem={(item) => delivered.push(item.name)} />,
    ItemEdit: ({ route, navigation }) => (
      <>
        <ActionButton label="Give up" onPress={navigation.goBack} />
        <ActionButton
          label="Save"
          onPress={() => addItem(phone, { name: 'New', barcode: route.params.barcode }).then(navigation.goBack)}
        />
      </>
    ),
  });
  return { expectDelivered: (...names) => waitFor(() => expect(delivered).toEqual(names)) };
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  jest.clearAllMocks();
  allowCamera(true);
});
afterEach(() => jest.useRealTimers());

test('five camera events add one, a deliberate rescan adds one more, and the torch works', async () => {
  const { expectDelivered } = await openScanner();
  await press('Scan barcode');
  for (let event = 0; event < 5; event++) await show(COLA);
  await show(CHIPS);
  await expectDelivered('Cola', 'Chips');
  expect(notificationAsync).toHaveBeenCalledWith('success');

  await act(() => jest.advanceTimersByTimeAsync(2_000));
  await show(COLA);
  await expectDelivered('Cola', 'Chips', 'Cola');
  expect(await screen.findByText('Cola × 2')).toBeOnTheScreen();

  await press('Turn torch on');
  expect((await camera()).props.enableTorch).toBe(true);
});

test('a single scan closes the camera', async () => {
  const { expectDelivered } = await openScanner({ continuous: false });
  await press('Scan barcode');
  await show(COLA);
  await expectDelivered('Cola');
  expect(screen.queryByTestId('barcode-camera')).toBeNull();
});

test('with the camera denied, a code can be typed', async () => {
  allowCamera(false);
  const { expectDelivered } = await openScanner();
  await press('Scan barcode');
  expect(await screen.findByText('No access to the camera')).toBeOnTheScreen();
  expect(screen.queryByTestId('barcode-camera')).toBeNull();
  await press('Use code');
  expect(screen.getByText('Type the digits under the bars')).toBeOnTheScreen();
  await userEvent.paste(screen.getByLabelText('Type a code'), COLA);
  await press('Use code');
  await expectDelivered('Cola');
});

test('rapid hardware scans all arrive, in order', async () => {
  const { expectDelivered } = await openScanner();
  await pullTrigger(COLA, COLA, '', CHIPS, COLA);
  await expectDelivered('Cola', 'Cola', 'Chips', 'Cola');
});

test('two matching items ask which, and an inactive one is refused', async () => {
  const { expectDelivered } = await openScanner({
    more: [
      { name: 'Cola case', code: 'CASE', barcode: COLA },
      { name: 'Gum', barcode: '96385074', active: false },
    ],
  });
  await pullTrigger(COLA, '96385074', CHIPS);
  await press('Cola case (CASE)');
  expect(await screen.findByText('Gum is inactive')).toBeOnTheScreen();
  await press('OK');
  await expectDelivered('Cola case', 'Chips');
});

test('an unknown code offers to create the item, and comes back with it ahead of later scans', async () => {
  const { expectDelivered } = await openScanner();
  await pullTrigger('4006381333931', '4006381333931', COLA);
  expect(await screen.findByText('Create item?')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith('error');
  await press('Create item');
  await press('Give up');
  await press('Create item');
  await press('Save');
  await expectDelivered('New', 'Cola');
});

test('the item form gets the product code from a GS1 label', async () => {
  const onCode = jest.fn();
  renderScreens(await sellingPhone(), { Tabs: () => <CodeScanButton onCode={onCode} /> });
  await press('Scan barcode');
  await show(']C1010012345678901210AB1');
  expect(onCode.mock.calls).toEqual([['00123456789012']]);
});
