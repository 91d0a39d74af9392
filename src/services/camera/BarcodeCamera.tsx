import { newScanFilter } from '@route-sales/core';
import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLatest } from '@/hooks/useLatest';

import { prepareDecoder } from './prepareDecoder';

prepareDecoder();

// No QR codes: on packaging they are advertising, and would each ask "Create item?".
const PRODUCT_CODES: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'code93', 'itf14'],
};
const TICK_MS = 250;

interface BarcodeCameraProps {
  torch: boolean;
  /** Called once for each time that a barcode is brought into view. */
  onScan: (code: string) => void;
  onFailure: () => void;
}

/** Fills its parent. The camera permission must have been granted. */
export function BarcodeCamera({ torch, onScan, onFailure }: BarcodeCameraProps): ReactElement {
  const [isNewScan] = useState(newScanFilter);
  const latestOnScan = useLatest(onScan);

  // Time is counted in ticks, which stop while the app is busy, so that a stall never passes for a rescan.
  const watchedMs = useRef(0);
  useEffect(() => {
    const ticker = setInterval(() => (watchedMs.current += TICK_MS), TICK_MS);
    return () => clearInterval(ticker);
  }, []);

  // In a browser, the camera keeps the first listener that it is given.
  const onSighting = useCallback(
    (sighting: BarcodeScanningResult) => {
      if (isNewScan(sighting, watchedMs.current)) latestOnScan.current(sighting.data);
    },
    [isNewScan, latestOnScan],
  );

  return (
    <CameraView
      testID="barcode-camera"
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={PRODUCT_CODES}
      onBarcodeScanned={onSighting}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
