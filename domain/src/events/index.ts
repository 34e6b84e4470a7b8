export * from './coffeeNow';
export * from './event';
export * from './fields';
export * from './filter';
export * from './operations';
export * from './summary';
export * from './visibility';
