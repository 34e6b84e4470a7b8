import { Stack, Text } from '../../design';
import { Waiting } from '../queue/Waiting';

interface SubmissionHeadingProps {
  item: { name: string; createdAt: number };
  subtitle?: string;
}

export function SubmissionHeading({ item, subtitle }: SubmissionHeadingProps) {
  return (
    <Stack gap="xxs">
      <Text variant="title" role="heading" aria-level={2}>
        {item.name}
      </Text>
      {subtitle ? (
        <Text variant="reading" tone="secondary">
          {subtitle}
        </Text>
      ) : null}
      <Waiting since={item.createdAt} />
    </Stack>
  );
}
