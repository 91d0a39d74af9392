export * from './BrandPage';
export * from './CardList';
export * from './DoubleTapShield';
export * from './Page';
export * from './Row';
export * from './Section';
