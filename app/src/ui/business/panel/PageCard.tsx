import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionMenu,
  Card,
  colors,
  Icon,
  IconButton,
  radius,
  Row,
  space,
  Stack,
  Tappable,
  Text,
  useSheet,
  withAlpha,
  type IconName,
} from '../../design';
import { useAppNavigation } from '../../runtime';
import { FeaturedBadge } from '../../spots';
import { ReleaseSheet } from '../claims/ReleaseSheet';
import { HoldingPicture } from '../HoldingPicture';
import type { OwnPage } from './usePanel';

function Tool({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={styles.tool}>
      <Icon name={icon} tone="accent" />
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Tappable>
  );
}

function VenueTools({ venueId }: { venueId: string }) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  return (
    <>
      <Tool
        icon="edit-2"
        label={t('panel.edit')}
        onPress={() => navigation.navigate('EditVenue', { venueId })}
      />
      <Tool
        icon="calendar"
        label={t('panel.events')}
        onPress={() => navigation.navigate('HostedEvents', { venueId })}
      />
    </>
  );
}

function BrandTools({ brandId }: { brandId: string }) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  return (
    <>
      <Tool
        icon="edit-2"
        label={t('panel.edit')}
        onPress={() => navigation.navigate('EditBrand', { brandId })}
      />
      <Tool
        icon="bag"
        label={t('coffees.title')}
        onPress={() => navigation.navigate('BrandCoffees', { brandId })}
      />
      <Tool
        icon="calendar"
        label={t('panel.events')}
        onPress={() => navigation.navigate('HostedEvents')}
      />
    </>
  );
}

export function PageCard({ page }: { page: OwnPage }) {
  const { t } = useTranslation(['business', 'catalogue']);
  const navigation = useAppNavigation();
  const menu = useSheet();
  const release = useSheet();
  const { kind, id, name } = page;
  const view = () =>
    kind === 'venue'
      ? navigation.navigate('Venue', { venueId: id })
      : navigation.navigate('Brand', { brandId: id });

  return (
    <Card glow gap="sm">
      <Row gap="sm">
        <HoldingPicture kind={kind} name={name} size={56} />
        <Stack flex gap="xxs">
          <Text variant="heading" role="heading" aria-level={2}>
            {name}
          </Text>
          {page.kind === 'brand' && (
            <Text tone="secondary">{t(`catalogue:brand.type.${page.type}`)}</Text>
          )}
          {page.kind === 'venue' && <FeaturedBadge venue={page} />}
        </Stack>
        <IconButton
          variant="plain"
          icon="more-horizontal"
          label={t('panel.menu')}
          onPress={menu.show}
        />
      </Row>
      <Row gap="xs" align="stretch">
        {kind === 'venue' ? <VenueTools venueId={id} /> : <BrandTools brandId={id} />}
      </Row>
      <ActionMenu
        {...menu}
        title={name}
        actions={[
          { label: t('panel.view'), icon: 'eye', onPress: view },
          { label: t('release.page.action'), icon: 'log-out', danger: true, onPress: release.show },
        ]}
      />
      <ReleaseSheet {...release} holding={{ kind, id }} name={name} what="page" />
    </Card>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: withAlpha(colors.backdrop, 0.45),
  },
});
