export * from './compatibility';
export * from './endpoints';
export * from './filters';
export * from './listing-cards';
export * from './people';
export * from './refusals';
export * from './saved-searches';
export * from './swipes';
