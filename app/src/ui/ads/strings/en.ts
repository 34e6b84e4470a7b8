export const en = { problems: {}, refusals: {} };
