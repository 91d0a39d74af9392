import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickFile, saveFile } from './files';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: { pickDirectoryAsync: jest.fn() },
  File: function File(...parts) {
    const uri = parts.join('/');
    return { uri, bytes: async () => mockDisk.get(uri), write: (contents) => mockDisk.set(uri, contents) };
  },
}));

const outgoing = { name: 'items.csv', mimeType: 'text/csv', contents: 'code' };

test('a picked file gives its size before it is read, and cancelling gives nothing', async () => {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'a.csv', size: 2, uri: 'picked' }] });
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'a.csv', size: 2 });
  mockDisk.set('picked', Uint8Array.of(1, 2));
  expect(await file.bytes()).toEqual(Uint8Array.of(1, 2));

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

if (Platform.OS === 'ios') {
  test('a file is saved through the share sheet', async () => {
    await saveFile(outgoing);
    expect(mockDisk.get('cache/items.csv')).toBe('code');
    expect(shareAsync).toHaveBeenCalledWith('cache/items.csv', { mimeType: 'text/csv' });
  });
} else {
  test('a file is saved in the chosen folder, and cancelling is not a failure', async () => {
    const createFile = (name) => ({ write: (contents) => mockDisk.set(`folder/${name}`, contents) });
    Directory.pickDirectoryAsync.mockResolvedValueOnce({ createFile });
    expect(await saveFile(outgoing)).toBe(true);
    expect(mockDisk.get('folder/items.csv')).toBe('code');

    Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
    expect(await saveFile(outgoing)).toBe(false);
  });
}
