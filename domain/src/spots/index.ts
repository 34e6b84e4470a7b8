export * from './hoursRows';
export * from './openingHours';
export * from './operations';
export * from './recommendation';
export * from './venue';
export * from './venueNames';
