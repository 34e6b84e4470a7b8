export * from './fields';
export * from './operation';
export * from './settings';
export * from './text';
export * from './time';
