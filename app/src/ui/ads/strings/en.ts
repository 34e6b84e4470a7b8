export const en = {
  label: 'Ad',
  menu: 'About this ad',
  remove: 'Go ad-free with Premium',
  premium: { title: 'Bahane Premium', detail: 'Unlimited invites, early access and no ads.' },
  problems: {},
  refusals: {},
};
