export * from './content-pages';
export * from './endpoints';
export * from './refusals';
