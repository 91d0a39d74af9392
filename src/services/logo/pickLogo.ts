import { RuleError, imageField } from '@route-sales/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The width of a two-inch printer. At this height, even a PNG that does not compress fits the logo record. */
const LOGO_BOX = { width: 384, height: 192 };

async function scaledDown(uri: string): Promise<string> {
  const picture = ImageManipulator.manipulate(uri);
  const { width, height } = await picture.renderAsync();
  const scale = Math.min(1, LOGO_BOX.width / width, LOGO_BOX.height / height);
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  const small = await picture.resize({ width: scaled(width), height: scaled(height) }).renderAsync();
  const { base64 } = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
  return imageField.parse(`data:image/png;base64,${base64 ?? ''}`);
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
