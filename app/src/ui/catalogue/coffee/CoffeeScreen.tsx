import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Screen, Stack, Text, useOffline, useSheet } from '../../design';
import { dotted, type ScreenProps } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { CoffeeHero } from '../artwork/heroes';
import { CafesSection } from '../brand/CafesSection';
import { Missing } from '../Missing';
import { ScanButton } from '../ScanButton';
import { useOriginText } from '../useOriginText';
import { AboutSection } from './AboutSection';
import { FitCard } from './FitCard';
import { FlavourChips } from './FlavourChips';
import { OriginsSection } from './OriginsSection';
import { PeopleSection } from './PeopleSection';
import { useCoffee } from './useCoffee';

export function CoffeeScreen({ route }: ScreenProps<'Coffee'>) {
  const { t } = useTranslation('catalogue');
  const text = useOriginText();
  const menu = useSheet();
  const offline = useOffline();
  const { coffee, query, people, isLiked, toggleLike, refresh } = useCoffee(route.params.coffeeId);
  // A scan should feel instant, so the top of the page is drawn first.
  const isTopDrawn = useDeferredValue(true, false);
  if (!coffee) return <Missing query={query} />;

  const [origin, ...otherOrigins] = coffee.origins;
  const altitude = origin?.region && otherOrigins.length === 0 && text.altitude(origin);
  const byline = dotted(coffee.brand?.name, text.countries(coffee), altitude);
  return (
    <Screen
      title={coffee.name}
      hero={<CoffeeHero coffee={coffee} />}
      actions={
        <>
          <ScanButton />
          <IconButton icon="more-horizontal" label={t('more')} onPress={menu.show} />
        </>
      }
      footer={
        <Button
          variant={isLiked ? 'tonal' : 'filled'}
          icon={isLiked ? 'check' : 'heart'}
          label={t(isLiked ? 'coffee.liked' : 'coffee.like')}
          disabled={offline}
          onPress={toggleLike}
        />
      }
      onRefresh={refresh}
    >
      <Stack gap="md">
        <Stack gap="xxs">
          <Text variant="title" role="heading">
            {coffee.name}
          </Text>
          {byline ? <Text tone="secondary">{byline}</Text> : null}
        </Stack>
        <FlavourChips flavours={coffee.notes} />
        <FitCard coffee={coffee} />
      </Stack>
      {isTopDrawn && (
        <>
          <PeopleSection query={people} isLiked={isLiked} />
          <OriginsSection origins={coffee.origins} />
          {coffee.brand && <CafesSection brandId={coffee.brand.id} />}
          <AboutSection coffee={coffee} />
          <SafetyMenu {...menu} title={coffee.name} target={{ type: 'coffee', id: coffee.id }} />
        </>
      )}
    </Screen>
  );
}
