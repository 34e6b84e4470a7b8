export * from './audit';
export * from './conduct';
export * from './dataExport';
export * from './leaving';
export * from './operations';
export * from './queue';
