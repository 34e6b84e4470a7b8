import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Scene, type SceneName } from '../artwork/Scene';
import { Button, type Action } from '../controls/Button';
import { Stack } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { space } from '../tokens';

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
  return (
    <Stack gap="md" align="center" justify="center" style={styles.state}>
      <Scene name={scene} />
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
  state: { flexGrow: 1, paddingVertical: space.lg },
  column: { width: '100%', maxWidth: 300 },
});
