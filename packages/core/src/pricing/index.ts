export * from './priceDocument';
export * from './totals';
export * from './unitPrice';
