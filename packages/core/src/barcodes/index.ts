export * from './barcodeKeys';
export { checkDigitOf } from './gtin';
export * from './sightings';
