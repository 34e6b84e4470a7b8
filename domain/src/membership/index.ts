export * from './operations';
export * from './tier';
