/** What a phone's map shows at each of these zoom levels. */
export const MAP_ZOOM = { country: 4, city: 11, district: 13, street: 15, door: 18 } as const;
