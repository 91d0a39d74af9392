export * from './fold';
export * from './plural';
