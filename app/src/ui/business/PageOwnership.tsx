import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { businessApi } from '../../core/business';
import { useOwnProfile } from '../account';
import { ListRow, RowGroup } from '../design';
import { useTier, useUpgrade } from '../membership';
import { useAppNavigation, useIsOnline, type Slots } from '../runtime';

/** On a venue's or a brand's page: offers to claim or manage it, or else counts the view. */
export function PageOwnership({ kind, id, ownerId }: ComponentProps<Slots['PageOwnership']>) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const tier = useTier();
  const upgrade = useUpgrade();
  const isOnline = useIsOnline();
  const isOwn = useOwnProfile().id === ownerId;
  const isAnothers = ownerId !== null && !isOwn;
  const [recordView] = businessApi.useRecordViewMutation();
  useEffect(() => {
    if (isAnothers && isOnline) void recordView({ kind, id });
  }, [isAnothers, isOnline, kind, id, recordView]);

  function open() {
    if (isOwn) navigation.navigate('Business', { holdingId: id }, { pop: true });
    else navigation.navigate('Claim', { kind, id });
  }
  const unlock = () => upgrade('business', (isUnlocked) => isUnlocked && open());

  if (isAnothers || !tier) return null;
  return (
    <RowGroup>
      <ListRow
        icon="briefcase"
        title={t(isOwn ? 'page.manage' : `page.isYours.${kind}`)}
        subtitle={isOwn ? undefined : t('page.claim')}
        onPress={tier === 'business' ? open : unlock}
      />
    </RowGroup>
  );
}
