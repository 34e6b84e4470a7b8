export * from './digest';
export * from './history';
export * from './message';
export * from './opener';
export * from './operations';
