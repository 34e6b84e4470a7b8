import { useTranslation } from 'react-i18next';
import { EmptyState, Pending, Screen } from '../design';
import { useAppNavigation } from '../runtime';

interface MissingProps {
  query: { isSuccess: boolean; isError: boolean; refetch: () => unknown };
}

/** A detail page whose subject has not come, or has left the catalogue. */
export function Missing({ query }: MissingProps) {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  return (
    <Screen>
      {query.isSuccess ? (
        <EmptyState
          scene="search"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{ label: t('gone.browse'), onPress: () => navigation.popTo('Origins') }}
        />
      ) : (
        <Pending failed={query.isError} onRetry={query.refetch} />
      )}
    </Screen>
  );
}
