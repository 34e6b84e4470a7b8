export * from './card';
export * from './deck';
export * from './filters';
export * from './invite';
export * from './match';
export * from './operations';
export * from './score';
export * from './usage';
