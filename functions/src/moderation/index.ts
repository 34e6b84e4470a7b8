import type { ServerContext } from '../runtime';
import { acknowledgeSanction } from './acknowledgeSanction';
import { alertModerators } from './alertModerators';
import { deleteAccount } from './deleteAccount';
import { eraseDeletedMembers } from './eraseDeletedMembers';
import { exportData } from './exportData';
import { liftSuspension } from './liftSuspension';
import { listAuditLog } from './listAuditLog';
import { listSuspended } from './listSuspended';
import { countQueues, listLikelyDuplicates, listQueue, readReportPhoto } from './readQueues';
import { resolveReport } from './resolveReport';
import { reviewBrand, reviewClaim, reviewCoffee, reviewVenue } from './review';
import { steps } from './steps';
import { finishTakedowns } from './takedowns';

export { setRole } from './setRole';

export const moderationContext: ServerContext = {
  operations: [
    countQueues,
    listQueue,
    readReportPhoto,
    listLikelyDuplicates,
    resolveReport,
    reviewVenue,
    reviewCoffee,
    reviewBrand,
    reviewClaim,
    listSuspended,
    liftSuspension,
    listAuditLog,
    acknowledgeSanction,
    exportData,
    deleteAccount,
  ],
  jobs: { everyMinute: [alertModerators, finishTakedowns, eraseDeletedMembers] },
  steps,
};
