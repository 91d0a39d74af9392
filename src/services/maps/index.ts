export * from './directions';
export * from './mapPins';
export * from './PinMap';
