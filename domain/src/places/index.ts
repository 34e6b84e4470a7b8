export * from './cities';
export * from './credits';
export * from './distanceBands';
export * from './locateCity';
export * from './mapZoom';
export * from './position';
export * from './searchPlaces';
