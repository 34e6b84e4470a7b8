import type { BrandSummary } from '@bahane/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, FormTextField, Row, Stack } from '../../design';
import { useBrandSearch } from '../useBrandSearch';
import type { CoffeeFieldProps } from './useCoffeeForm';

/** Completes known roasters, so that one roaster does not end up under two names. */
export function RoasterField({
  control,
  likely,
}: CoffeeFieldProps & { likely?: BrandSummary | null }) {
  const { t } = useTranslation('catalogue');
  const { value, onChange } = useController({ control, name: 'brandName' }).field;
  const matches = useBrandSearch(value);
  const offered = value === '' && likely ? [likely] : matches.filter(({ name }) => name !== value);
  return (
    <Stack gap="xxs">
      <FormTextField
        control={control}
        name="brandName"
        label={t('form.roaster')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row wrap gap="xs">
        {offered.map(({ id, name }) => (
          <Chip key={id} icon="bean" label={name} onPress={() => onChange(name)} />
        ))}
      </Row>
    </Stack>
  );
}
