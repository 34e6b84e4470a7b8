export * from './fields';
export * from './formatTime';
export * from './operation';
export * from './settings';
export * from './text';
export * from './time';
