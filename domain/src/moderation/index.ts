export * from './audit';
export * from './conduct';
export * from './leaving';
export * from './operations';
export * from './queue';
