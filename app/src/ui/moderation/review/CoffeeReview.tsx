import { fieldsOfCoffee, originName, printGtin, type Coffee } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import { BarcodeHintNotice, CoffeeFormFields, useCoffeeForm } from '../../catalogue';
import { Card, Stack, Text } from '../../design';
import { useLanguage } from '../../runtime';
import { SubmissionHeading } from './SubmissionHeading';
import { SubmissionReview } from './SubmissionReview';

export function CoffeeReview({ coffee }: { coffee: Coffee }) {
  const { t } = useTranslation(['moderation', 'catalogue']);
  const language = useLanguage();
  const [review] = moderationApi.useReviewCoffeeMutation();
  const form = useCoffeeForm(fieldsOfCoffee(coffee));
  const facts = [
    ['barcode', coffee.gtins.map(printGtin)],
    ['origin', coffee.origins.map((origin) => originName(origin, language))],
    ['process', coffee.process ? [t(`catalogue:process.${coffee.process}`)] : []],
    ['notes', coffee.notes],
  ] as const;

  return (
    <SubmissionReview
      kind="coffee"
      review={(verdict) => review({ id: coffee.id, verdict })}
      presets={['notCoffee', 'unverified', 'spam']}
      form={form}
      fields={<CoffeeFormFields control={form.control} />}
    >
      <SubmissionHeading item={coffee} subtitle={coffee.brand?.name} />
      {coffee.gtins.map((gtin) => (
        <BarcodeHintNotice key={gtin} gtin={gtin} />
      ))}
      <Card gap="md">
        {facts.map(([fact, values]) => (
          <Stack key={fact}>
            <Text variant="caption" tone="secondary">
              {t(`coffee.${fact}`)}
            </Text>
            <Text variant="reading" selectable>
              {values.join(', ') || t('coffee.notGiven')}
            </Text>
          </Stack>
        ))}
      </Card>
    </SubmissionReview>
  );
}
