import { queryTermsOf } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar, IconButton, Screen, SearchField, Toolbar } from '../../design';
import { useAppNavigation } from '../../runtime';
import { ScanButton } from '../ScanButton';
import { Brands, Coffees } from './AlphabeticalLists';
import { CountryList } from './CountryList';
import { SearchResults } from './SearchResults';

const LISTS = [
  { name: 'countries', view: <CountryList /> },
  { name: 'coffees', view: <Coffees key="all" list="all" /> },
  { name: 'singleOrigins', view: <Coffees key="single" list="singleOrigin" /> },
  { name: 'roasters', view: <Brands key="roaster" type="roaster" /> },
  { name: 'brands', view: <Brands key="brand" type="brand" /> },
] as const;

export function OriginsScreen() {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [shown, setShown] = useState<(typeof LISTS)[number]>(LISTS[0]);
  const isSearching = queryTermsOf(text).length > 0;

  return (
    <Screen
      scroll={false}
      title={t('origins.title')}
      actions={
        <>
          <IconButton
            icon="bag"
            label={t('shelf.title')}
            onPress={() => navigation.navigate('Shelf')}
          />
          <ScanButton />
        </>
      }
      toolbar={
        <>
          <Toolbar>
            <SearchField label={t('search.label')} value={text} onChangeText={setText} />
          </Toolbar>
          {!isSearching && (
            <ChipBar>
              {LISTS.map((list) => (
                <Chip
                  key={list.name}
                  role="radio"
                  label={t(`origins.list.${list.name}`)}
                  selected={list === shown}
                  onPress={() => setShown(list)}
                />
              ))}
            </ChipBar>
          )}
        </>
      }
    >
      {isSearching ? <SearchResults text={text} /> : shown.view}
    </Screen>
  );
}
