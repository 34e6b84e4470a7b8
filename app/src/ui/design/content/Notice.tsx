import { StyleSheet } from 'react-native';
import { Button, type Action } from '../controls/Button';
import { Icon, type IconName } from '../foundation/Icon';
import { Row, Stack } from '../foundation/Stack';
import { useSurface } from '../foundation/Surface';
import { Text } from '../foundation/Text';
import { radius, space, withAlpha } from '../tokens';

export const noticeLooks = {
  info: { tone: 'secondary', icon: 'info' },
  success: { tone: 'success', icon: 'check-circle' },
  warning: { tone: 'gold', icon: 'alert-triangle' },
  danger: { tone: 'danger', icon: 'alert-circle' },
} as const;

export type NoticeTone = keyof typeof noticeLooks;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: Action;
}

/** A message that stays in the page: a state to know about, or a save that failed. */
export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  const look = noticeLooks[tone];
  const color = useSurface().tones[look.tone];
  return (
    <Row
      wrap
      justify="flex-end"
      style={[styles.notice, { backgroundColor: withAlpha(color, 0.12) }]}
    >
      <Row gap="sm" padding="sm" style={styles.words}>
        <Icon name={icon ?? look.icon} color={color} />
        <Stack flex role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
          {title ? <Text variant="label">{title}</Text> : null}
          <Text>{message}</Text>
        </Stack>
      </Row>
      {action && <Button {...action} variant="text" compact />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md, paddingLeft: space.xxs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
