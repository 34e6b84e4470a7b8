import type { ServerContext } from '../runtime';
import { acceptInvite } from './acceptInvite';
import { dealCards } from './dealCards';
import { declineInvite } from './declineInvite';
import { openCard } from './openCard';
import { foldRosterLogs } from './roster/foldLogs';
import { saveSkips } from './saveSkips';
import { sendInvite } from './sendInvite';
import { setNewcomerNotice } from './setNewcomerNotice';
import { steps } from './steps';
import { tidyPairs } from './tidyPairs';
import { unmatch } from './unmatch';

export { matches } from './collections';
export { activeMatchesOf, readActiveMatch } from './readMatches';
export { findMembers } from './roster/findMembers';

export const matchingContext: ServerContext = {
  operations: [
    dealCards,
    saveSkips,
    openCard,
    sendInvite,
    acceptInvite,
    declineInvite,
    unmatch,
    setNewcomerNotice,
  ],
  jobs: { everyMinute: [foldRosterLogs], everyHour: [tidyPairs] },
  steps,
};
