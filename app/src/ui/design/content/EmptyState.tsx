import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Scene, type SceneName } from '../artwork/Scene';
import { Button, type Action } from '../controls/Button';
import { Stack } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { useIsShort } from '../layout/clearance';
import { space } from '../tokens';

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message?: string;
  /** The next step. */
  action?: Action;
  /** Further steps, as tonal or text buttons. */
  children?: ReactNode;
  /** It stands under the screen's main action, and has less room. */
  compact?: boolean;
}

export function EmptyState({ scene, title, message, action, children, compact }: EmptyStateProps) {
  // The scene gives way, so that the next steps stay in view.
  const isShort = useIsShort();
  return (
    <Stack gap="md" align="center" justify="center" style={styles.state}>
      {!(compact && isShort) && <Scene name={scene} width={compact || isShort ? 132 : 200} />}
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
        {action && <Button {...action} variant={compact ? 'tonal' : 'filled'} />}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.md },
  column: { width: '100%', maxWidth: 300 },
});
