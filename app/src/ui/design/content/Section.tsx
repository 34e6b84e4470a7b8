import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../controls/Button';
import { Row, Stack } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { space } from '../tokens';

interface SectionProps {
  title: string;
  hint?: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps) {
  return (
    <Stack gap="sm">
      <Row gap="xs">
        <Stack flex>
          <Text variant="subheading" role="heading" aria-level={2}>
            {title}
          </Text>
          {hint ? <Text tone="secondary">{hint}</Text> : null}
        </Stack>
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="text" compact />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -space.sm, marginRight: -space.sm } });
