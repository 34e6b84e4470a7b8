import { useTranslation } from 'react-i18next';
import { Notice } from '../content/Notice';
import { Button, type Action } from '../controls/Button';
import { useOffline } from '../foundation/environment';
import { Stack } from '../foundation/Stack';

interface FormFooterProps extends Omit<Action, 'disabled'> {
  /** By field. Each is shown beside its field, which may be out of view. */
  errors?: object;
  /** Why the last try came to nothing. */
  problem?: string;
  remedy?: Action;
}

/** A form's one button, under whatever kept it from being sent. It waits while offline. */
export function FormFooter({ errors = {}, problem, remedy, ...submit }: FormFooterProps) {
  const { t } = useTranslation('design');
  const message = problem ?? (Object.keys(errors).length > 0 && t('checkFields'));
  return (
    <Stack gap="xs">
      {message ? <Notice tone="danger" message={message} action={remedy} /> : null}
      <Button {...submit} disabled={useOffline()} />
    </Stack>
  );
}
