export const en = {
  problems: { 'outside-turkey': 'Put the pin somewhere in Turkey.' },
  refusals: { 'own-venue': 'You can’t recommend your own venue.' },
};
