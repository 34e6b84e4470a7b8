import { foldForSearch, type Guest } from '@bahane/domain';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessApi } from '../../../core/business';
import { MemberAvatar } from '../../account';
import {
  EmptyState,
  IconButton,
  ListRow,
  Notice,
  PagedList,
  Screen,
  SearchField,
  size,
} from '../../design';
import { ArrivalBadge, useEventText } from '../../events';
import { useAppNavigation, usePorts, type ScreenProps } from '../../runtime';
import { useUnblocked } from '../../safety';
import { GuestSummary } from './GuestSummary';

function GuestRow({ guest }: { guest: Guest }) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const { moment } = useEventText();
  return (
    <ListRow
      leading={<MemberAvatar member={guest} size={size.target} />}
      title={guest.displayName}
      subtitle={t('guests.joined', { when: moment(guest.joinedAt) })}
      badge={guest.arrival && <ArrivalBadge arrival={guest.arrival} />}
      onPress={() => navigation.navigate('Member', { memberId: guest.id })}
    />
  );
}

export function GuestListScreen({ route }: ScreenProps<'GuestList'>) {
  const { eventId } = route.params;
  const { t } = useTranslation('business');
  const { device } = usePorts();
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const { data, isError, refetch } = businessApi.useGuestListQuery({ eventId });
  const guests = useUnblocked(data?.guests, ({ id }) => id);
  const names = guests?.map(({ displayName }) => displayName) ?? [];
  const unnamed = data?.unnamed ? t('guests.unnamed', { count: data.unnamed }) : null;
  const sought = foldForSearch(text);
  const share = () => device.share(compact([data?.title, ...names, unnamed]).join('\n'));

  return (
    <Screen
      title={t('guests.title')}
      scroll={false}
      actions={
        names.length > 0 && <IconButton icon="share" label={t('guests.share')} onPress={share} />
      }
    >
      <PagedList
        gap="xxs"
        items={guests?.filter(({ displayName }) => foldForSearch(displayName).includes(sought))}
        keyOf={({ id }) => id}
        renderItem={(guest) => <GuestRow guest={guest} />}
        failed={isError}
        onRefresh={refetch}
        header={
          data && (
            <>
              <GuestSummary
                eventId={eventId}
                title={data.title}
                count={data.guests.length + data.unnamed}
              />
              {names.length > 0 && (
                <SearchField label={t('guests.search')} value={text} onChangeText={setText} />
              )}
            </>
          )
        }
        footer={unnamed && <Notice icon="eye-off" message={unnamed} />}
        empty={
          sought ? (
            <EmptyState scene="search" title={t('guests.noMatch')} />
          ) : (
            <EmptyState
              scene="people"
              title={t('guests.emptyTitle')}
              message={t('guests.emptyMessage')}
              action={{
                label: t('guests.openEvent'),
                onPress: () => navigation.navigate('Event', { eventId }),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
