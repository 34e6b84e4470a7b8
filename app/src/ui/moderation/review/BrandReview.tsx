import { searchWordsOf, type Brand } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import {
  BrandFormFields,
  BrandHero,
  CoffeeRow,
  useBrandForm,
  useBrandSearch,
} from '../../catalogue';
import { Notice, Section, Stack } from '../../design';
import { useAppNavigation } from '../../runtime';
import { pagedRows } from '../queue/pagedRows';
import { SubmissionReview } from './SubmissionReview';

export function BrandReview({ brand }: { brand: Brand }) {
  const { t } = useTranslation(['moderation', 'catalogue']);
  const navigation = useAppNavigation();
  const [review] = moderationApi.useReviewBrandMutation();
  const form = useBrandForm(brand);
  const namesakes = useBrandSearch(searchWordsOf(brand.name)[0] ?? '');
  const { items: queued = [] } = pagedRows(moderationApi.useQueueInfiniteQuery('coffee'));
  const coffees = queued.flatMap(({ kind, item }) =>
    kind === 'coffee' && item.brand?.id === brand.id ? item : [],
  );

  return (
    <SubmissionReview
      kind="brand"
      item={brand}
      subtitle={t(`catalogue:brand.type.${brand.type}`)}
      hero={<BrandHero name={brand.name} coffees={coffees} />}
      review={(verdict) => review({ id: brand.id, verdict })}
      presets={['unverified', 'spam']}
      form={form}
      fields={<BrandFormFields control={form.control} nameHint={t('brand.mergeHint')} />}
    >
      {namesakes.map(({ id, name }) => (
        <Notice
          key={id}
          tone="warning"
          title={name}
          message={t('brand.namesake')}
          action={{
            label: t('brand.merge'),
            onPress: () => form.setValue('name', name, { shouldDirty: true }),
          }}
        />
      ))}
      {coffees.length > 0 && (
        <Section title={t('brand.coffees')} hint={t('brand.explanation')}>
          <Stack>
            {coffees.map((coffee) => (
              <CoffeeRow
                key={coffee.id}
                coffee={coffee}
                onPress={() => navigation.push('Review', { kind: 'coffee', id: coffee.id })}
              />
            ))}
          </Stack>
        </Section>
      )}
    </SubmissionReview>
  );
}
