export * from './BrandPage';
export * from './CardList';
export * from './ChipStrip';
export * from './DoubleTapShield';
export * from './Page';
export * from './PagedList';
export * from './Row';
export * from './Section';
