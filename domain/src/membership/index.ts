export * from './operations';
export * from './subscription';
export * from './tier';
