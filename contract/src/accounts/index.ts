export * from './contact';
export * from './credentials';
export * from './endpoints';
export * from './personal-data';
export * from './quiz';
export * from './refusals';
export * from './sessions';
export * from './user';
