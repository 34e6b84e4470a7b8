import { fieldsOfCoffee, originName, printGtin, type Coffee } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import { BarcodeHintNotice, CoffeeFormFields, useCoffeeForm } from '../../catalogue';
import { ListRow, RowGroup } from '../../design';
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
      <RowGroup>
        {facts.map(([fact, values]) => (
          <ListRow
            key={fact}
            title={t(`coffee.${fact}`)}
            value={values.join(', ') || t('coffee.notGiven')}
          />
        ))}
      </RowGroup>
    </SubmissionReview>
  );
}
