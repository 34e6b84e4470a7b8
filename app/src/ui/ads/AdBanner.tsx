import { holdsBanner, type Ad, type AdGap } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, Icon, radius, Stack, useSheet } from '../design';
import { EventCover, useEventText } from '../events';
import { useTier } from '../membership';
import { useDistanceText } from '../places';
import { dotted, useAppNavigation } from '../runtime';
import { SafetyMenu } from '../safety';
import { VenueThumb } from '../spots';
import { Banner, BANNER_PICTURE_SIZE } from './Banner';
import { useAd } from './useAd';

function LocalAd({ ad, onUpgrade }: { ad: Ad; onUpgrade: () => void }) {
  const { t } = useTranslation(['ads', 'events']);
  const navigation = useAppNavigation();
  const distance = useDistanceText();
  const eventText = useEventText();
  const menu = useSheet();
  const content =
    ad.kind === 'venue'
      ? {
          picture: <VenueThumb name={ad.name} size={BANNER_PICTURE_SIZE} />,
          title: ad.name,
          detail: dotted(ad.district, distance.to(ad.position)),
          onPress: () => navigation.navigate('Venue', { venueId: ad.id }),
        }
      : {
          picture: <EventCover event={ad} style={styles.picture} />,
          title: ad.title,
          detail: dotted(t(`events:type.${ad.type}`), eventText.moment(ad.startsAt)),
          onPress: () => navigation.navigate('Event', { eventId: ad.id }),
        };
  return (
    <>
      <Banner {...content} onMenu={menu.show} />
      <SafetyMenu
        {...menu}
        title={content.title}
        target={{ type: ad.kind, id: ad.id }}
        actions={[{ label: t('remove'), icon: 'crown', onPress: onUpgrade }]}
      />
    </>
  );
}

function HouseAd(gap: AdGap) {
  const { t } = useTranslation('ads');
  const navigation = useAppNavigation();
  const ad = useAd(gap);
  const upgrade = () => navigation.navigate('Paywall', { reason: 'ads' });
  if (ad === undefined) return null;
  if (ad) return <LocalAd ad={ad} onUpgrade={upgrade} />;
  return (
    <Banner
      picture={
        <Stack align="center" justify="center" style={[styles.picture, styles.crown]}>
          <Icon name="crown" size={28} color={colors.ink} />
        </Stack>
      }
      title={t('premium.title')}
      detail={t('premium.detail')}
      onPress={upgrade}
    />
  );
}

/** A list places one below each row. Most draw nothing, and all do unless the tier is Free. */
export function AdBanner(gap: AdGap) {
  return useTier() === 'free' && holdsBanner(gap) ? <HouseAd {...gap} /> : null;
}

const styles = StyleSheet.create({
  picture: { width: BANNER_PICTURE_SIZE, height: BANNER_PICTURE_SIZE, borderRadius: radius.md },
  crown: { backgroundColor: colors.gold },
});
