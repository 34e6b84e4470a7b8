import { Icon, type IconName } from '../foundation/Icon';
import { Row, Stack } from '../foundation/Stack';
import { Text } from '../foundation/Text';

export function Points({ points }: { points: [IconName, string][] }) {
  return (
    <Stack gap="sm">
      {points.map(([icon, text]) => (
        <Row key={icon} gap="sm">
          <Icon name={icon} tone="accent" />
          <Text variant="reading" flex>
            {text}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
