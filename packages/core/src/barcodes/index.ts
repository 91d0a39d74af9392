export * from './barcodeKeys';
