import { useTranslation } from 'react-i18next';
import { IconButton, type Action } from '../design';
import { useAppNavigation } from '../runtime';

/** Returns to the scanner if the member came from it, so that bag after bag does not pile up. */
export function useScanAction() {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  return {
    icon: 'scan',
    label: t('scanner.open'),
    onPress: () => navigation.navigate('Scanner', undefined, { pop: true }),
  } satisfies Action;
}

export function ScanButton() {
  return <IconButton {...useScanAction()} />;
}
