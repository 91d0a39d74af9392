export * from './allocation';
export * from './creditLimit';
export * from './describe';
export * from './position';
export * from './tender';
