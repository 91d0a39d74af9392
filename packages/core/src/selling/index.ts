export * from './arithmetic';
export * from './draft';
export * from './draftEdits';
export * from './lifecycle';
export * from './priceDraft';
export * from './returns';
export * from './usualItems';
