import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, PagedList, space, Stack, Text } from '../../design';
import { BrandRow, CoffeeRow, OriginRow } from '../rows';
import { useScanAction } from '../ScanButton';
import { useCatalogueSearch } from './useCatalogueSearch';

export function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation('catalogue');
  const scan = useScanAction();
  const { results, isCutShort, failed, refresh } = useCatalogueSearch(text);
  return (
    <PagedList
      items={results}
      keyOf={({ kind, entry }) => `${kind} ${entry.id}`}
      kindOf={({ kind }) => kind}
      gap="xxs"
      failed={failed}
      onRefresh={refresh}
      empty={
        <EmptyState
          scene="search"
          title={t('search.nothing')}
          message={t('search.nothingHint')}
          action={scan}
        />
      }
      footer={isCutShort && <Notice icon="search" message={t('search.narrow')} />}
      renderItem={({ kind, entry }, at) => (
        <Stack>
          {results?.[at - 1]?.kind !== kind && (
            <Text
              variant="label"
              tone="secondary"
              role="heading"
              aria-level={2}
              style={{ marginTop: at > 0 ? space.md : 0 }}
            >
              {t(`search.kind.${kind}`)}
            </Text>
          )}
          {kind === 'origin' && <OriginRow origin={entry} />}
          {kind === 'brand' && <BrandRow brand={entry} />}
          {kind === 'coffee' && <CoffeeRow coffee={entry} />}
        </Stack>
      )}
    />
  );
}
