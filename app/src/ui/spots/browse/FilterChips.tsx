import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipBar, MultiChoice, Sheet, useSheet, useTasteOptions } from '../../design';
import { useAppNavigation } from '../../runtime';
import type { Spots } from './useSpots';

export function FilterChips({ spots }: { spots: Spots }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const options = useTasteOptions().methods;
  const { methods, openNow } = spots.query;
  const [first, ...others] = options.filter(({ value }) => methods.includes(value));
  const chosen = others.length > 0 ? `${t('filter.method')} · ${methods.length}` : first?.label;

  return (
    <>
      <ChipBar>
        <Chip
          icon="clock"
          label={t('filter.openNow')}
          selected={openNow}
          onPress={spots.toggleOpenNow}
        />
        <Chip
          role="button"
          icon="pourOver"
          label={chosen ?? t('filter.method')}
          selected={methods.length > 0}
          onPress={sheet.show}
        />
        <Chip icon="mountain" label={t('origins')} onPress={() => navigation.navigate('Origins')} />
      </ChipBar>
      <Sheet
        {...sheet}
        title={t('filter.methodTitle')}
        footer={<Button label={t('filter.apply')} onPress={sheet.onClose} />}
        surface={spots.view.name === 'map' ? 'cream' : undefined}
      >
        <MultiChoice
          hideLabel
          label={t('filter.methodTitle')}
          hint={t('filter.methodHint')}
          options={options}
          value={methods}
          onChange={spots.chooseMethods}
        />
      </Sheet>
    </>
  );
}
