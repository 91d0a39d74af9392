export * from './BarcodeCamera';
export * from './KeyboardScanner';
export * from './signalScan';
export * from './useCameraAccess';
