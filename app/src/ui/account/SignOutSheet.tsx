import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../core/signOut';
import { ConfirmSheet, type Closable } from '../design';
import { useAppDispatch } from '../runtime';

export function SignOutSheet(sheet: Closable) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isLeaving, startLeaving] = useTransition();
  return (
    <ConfirmSheet
      {...sheet}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      busy={isLeaving}
      onConfirm={() => startLeaving(() => dispatch(signOut))}
    />
  );
}
