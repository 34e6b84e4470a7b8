import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, Segmented, Toolbar } from '../../design';
import { PushPrompt } from '../../notifications';
import { useAppNavigation, useNow, useSlots } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { ReceivedInvite, SentInvite } from './InviteCards';
import { useInvites } from './useInvites';

export function InvitesScreen() {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const now = useNow();
  const { AdBanner } = useSlots();
  const { box, setBox, waitingCount, list, menu, showMenu } = useInvites();
  const InviteCard = box === 'received' ? ReceivedInvite : SentInvite;
  const boxes = [
    { value: 'received', label: t('invites.received'), badge: waitingCount },
    { value: 'sent', label: t('invites.sent') },
  ] as const;
  const awaitsAnswers = box === 'sent' && Boolean(list.items?.length);

  return (
    <Screen title={t('invites.title')} scroll={false}>
      <Toolbar>
        <Segmented options={boxes} value={box} onChange={setBox} />
      </Toolbar>
      <PagedList
        key={box}
        {...list}
        keyOf={({ id }) => id}
        header={
          awaitsAnswers && <PushPrompt kind="match" reason={t('invites.pushReason')} dismissible />
        }
        renderItem={(invite, row) => (
          <>
            <InviteCard invite={invite} now={now} onMenu={() => showMenu(invite)} />
            <AdBanner list="invites" row={row} rows={list.items} />
          </>
        )}
        empty={
          <EmptyState
            scene="invites"
            title={t(`invites.empty.${box}.title`)}
            message={t(`invites.empty.${box}.message`)}
            action={{
              label: t('invites.discover'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
      <SafetyMenu {...menu} />
    </Screen>
  );
}
