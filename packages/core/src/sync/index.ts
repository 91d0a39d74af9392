export * from './exchange';
export * from './protocol';
export * from './revisions';
