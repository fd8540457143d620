export * from './compatibility';
export * from './endpoints';
export * from './refusals';
export * from './swipes';
