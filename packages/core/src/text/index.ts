export * from './barcodeText';
export * from './dates';
export * from './fold';
export * from './plural';
