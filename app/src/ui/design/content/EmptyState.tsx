import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Scene, type SceneName } from '../artwork/Scene';
import { Button, type Action } from '../controls/Button';
import { Stack } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { space } from '../tokens';

/** Below this height the scene gives way, so that the next steps stay in view. */
const SHORT_PHONE = 700;

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message?: string;
  /** The next step. */
  action?: Action;
  /** Further steps, as tonal or text buttons. */
  children?: ReactNode;
}

export function EmptyState({ scene, title, message, action, children }: EmptyStateProps) {
  const isShort = useWindowDimensions().height < SHORT_PHONE;
  return (
    <Stack gap="md" align="center" justify="center" style={styles.state}>
      <Scene name={scene} width={isShort ? 132 : 200} />
      <Stack gap="xs" style={styles.column}>
        <Text variant="heading" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="xs" style={styles.column}>
        {action && <Button {...action} />}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.md },
  column: { width: '100%', maxWidth: 300 },
});
