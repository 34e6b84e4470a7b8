import { LANGUAGES } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, Section, Segmented, SwitchRow, useSheet } from '../../design';
import { useAppNavigation, usePorts } from '../../runtime';
import { LANGUAGE_NAMES } from '../languageNames';
import { SignOutSheet } from '../SignOutSheet';
import { useWriteToUs } from '../useWriteToUs';
import { usePreferences } from './usePreferences';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { identity, publisher } = usePorts();
  const { preferences, change } = usePreferences();
  const signOutSheet = useSheet();
  const writeToUs = useWriteToUs();

  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.language')}>
        <Segmented
          options={LANGUAGE_OPTIONS}
          value={preferences.language}
          onChange={(language) => change({ language })}
        />
      </Section>
      <Section title={t('settings.privacy')}>
        <RowGroup>
          <SwitchRow
            icon="pause-circle"
            label={t('settings.paused')}
            hint={t('settings.pausedHint')}
            value={preferences.paused}
            onChange={(paused) => change({ paused })}
          />
          <SwitchRow
            icon="eye-off"
            label={t('settings.hidden')}
            hint={t('settings.hiddenHint')}
            value={preferences.hidden}
            onChange={(hidden) => change({ hidden })}
          />
          <SwitchRow
            icon="message-circle"
            label={t('settings.seen')}
            hint={t('settings.seenHint')}
            value={!preferences.hidesSeen}
            onChange={(showsSeen) => change({ hidesSeen: !showsSeen })}
          />
          <ListRow
            icon="slash"
            title={t('settings.blocked')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <ListRow
            icon="bell"
            title={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.about')}>
        <RowGroup>
          {(['terms', 'privacy', 'child-safety'] as const).map((page) => (
            <ListRow
              key={page}
              icon="file-text"
              title={t(`legal.${page}`)}
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
          <ListRow
            icon="database"
            title={t('legal.credits')}
            onPress={() => navigation.navigate('Credits')}
          />
          <ListRow
            icon="mail"
            title={t('settings.contact')}
            subtitle={publisher.email}
            onPress={writeToUs}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.account')} hint={identity.email() ?? undefined}>
        <RowGroup>
          <ListRow
            icon="download"
            title={t('settings.export')}
            onPress={() => navigation.navigate('ExportData')}
          />
          <ListRow icon="log-out" title={t('signOut.action')} onPress={signOutSheet.show} />
          <ListRow
            icon="trash-2"
            danger
            title={t('settings.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
      <SignOutSheet {...signOutSheet} />
    </Screen>
  );
}
