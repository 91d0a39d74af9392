export * from './account';
export * from './postings';
