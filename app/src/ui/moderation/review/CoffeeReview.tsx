import { fieldsOfCoffee, originName, printGtin, type Coffee } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import {
  BarcodeHintNotice,
  CoffeeFormFields,
  CoffeeHero,
  FlavourChips,
  useCoffeeForm,
} from '../../catalogue';
import { Card, Icon, Row, Stack, Text } from '../../design';
import { useLanguage } from '../../runtime';
import { SubmissionReview } from './SubmissionReview';

export function CoffeeReview({ coffee }: { coffee: Coffee }) {
  const { t } = useTranslation(['moderation', 'catalogue']);
  const language = useLanguage();
  const [review] = moderationApi.useReviewCoffeeMutation();
  const form = useCoffeeForm(fieldsOfCoffee(coffee));
  const facts = [
    ['barcode', 'scan', coffee.gtins.map(printGtin)],
    ['origin', 'mountain', coffee.origins.map((origin) => originName(origin, language))],
    ['process', 'droplet', coffee.process ? [t(`catalogue:process.${coffee.process}`)] : []],
  ] as const;

  return (
    <SubmissionReview
      kind="coffee"
      item={coffee}
      subtitle={coffee.brand?.name}
      hero={<CoffeeHero coffee={coffee} />}
      review={(verdict) => review({ id: coffee.id, verdict })}
      presets={['notCoffee', 'unverified', 'spam']}
      form={form}
      fields={<CoffeeFormFields control={form.control} />}
    >
      <FlavourChips flavours={coffee.notes} />
      {coffee.gtins.map((gtin) => (
        <BarcodeHintNotice key={gtin} gtin={gtin} />
      ))}
      <Card gap="md">
        {facts.map(([fact, icon, values]) => (
          <Row key={fact} gap="sm">
            <Icon name={icon} tone="secondary" />
            <Stack flex>
              <Text tone="secondary">{t(`coffee.${fact}`)}</Text>
              <Text variant="reading" selectable>
                {values.join(', ') || t('coffee.notGiven')}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </SubmissionReview>
  );
}
