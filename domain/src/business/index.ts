export * from './analytics';
export * from './claim';
export * from './holding';
export * from './insights';
export * from './operations';
