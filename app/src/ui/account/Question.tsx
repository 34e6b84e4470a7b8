import { Stack, Text } from '../design';

/** The opening of a screen that asks the member something. */
export function Question({ title, lead }: { title: string; lead: string }) {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="reading" tone="secondary">
        {lead}
      </Text>
    </Stack>
  );
}
