import { printGtin, reasonIn, type CoffeeSuggestion } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { ownSuggestions } from '../../../core/catalogue';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  PagedList,
  REVIEW_LOOKS,
  Row,
  Stack,
  Text,
} from '../../design';
import { useAppNavigation, useLanguage, useLive, useTimeText } from '../../runtime';
import { BrandThumb } from '../artwork/Thumbnail';
import { useScanAction } from '../ScanButton';

function SuggestionCard({ suggestion }: { suggestion: CoffeeSuggestion }) {
  const { name, brandName, gtin, status, reason, coffeeId, createdAt } = suggestion;
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const time = useTimeText();
  return (
    <Card gap="sm" aria-label={name}>
      <Row wrap gap="xs" justify="space-between">
        <Badge {...REVIEW_LOOKS[status]} label={t(`suggest.status.${status}`)} />
        <Text tone="secondary">{time.day(createdAt, 'shortDay')}</Text>
      </Row>
      <Row gap="sm">
        <BrandThumb name={brandName} />
        <Stack flex>
          <Text variant="subheading">{name}</Text>
          <Text tone="secondary">{brandName}</Text>
          <Text tone="secondary">{printGtin(gtin)}</Text>
        </Stack>
      </Row>
      {reason ? <Text>{t('suggest.reason', { reason: reasonIn(language, reason) })}</Text> : null}
      {status === 'approved' && (
        <Button
          compact
          variant="tonal"
          label={t('suggest.openCoffee')}
          onPress={() => navigation.push('Coffee', { coffeeId })}
        />
      )}
      {status === 'rejected' && (
        <Button
          compact
          variant="tonal"
          label={t('suggest.again')}
          onPress={() => navigation.navigate('SuggestCoffee', { gtin })}
        />
      )}
    </Card>
  );
}

export function SuggestionList() {
  const { t } = useTranslation('catalogue');
  const scan = useScanAction();
  const { data, isError, refetch } = useLive(ownSuggestions);
  return (
    <PagedList
      items={data}
      keyOf={({ gtin }) => gtin}
      renderItem={(suggestion) => <SuggestionCard suggestion={suggestion} />}
      failed={isError}
      onRefresh={refetch}
      empty={
        <EmptyState
          scene="search"
          title={t('shelf.empty.suggestions')}
          message={t('shelf.emptyHint.suggestions')}
          action={scan}
        />
      }
    />
  );
}
