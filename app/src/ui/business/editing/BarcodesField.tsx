import { COFFEE_LIMITS, printGtin } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Field, IconButton, Input, Row, Stack } from '../../design';
import { RemovableRows } from './RemovableRows';
import type { Barcodes } from './useBarcodes';

export function BarcodesField({ gtins, typed, error, type, add, remove }: Barcodes) {
  const { t } = useTranslation('business');
  return (
    <Field label={t('coffees.barcodes')} hint={t('coffees.barcodesHint')} error={error}>
      <RemovableRows
        icon="scan"
        rows={gtins.map((id) => ({ id, name: printGtin(id) }))}
        onRemove={remove}
      />
      {gtins.length < COFFEE_LIMITS.barcodes && (
        <Row gap="xs">
          <Stack flex>
            <Input
              aria-label={t('coffees.newBarcode')}
              placeholder={t('coffees.newBarcode')}
              inputMode="numeric"
              autoComplete="off"
              value={typed}
              onChangeText={type}
              onSubmitEditing={add}
            />
          </Stack>
          <IconButton icon="plus" label={t('coffees.addBarcode')} onPress={add} />
        </Row>
      )}
    </Field>
  );
}
