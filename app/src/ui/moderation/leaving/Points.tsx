import { Card, Icon, Row, Text, type IconName } from '../../design';

export function Points({ points }: { points: [IconName, string][] }) {
  return (
    <Card gap="md">
      {points.map(([icon, text]) => (
        <Row key={icon} gap="sm" align="flex-start">
          <Icon name={icon} size={20} tone="secondary" />
          <Text flex>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}
