import { useTranslation } from 'react-i18next';
import type { MyEventsPeriod } from '../../core/events';
import { Segmented } from '../design';

const PERIODS: MyEventsPeriod[] = ['upcoming', 'past'];

interface PeriodChoiceProps {
  value: MyEventsPeriod;
  onChange: (period: MyEventsPeriod) => void;
}

export function PeriodChoice(choice: PeriodChoiceProps) {
  const { t } = useTranslation('events');
  const options = PERIODS.map((value) => ({ value, label: t(`mine.${value}`) }));
  return <Segmented {...choice} options={options} />;
}
