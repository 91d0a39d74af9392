export * from './figures';
export * from './labels';
export * from './office';
export * from './settlement';
export * from './unpaid';
