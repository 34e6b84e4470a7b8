import { AccessibilityInfo, StyleSheet } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { noticeLooks, type NoticeTone } from '../content/Notice';
import { Button, type Action } from '../controls/Button';
import { useOffline } from '../foundation/environment';
import { Icon, type IconName } from '../foundation/Icon';
import { Row, Stack } from '../foundation/Stack';
import { Surface } from '../foundation/Surface';
import { Text } from '../foundation/Text';
import { useTopEdge } from '../layout/clearance';
import { OFFLINE_BANNER_HEIGHT } from '../layout/OfflineBanner';
import { colors, radius, size, space, withAlpha } from '../tokens';

const SHOWN_MS = 4000;

interface ToastOptions {
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: Pick<Action, 'label' | 'onPress'>;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({ text1: message, props: options });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({ text1, isVisible, hide, props }: ToastConfigParams<ToastOptions>) {
  if (!isVisible) return null;
  const { title, tone = 'info', icon = noticeLooks[tone].icon, action } = props;
  const act = () => {
    hide();
    action?.onPress();
  };
  return (
    <Surface name="cream">
      <Row style={[styles.toast, !action && styles.untouchable]}>
        <Row flex gap="sm" padding="sm">
          <Icon name={icon} tone={noticeLooks[tone].tone} />
          <Stack role="alert" flex>
            {title ? (
              <Text variant="label" numberOfLines={1}>
                {title}
              </Text>
            ) : null}
            <Text variant={title ? 'body' : 'label'} numberOfLines={title ? 2 : undefined}>
              {text1}
            </Text>
          </Stack>
        </Row>
        {action && <Button label={action.label} onPress={act} variant="text" compact />}
      </Row>
    </Surface>
  );
}

const config = { bahane: renderToast };

/** Toasts hang below the header, which leaves Back and the screen's own buttons in sight. */
export function ToastHost() {
  const top = useTopEdge() + (useOffline() ? OFFLINE_BANNER_HEIGHT : 0);
  return (
    <Toast type="bahane" config={config} topOffset={top + size.header} visibilityTime={SHOWN_MS} />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: size.control,
    marginHorizontal: space.md,
    paddingLeft: space.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.cream,
    boxShadow: `0 8px 24px ${withAlpha(colors.backdrop, 0.45)}`,
  },
  untouchable: { pointerEvents: 'none' },
});
