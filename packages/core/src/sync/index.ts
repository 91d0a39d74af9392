export * from './aliases';
export * from './batches';
export * from './columns';
export * from './download';
export * from './protocol';
export * from './revisions';
export * from './upload';
