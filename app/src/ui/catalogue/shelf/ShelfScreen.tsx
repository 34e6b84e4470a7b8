import { useTranslation } from 'react-i18next';
import { Screen, Segmented, Toolbar } from '../../design';
import { useAppNavigation, type ScreenProps } from '../../runtime';
import { ScanButton } from '../ScanButton';
import { ShelfList } from './ShelfList';
import { SuggestionList } from './SuggestionList';

const VIEWS = ['all', 'liked', 'suggestions'] as const;

export function ShelfScreen({ route }: ScreenProps<'Shelf'>) {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const shown = VIEWS.find((view) => view === route.params?.view) ?? 'all';
  return (
    <Screen
      scroll={false}
      title={t('shelf.title')}
      actions={<ScanButton />}
      toolbar={
        <Toolbar>
          <Segmented
            options={VIEWS.map((value) => ({ value, label: t(`shelf.view.${value}`) }))}
            value={shown}
            onChange={(view) => navigation.setParams({ view })}
          />
        </Toolbar>
      }
    >
      {shown === 'suggestions' ? <SuggestionList /> : <ShelfList key={shown} view={shown} />}
    </Screen>
  );
}
