export * from './ad';
export * from './operations';
export * from './placement';
