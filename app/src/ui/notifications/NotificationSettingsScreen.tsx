import { NOTICE_GROUP_OF, NOTICE_GROUPS, NOTICE_KINDS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { noticeChoices } from '../../core/notifications';
import { useOwnProfile } from '../account';
import { ListSkeleton, Loadable, Notice, RowGroup, Screen, Section } from '../design';
import { useLive } from '../runtime';
import { NoticeSwitch } from './NoticeSwitch';
import { usePushPermission } from './usePushPermission';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { data, isError, refetch } = useLive(noticeChoices);
  const { isMissing, remedy } = usePushPermission();
  const { role } = useOwnProfile();
  const kinds = NOTICE_KINDS.filter((kind) => kind !== 'moderation' || role === 'admin');

  return (
    <Screen title={t('title')}>
      {isMissing && (
        <Notice
          tone="warning"
          icon="bell-off"
          title={t('permission.title')}
          message={t('permission.message')}
          action={remedy}
        />
      )}
      <Loadable data={data} failed={isError} onRetry={refetch} skeleton={<ListSkeleton />}>
        {() =>
          NOTICE_GROUPS.map((group) => (
            <Section key={group} title={t(`group.${group}`)}>
              <RowGroup>
                {kinds
                  .filter((kind) => NOTICE_GROUP_OF[kind] === group)
                  .map((kind) => (
                    <NoticeSwitch key={kind} kind={kind} />
                  ))}
              </RowGroup>
            </Section>
          ))
        }
      </Loadable>
    </Screen>
  );
}
