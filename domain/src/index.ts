export * from './kernel';

export * from './places';
export * from './account';
export * from './membership';
export * from './safety';
export * from './notifications';
export * from './matching';
export * from './catalogue';
export * from './spots';
export * from './chat';
export * from './events';
export * from './business';
export * from './ads';
export * from './moderation';

export * from './refusal';
export * from './transport';
