export * from './barcodeKeys';
export * from './sightings';
