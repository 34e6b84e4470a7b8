import { legalPage } from '@bahane/domain';
import { Screen, Section, Text } from '../design';
import { useLanguage, usePorts, type ScreenProps } from '../runtime';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { title, sections } = legalPage(route.params.page, useLanguage(), usePorts().publisher);
  return (
    <Screen title={title}>
      {sections.map(([heading, ...paragraphs]) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="reading" tone="secondary" selectable>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
