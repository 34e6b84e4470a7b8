import type { NoticeKind } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { checkIn } from '../../core/account';
import { useOwnProfile } from '../account';
import { Notice, space, SwitchRow } from '../design';
import { useAppDispatch, useIsOnline, usePorts } from '../runtime';
import { useNotice } from './useNotice';

export function NoticeSwitch({ kind }: { kind: NoticeKind }) {
  const { t } = useTranslation('notifications');
  const { isOn, set } = useNotice(kind);
  const { cell } = useOwnProfile();
  const isOnline = useIsOnline();
  return (
    <>
      <SwitchRow
        label={t(`kind.${kind}.label`)}
        hint={t(`kind.${kind}.hint`)}
        value={isOn}
        onChange={set}
        disabled={!isOnline}
      />
      {kind === 'coffeeNow' && isOn && !cell && <LocationNeeded />}
    </>
  );
}

function LocationNeeded() {
  const { t } = useTranslation('notifications');
  const { device } = usePorts();
  const dispatch = useAppDispatch();
  const [isDenied, setIsDenied] = useState(false);
  const share = async () => setIsDenied((await dispatch(checkIn({ ask: true }))) === 'denied');
  const action = isDenied
    ? { label: t('permission.openSettings'), onPress: () => device.openSettings() }
    : { label: t('location.share'), onPress: share };
  return (
    <View style={styles.location}>
      <Notice tone="warning" icon="map-pin" message={t('location.needed')} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({ location: { paddingBottom: space.sm } });
