import { searchOrigins, type OriginSummary } from '@bahane/domain';
import { compact } from 'es-toolkit/array/compact';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { Chip, Row, space, Stack, TextField } from '../../design';
import { useOriginText } from '../useOriginText';
import type { CoffeeFieldProps } from './useCoffeeForm';

const MAX_OFFERED = 6;

export function OriginsField({ control }: CoffeeFieldProps) {
  const { t } = useTranslation('catalogue');
  const text = useOriginText();
  const [typed, setTyped] = useState('');
  const {
    field: { value: ids, onChange },
    fieldState,
  } = useController({ control, name: 'originIds' });
  const all = catalogueApi.useOriginsQuery().data ?? [];
  const matches = searchOrigins(all, typed);
  const chosen = all.filter(({ id }) => ids.includes(id));
  const offered = matches.filter(({ id }) => !ids.includes(id)).slice(0, MAX_OFFERED);

  function toggle({ id }: OriginSummary) {
    onChange(xor(ids, [id]));
    setTyped('');
  }

  const advice = matches.length > 0 ? 'form.originPick' : 'form.originUnknown';
  return (
    <Stack gap="xxs">
      <TextField
        label={t('form.origins')}
        placeholder={t('form.originsExample')}
        hint={typed.trim() && all.length > 0 ? t(advice) : undefined}
        error={fieldState.error?.message}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => offered[0] && toggle(offered[0])}
        autoCorrect={false}
      />
      <Row wrap style={{ columnGap: space.xs }}>
        {[...chosen, ...offered].map((origin) => (
          <Chip
            key={origin.id}
            icon="plus"
            label={compact([text.name(origin), text.parent(origin)]).join(', ')}
            selected={ids.includes(origin.id)}
            onPress={() => toggle(origin)}
          />
        ))}
      </Row>
    </Stack>
  );
}
