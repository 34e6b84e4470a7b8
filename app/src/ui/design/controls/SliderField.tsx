import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useSurface } from '../foundation/Surface';
import { colors, size } from '../tokens';
import { Field } from './Field';

interface SliderFieldProps {
  label: string;
  /** The value in words: "10 km". */
  valueText: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function SliderField({
  label,
  valueText,
  hint,
  value,
  min,
  max,
  step = 1,
  onChange,
}: SliderFieldProps) {
  const { outline, tones } = useSurface();
  return (
    <Field label={label} aside={valueText} hint={hint}>
      <Slider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={outline}
        thumbTintColor={tones.primary}
        style={styles.slider}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ slider: { height: size.target } });
