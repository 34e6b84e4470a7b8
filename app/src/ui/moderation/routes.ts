import type { QueueKind } from '@bahane/domain';
import type { ContextRoutes } from '../runtime';
import { DeleteAccountScreen } from './leaving/DeleteAccountScreen';
import { ExportDataScreen } from './leaving/ExportDataScreen';
import { AdminQueueScreen } from './queue/AdminQueueScreen';
import { AuditLogScreen } from './queue/AuditLogScreen';
import { SuspendedMembersScreen } from './queue/SuspendedMembersScreen';
import { ReviewScreen } from './review/ReviewScreen';
import { SanctionWatcher } from './standing/SanctionWatcher';
import { SuspendedScreen } from './standing/SuspendedScreen';

declare module '../runtime/routes' {
  interface Routes {
    AdminQueue: undefined;
    Review: { kind: QueueKind; id: string };
    SuspendedMembers: undefined;
    AuditLog: undefined;
    Suspended: undefined;
    ExportData: undefined;
    DeleteAccount: undefined;
  }
}

export const moderationRoutes: ContextRoutes = {
  screens: {
    AdminQueue: { component: AdminQueueScreen, for: ['admin'], path: 'admin' },
    Review: { component: ReviewScreen, for: ['admin'], path: 'admin/:kind/:id' },
    SuspendedMembers: {
      component: SuspendedMembersScreen,
      for: ['admin'],
      path: 'admin/suspended',
    },
    AuditLog: { component: AuditLogScreen, for: ['admin'], path: 'admin/log' },
    Suspended: { component: SuspendedScreen, for: ['suspended'] },
    ExportData: {
      component: ExportDataScreen,
      for: ['member', 'suspended', 'newcomer'],
      path: 'settings/export',
    },
    DeleteAccount: {
      component: DeleteAccountScreen,
      for: ['member', 'suspended', 'newcomer'],
      path: 'settings/delete',
    },
  },
  watchers: [SanctionWatcher],
};
