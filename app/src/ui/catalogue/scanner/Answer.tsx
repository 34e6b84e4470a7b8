import { printGtin, type Barcode } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import {
  Button,
  IconButton,
  ListRow,
  ListSkeleton,
  Notice,
  Row,
  Stack,
  Text,
  useOffline,
} from '../../design';
import { useAppNavigation } from '../../runtime';
import { BrandThumb } from '../artwork/Thumbnail';
import { BarcodeHintNotice } from '../BarcodeHintNotice';
import { CoffeeRow } from '../rows';
import { useIsSuggested } from '../suggest/useIsSuggested';
import type { Attempt } from './useLookUp';

function Unknown({ gtin }: { gtin: string }) {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const brand = catalogueApi.useLikelyBrandQuery(gtin).currentData;
  const isSuggested = useIsSuggested(gtin);
  return (
    <>
      <BarcodeHintNotice gtin={gtin} />
      {brand && (
        <ListRow
          leading={<BrandThumb name={brand.name} size={44} />}
          title={t('answer.probably', { brand: brand.name })}
          subtitle={t('answer.samePrefix')}
          onPress={() => navigation.navigate('Brand', { brandId: brand.id })}
        />
      )}
      {isSuggested ? (
        <Notice tone="success" message={t('answer.suggested')} />
      ) : (
        <Button
          icon="plus"
          label={t('suggest.action')}
          onPress={() => navigation.navigate('SuggestCoffee', { gtin })}
        />
      )}
    </>
  );
}

interface AnswerProps {
  attempt: Attempt;
  onRetry: (barcode: Barcode) => unknown;
  onDismiss: () => void;
}

/** What became of the last code. */
export function Answer({ attempt: { barcode, result }, onRetry, onDismiss }: AnswerProps) {
  const { t } = useTranslation(['catalogue', 'design']);
  const offline = useOffline();
  const [gtin] = barcode.gtins;
  const retry = { label: t('design:retry'), onPress: () => onRetry(barcode) };
  return (
    <Stack gap="sm">
      <Row gap="xs">
        <Stack flex role="status" aria-live="polite">
          <Text variant="heading" role="heading" aria-level={2}>
            {t(`answer.${result?.kind ?? 'looking'}`)}
          </Text>
          <Text tone="secondary">{printGtin(gtin)}</Text>
        </Stack>
        <IconButton variant="plain" icon="x" label={t('design:close')} onPress={onDismiss} />
      </Row>
      {!result && <ListSkeleton rows={1} />}
      {result?.kind === 'found' && <CoffeeRow coffee={result.coffee} />}
      {result?.kind === 'unknown' && <Unknown gtin={gtin} />}
      {result?.kind === 'kept' && (
        <Notice
          icon="clock"
          message={t(offline ? 'answer.keptOffline' : 'answer.keptFailed')}
          action={offline ? undefined : retry}
        />
      )}
    </Stack>
  );
}
