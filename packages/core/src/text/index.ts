export * from './barcodeText';
export * from './dates';
export * from './entries';
export * from './fold';
export * from './plural';
