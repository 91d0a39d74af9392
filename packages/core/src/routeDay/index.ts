export * from './figures';
export * from './settlement';
