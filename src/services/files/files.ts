import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { OutgoingFile, PickedFile } from './types';

/** Null when the user cancels. Any type is offered, because file managers disagree on what a CSV file's is. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: asset.size ?? file.size, bytes: () => file.bytes() };
}

async function saveToFolder({ name, mimeType, contents }: OutgoingFile): Promise<boolean> {
  try {
    (await Directory.pickDirectoryAsync()).createFile(name, mimeType).write(contents);
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return false;
    throw error;
  }
}

/**
 * Hands a file to the user, and resolves to true when it is known to be saved. On iOS the share sheet includes
 * "Save to Files" and does not say what was chosen. Android's has no such choice, so it asks for a folder.
 */
export async function saveFile(outgoing: OutgoingFile): Promise<boolean> {
  if (Platform.OS === 'android') return saveToFolder(outgoing);
  const file = new File(Paths.cache, outgoing.name);
  file.write(outgoing.contents);
  await shareAsync(file.uri, { mimeType: outgoing.mimeType });
  return false;
}
