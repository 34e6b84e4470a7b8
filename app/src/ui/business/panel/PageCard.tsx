import type { Holding } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionMenu,
  ActionTile,
  Card,
  IconButton,
  Row,
  space,
  Stack,
  Text,
  useSheet,
} from '../../design';
import { useAppNavigation } from '../../runtime';
import { FeaturedBadge } from '../../spots';
import { ReleaseSheet } from '../claims/ReleaseSheet';
import { HoldingPicture } from '../HoldingPicture';
import { useOpenHolding } from '../useOpenHolding';
import type { OwnPage } from './usePanel';

function Tools({ kind, id }: Holding) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const venueId = kind === 'venue' ? id : undefined;
  const edit = () =>
    venueId
      ? navigation.navigate('EditVenue', { venueId })
      : navigation.navigate('EditBrand', { brandId: id });
  return (
    <Row gap="xs" align="stretch">
      <ActionTile icon="edit-2" label={t('panel.edit')} onPress={edit} />
      {kind === 'brand' && (
        <ActionTile
          icon="bag"
          label={t('coffees.title')}
          onPress={() => navigation.navigate('BrandCoffees', { brandId: id })}
        />
      )}
      <ActionTile
        icon="calendar"
        label={t('panel.events')}
        onPress={() => navigation.navigate('HostedEvents', { venueId })}
      />
    </Row>
  );
}

export function PageCard({ page }: { page: OwnPage }) {
  const { t } = useTranslation(['business', 'catalogue']);
  const menu = useSheet();
  const release = useSheet();
  const { kind, id, name } = page;
  const view = useOpenHolding(page);

  return (
    <Card glow gap="sm">
      <Row gap="sm" style={styles.headline}>
        <HoldingPicture kind={kind} name={name} size={56} />
        <Stack flex gap="xxs">
          <Text variant="subheading" role="heading" aria-level={2}>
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
      <Tools kind={kind} id={id} />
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

const styles = StyleSheet.create({ headline: { marginRight: -space.xs } });
