export * from './device';
export * from './excerpt';
export * from './notice';
export * from './operations';
