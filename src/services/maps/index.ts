export * from './directions';
