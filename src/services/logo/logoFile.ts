import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Keeps the logo as a file and gives its address. The name follows the contents, since images are cached by address. */
export async function logoUriOf(image: string): Promise<string> {
  const folder = new Directory(Paths.document, 'logo');
  const file = new File(folder, `${await digestStringAsync(CryptoDigestAlgorithm.SHA256, image)}.png`);
  if (!file.exists) {
    if (folder.exists) folder.delete();
    folder.create();
    file.write(image.slice(image.indexOf(',') + 1), { encoding: 'base64' });
  }
  return file.uri;
}
