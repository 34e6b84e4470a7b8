import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapCamera } from '../../../core/places';
import {
  Chip,
  colors,
  Icon,
  IconButton,
  OfflineBanner,
  radius,
  Row,
  size,
  Skeleton,
  space,
  Stack,
  Surface,
  Tappable,
  Text,
  useBottomClearance,
  useTopEdge,
  withAlpha,
} from '../../design';
import { PinMap } from '../../places';
import { useAppNavigation } from '../../runtime';
import { FilterChips } from './FilterChips';
import type { Spots } from './useSpots';
import { useSpotsMap } from './useSpotsMap';
import { VenuePreview } from './VenuePreview';

function MapHeader({ spots }: { spots: Spots }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const { text } = spots.query;
  return (
    <Row gap="xs" style={styles.row}>
      <Tappable onPress={spots.showSearch} style={styles.search}>
        <Icon name="search" size={18} tone="secondary" />
        <Text variant="reading" tone={text ? 'primary' : 'secondary'} numberOfLines={1} flex>
          {text || t('search')}
        </Text>
      </Tappable>
      <Surface name="dark">
        <IconButton icon="list" label={t('showList')} onPress={spots.showList} />
        <IconButton
          icon="plus"
          label={t('add.title')}
          onPress={() => navigation.navigate('AddVenue')}
        />
      </Surface>
    </Row>
  );
}

export function SpotsMap({ spots, focus }: { spots: Spots; focus?: MapCamera }) {
  const { t } = useTranslation('spots');
  const { map, note, retry } = useSpotsMap(spots);
  const navigation = useAppNavigation();
  const addFirst = { icon: 'plus', onPress: () => navigation.navigate('AddVenue') } as const;
  const top = useTopEdge();
  const chip = note && !map.selected && (
    <Chip label={t(note)} {...(note === 'map.none' && addFirst)} />
  );
  const status = note === 'map.loading' ? <Skeleton>{chip}</Skeleton> : chip;
  return (
    <Stack flex>
      {useIsFocused() && <StatusBar style="dark" />}
      <View style={[styles.controls, { top }]}>
        <OfflineBanner />
        <Surface name="cream">
          <MapHeader spots={spots} />
          <FilterChips spots={spots} />
        </Surface>
        <Row justify="center" style={styles.row}>
          {retry ? <Chip icon="refresh-cw" label={t('map.failed')} onPress={retry} /> : status}
        </Row>
      </View>
      <PinMap
        {...map}
        focus={focus}
        bottomInset={useBottomClearance()}
        preview={map.selected && <VenuePreview pin={map.selected} />}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  row: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.xxs,
    pointerEvents: 'box-none',
  },
  search: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    boxShadow: `0 2px 8px ${withAlpha(colors.ink, 0.16)}`,
  },
});
