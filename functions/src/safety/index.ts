import type { ServerContext } from '../runtime';
import { blockMember } from './blockMember';
import { report } from './report';
import { steps } from './steps';
import { unblockMember } from './unblockMember';

export { blockedIdsOf, isBlocked } from './blocks';
export { reportPhotos, reports, type StoredReport } from './collections';
export { deleteReport, keepReportUntil } from './evidence';
export { reportTargetFor } from './reportTargets';

export const safetyContext: ServerContext = {
  operations: [blockMember, unblockMember, report],
  steps,
};
