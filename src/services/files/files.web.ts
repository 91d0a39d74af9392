import { getDocumentAsync } from 'expo-document-picker';

import type { OutgoingFile, PickedFile } from './types';

const DOWNLOAD_WINDOW_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

export async function saveFile({ name, mimeType, contents }: OutgoingFile): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_WINDOW_MS);
  return true;
}
