import type { ReportSubject, ReportTargetType } from '@bahane/domain';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectMemberId } from '../../core/runtime';
import { ActionMenu, ConfirmSheet, useSheet, type Closable, type MenuAction } from '../design';
import { useAppSelector } from '../runtime';
import { ReportSheet } from './ReportSheet';
import { useBlock, type NamedMember } from './useBlock';

interface SafetyMenuProps extends Closable {
  /** The person, or the content's author. Left out for a venue, a coffee or a brand. */
  member?: NamedMember | null;
  /** What Report is about. Left out, it is the member. */
  target?: { type: ReportTargetType; id: string };
  /** The member's name unless it says otherwise. */
  title?: string;
  /** The screen's own items, which come first. */
  actions?: readonly MenuAction[];
  onBlocked?: () => void;
}

/** Block and Report. Keep it mounted when `open` turns false: its next sheets open only then. */
export function SafetyMenu({
  member,
  target,
  title,
  actions = [],
  onBlocked,
  open,
  onClose,
}: SafetyMenuProps) {
  const { t } = useTranslation('safety');
  const isOwn = useAppSelector(selectMemberId) === member?.id;
  const { block, isBlocking } = useBlock();
  // Each sheet keeps whom it was opened for, though the list behind it moves on.
  const [blocking, setBlocking] = useState<NamedMember>();
  const [reporting, setReporting] = useState<{
    subject: ReportSubject;
    author?: NamedMember | null;
  }>();
  const reportSheet = useSheet();

  const reported = target ?? (member && { type: 'member' as const, id: member.id });
  const safetyActions = compact<MenuAction | null | undefined>([
    reported && {
      label: t(`report.action.${reported.type}`),
      icon: 'flag',
      onPress: () => {
        setReporting({
          subject: { targetType: reported.type, targetId: reported.id },
          author: member,
        });
        reportSheet.show();
      },
    },
    member && {
      label: t('block.action'),
      subtitle: title && member.displayName,
      icon: 'slash',
      danger: true,
      onPress: () => setBlocking(member),
    },
  ]);

  async function confirmBlock(blocked: NamedMember) {
    if (!(await block(blocked, 'block.done'))) return;
    setBlocking(undefined);
    onBlocked?.();
  }

  return (
    <>
      <ActionMenu
        open={open}
        onClose={onClose}
        title={title ?? member?.displayName ?? t('menu')}
        actions={isOwn ? actions : [...actions, ...safetyActions]}
      />
      {blocking && (
        <ConfirmSheet
          open
          danger
          title={t('block.title', { name: blocking.displayName })}
          message={t('block.message')}
          confirmLabel={t('block.action')}
          busy={isBlocking}
          onConfirm={() => confirmBlock(blocking)}
          onClose={() => setBlocking(undefined)}
        />
      )}
      {reporting && (
        <ReportSheet
          key={reporting.subject.targetId}
          {...reporting}
          {...reportSheet}
          onBlocked={onBlocked}
        />
      )}
    </>
  );
}
