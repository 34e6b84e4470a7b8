export const en = {
  distance: {
    metres: '{{value}}\u00a0m',
    kilometres: '{{value}}\u00a0km',
    fromCentre: '{{distance}} from the city centre',
  },
  cities: {
    title: 'Choose your city',
    search: 'Province or district',
    none: 'No province or district has that name. Check the spelling.',
  },
  map: {
    cluster: '{{size}} places here. Zoom in',
    you: 'You are here',
    locate: 'Show where I am',
    denied: 'Location is off for Bahane, so distances are from the city centre.',
    unavailable: 'We couldn’t find where you are. Try again in a moment.',
    settings: 'Settings',
  },
  directions: { label: 'Directions', failed: 'We couldn’t open a maps app.' },
  problems: {},
  refusals: {},
};
