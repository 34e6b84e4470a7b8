import type { ComponentProps } from 'react';
import { Scene, Stack, Text } from '../design';

interface LeadProps {
  scene: ComponentProps<typeof Scene>['name'];
  title: string;
  message: string;
  level?: 1 | 2;
}

/** The picture and the few words that open a screen. */
export function Lead({ scene, title, message, level = 2 }: LeadProps) {
  return (
    <Stack gap="xs" padding="md" align="center">
      <Scene name={scene} />
      <Text variant="heading" role="heading" aria-level={level} align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}
