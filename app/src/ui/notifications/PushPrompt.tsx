import type { NoticeKind } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { promptDeclined, selectIsPromptDeclined } from '../../core/notifications';
import { Button, Card, Icon, IconButton, Row, Text } from '../design';
import { useAppDispatch, useAppSelector } from '../runtime';
import { useNotice } from './useNotice';
import { usePushPermission } from './usePushPermission';

interface PushPromptProps {
  kind: NoticeKind;
  /** One line on what the member would hear of. */
  reason: string;
  /** Adds "Not now", for a prompt that the member did nothing to call up. */
  dismissible?: boolean;
}

/** Offers one kind of push where it matters. Draws nothing once that kind can arrive. */
export function PushPrompt({ kind, reason, dismissible }: PushPromptProps) {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const notice = useNotice(kind);
  const { isMissing, isDenied, remedy } = usePushPermission();
  const isDeclined = useAppSelector((state) => selectIsPromptDeclined(state, kind));
  if (!notice.isKnown || (notice.isOn && !isMissing) || (dismissible && isDeclined)) return null;

  const turnOn = () => {
    if (isDenied) remedy.onPress();
    return notice.set(true);
  };
  return (
    <Card gap="xs">
      <Row gap="sm">
        <Icon name={isDenied ? 'bell-off' : 'bell'} tone="accent" />
        <Text flex>{reason}</Text>
        {dismissible && (
          <IconButton
            variant="plain"
            icon="x"
            label={t('permission.notNow')}
            onPress={() => dispatch(promptDeclined(kind))}
          />
        )}
      </Row>
      <Button compact variant="tonal" label={remedy.label} onPress={turnOn} />
    </Card>
  );
}
