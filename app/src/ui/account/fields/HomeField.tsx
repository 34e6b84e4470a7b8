import { useTranslation } from 'react-i18next';
import { Button, Field, ListRow, Notice, RowGroup } from '../../design';
import { CityPicker } from '../../places';
import { usePorts } from '../../runtime';
import { homeName } from '../homeName';
import { useHomeFinder } from './useHomeFinder';

export function HomeField() {
  const { t } = useTranslation('account');
  const { device } = usePorts();
  const { home, cityList, isLocating, obstacle, locate } = useHomeFinder();
  const openSettings = { label: t('home.settings'), onPress: () => device.openSettings() };

  return (
    <Field label={t('home.label')} error={home.error}>
      <Button
        variant="tonal"
        icon="navigation"
        label={t('home.locate')}
        busy={isLocating}
        onPress={locate}
      />
      <RowGroup>
        <ListRow
          icon="map-pin"
          title={home.value ? homeName(home.value) : t('home.pick')}
          value={home.value ? t('home.change') : undefined}
          onPress={cityList.show}
        />
      </RowGroup>
      {obstacle && (
        <Notice
          message={t(`home.${obstacle}`)}
          action={obstacle === 'denied' ? openSettings : undefined}
        />
      )}
      <CityPicker {...cityList} onPick={home.onChange} />
    </Field>
  );
}
