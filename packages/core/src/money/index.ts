export * from './decimal';
export * from './entry';
export * from './format';
