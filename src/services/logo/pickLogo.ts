import { RuleError, TRANSFER_BYTES, imageField } from '@route-sales/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The width of a two-inch printer. */
const LOGO_BOX = { width: 384, height: 192 };
const SHRINK_STEP = 0.75;

async function scaledDown(uri: string): Promise<string> {
  const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
  // A photograph hardly compresses, and a logo too big for a slow link would hold up every sync behind it.
  for (let scale = Math.min(1, LOGO_BOX.width / width, LOGO_BOX.height / height); ; scale *= SHRINK_STEP) {
    const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
    const small = await ImageManipulator.manipulate(uri)
      .resize({ width: scaled(width), height: scaled(height) })
      .renderAsync();
    const { base64 } = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
    const image = `data:image/png;base64,${base64 ?? ''}`;
    if (image.length <= TRANSFER_BYTES) return imageField.parse(image);
  }
}

/** The picture that the user chose, as a small PNG data URL, or null if they cancelled. */
export async function pickLogo(): Promise<string | null> {
  try {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset ? await scaledDown(asset.uri) : null;
  } catch {
    throw new RuleError('That picture could not be read. Choose a PNG or JPEG.');
  }
}
