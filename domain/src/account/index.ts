export * from './age';
export * from './cell';
export * from './legal';
export * from './operations';
export * from './photo';
export * from './profile';
export * from './signIn';
export * from './taste';
