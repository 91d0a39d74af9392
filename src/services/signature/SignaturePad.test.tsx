import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { SignaturePad } from './SignaturePad';

let mockAnswer;
const mockResize = jest.fn(() => ({
  renderAsync: async () => ({ saveAsync: async ({ format }) => ({ base64: `small+${format}` }) }),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png' },
  ImageManipulator: { manipulate: (image) => ({ resize: (size) => mockResize(image, size) }) },
}));
jest.mock('react-native-signature-canvas', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return function Canvas({ ref, ...handlers }) {
    useImperativeHandle(ref, () => ({ readSignature: () => mockAnswer(handlers) }));
    return null;
  };
});

function readPad(answer) {
  mockAnswer = answer;
  const pad = createRef();
  render(<SignaturePad ref={pad} />);
  return pad.current.read();
}

test('a signature is shrunk to the width of narrow paper', async () => {
  expect(await readPad(({ onOK }) => onOK('data:image/png;base64,large'))).toBe('data:image/png;base64,small+png');
  expect(mockResize).toHaveBeenCalledWith('data:image/png;base64,large', { width: 384 });
});

test('an empty pad reads as no signature', async () => {
  expect(await readPad(({ onEmpty }) => onEmpty())).toBeNull();
});

test('a web view that never answers says what to do', async () => {
  jest.useFakeTimers();
  const reading = readPad(() => undefined);
  jest.advanceTimersByTime(5_000);
  await expect(reading).rejects.toThrow('Tap Clear and sign again');
  jest.useRealTimers();
});
