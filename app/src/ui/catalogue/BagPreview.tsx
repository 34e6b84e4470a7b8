import type { ComponentProps } from 'react';
import { Card, Row, Stack, Text } from '../design';
import { Bag } from './artwork/Bag';

interface BagPreviewProps extends Pick<ComponentProps<typeof Bag>, 'coffee'> {
  title: string;
  message: string;
}

/** Opens a form. The bag takes its colours and its name as the form is filled in. */
export function BagPreview({ coffee, title, message }: BagPreviewProps) {
  return (
    <Card glow>
      <Row gap="md">
        <Bag coffee={coffee} height={120} />
        <Stack flex gap="xxs">
          <Text variant="subheading">{title}</Text>
          <Text tone="secondary">{message}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
