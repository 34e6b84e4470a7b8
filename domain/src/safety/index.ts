export * from './block';
export * from './operations';
export * from './readyReasons';
export * from './report';
