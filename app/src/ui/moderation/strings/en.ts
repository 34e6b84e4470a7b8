export const en = {
  problems: {},
  refusals: {
    'already-decided': 'Another moderator has already decided this.',
    'own-case': 'This report is about you, so another moderator must decide it.',
    'no-author': 'There is no account behind this any more. You can still remove it.',
    'is-moderator': 'A moderator can’t be suspended until their role is revoked.',
  },
};
