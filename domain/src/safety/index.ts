export * from './block';
export * from './operations';
export * from './report';
