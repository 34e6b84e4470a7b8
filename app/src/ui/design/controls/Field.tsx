import type { ReactNode } from 'react';
import { Icon } from '../foundation/Icon';
import { Row, Stack } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { useRevealed } from '../layout/reveal';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where a heading already says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Stands opposite the label: a counter, or the current value. */
  aside?: string;
}

/** The label above an input and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  aside,
  children,
}: FieldProps & { children: ReactNode }) {
  const field = useRevealed(Boolean(error));
  return (
    <Stack ref={field} collapsable={false} gap="xs">
      {!hideLabel && (
        <Row gap="xs">
          <Text variant="label" flex>
            {label}
          </Text>
          {aside ? <Text tone="secondary">{aside}</Text> : null}
        </Row>
      )}
      {children}
      {error ? (
        <Row gap="xs">
          <Icon name="alert-circle" size={16} tone="danger" />
          <Text role="alert" aria-live="polite" tone="danger" flex>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? <Text tone="secondary">{hint}</Text> : null}
    </Stack>
  );
}
