import { MINIMUM_AGE, turnsAdultThisYear } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { SingleChoice, TextField } from '../../design';
import { useNow } from '../../runtime';
import { useAnswer } from '../fields/profileForm';

export function BirthYearField() {
  const { t } = useTranslation('account');
  const { value, onChange, error } = useAnswer('birth');
  const mustAsk = turnsAdultThisYear(Number(value.year), useNow());
  return (
    <>
      <TextField
        label={t('about.birthYear')}
        hint={t('about.birthYearHint')}
        inputMode="numeric"
        value={value.year}
        onChangeText={(year) => onChange({ year, hadBirthday: null })}
        error={mustAsk ? undefined : error}
      />
      {mustAsk && (
        <SingleChoice
          label={t('about.hadBirthday', { age: MINIMUM_AGE })}
          options={[
            { value: true, label: t('about.yes') },
            { value: false, label: t('about.notYet') },
          ]}
          value={value.hadBirthday}
          onChange={(hadBirthday) => onChange({ ...value, hadBirthday })}
          error={error}
        />
      )}
    </>
  );
}
