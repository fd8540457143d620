export * from './alerts';
export * from './endpoints';
export * from './messages';
export * from './refusals';
export * from './socket';
export * from './socket-constants';
export * from './threads';
export * from './wording';
