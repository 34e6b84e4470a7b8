import { useTranslation } from 'react-i18next';
import { EmptyState, Loadable, Screen } from '../design';
import { useAppNavigation } from '../runtime';

interface UnavailableProps {
  /** Undefined while it may yet come. */
  data: unknown;
  isError: boolean;
  refetch: () => unknown;
}

/** Stands in for a screen whose subject is loading, gone, or not the member's. */
export function Unavailable({ data, isError, refetch }: UnavailableProps) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Loadable data={data} failed={isError} onRetry={refetch}>
        {() => (
          <EmptyState
            scene="search"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
            action={{ label: t('title'), onPress: () => navigation.popTo('Business') }}
          />
        )}
      </Loadable>
    </Screen>
  );
}
