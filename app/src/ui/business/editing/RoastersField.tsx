import { MAX_ROASTERS_PER_VENUE } from '@bahane/domain';
import { without } from 'es-toolkit/array/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { useBrandSearch } from '../../catalogue';
import { Chip, Field, Row, SearchField } from '../../design';
import { RemovableRows } from './RemovableRows';

interface RoastersFieldProps {
  value: string[];
  onChange: (brandIds: string[]) => void;
}

export function RoastersField({ value, onChange }: RoastersFieldProps) {
  const { t } = useTranslation('business');
  const [text, setText] = useState('');
  const { data: named = [] } = catalogueApi.useBrandsByIdQuery(value);
  const offered = useBrandSearch(text).filter(({ id }) => !value.includes(id));

  function add(brandId: string) {
    onChange([...value, brandId]);
    setText('');
  }

  return (
    <Field
      label={t('venue.roasters')}
      hint={t('venue.roastersHint')}
      aside={`${value.length}/${MAX_ROASTERS_PER_VENUE}`}
    >
      <RemovableRows
        icon="bean"
        rows={named.filter(({ id }) => value.includes(id))}
        onRemove={(id) => onChange(without(value, id))}
      />
      {value.length < MAX_ROASTERS_PER_VENUE && (
        <SearchField label={t('venue.findRoaster')} value={text} onChangeText={setText} />
      )}
      {offered.length > 0 && (
        <Row wrap gap="xs">
          {offered.map(({ id, name }) => (
            <Chip key={id} icon="plus" label={name} onPress={() => add(id)} />
          ))}
        </Row>
      )}
    </Field>
  );
}
