import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, expo-camera would fetch its decoder from a CDN. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerWasm).uri } });
}
