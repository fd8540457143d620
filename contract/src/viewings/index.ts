export * from './endpoints';
export * from './refusals';
export * from './viewing';
