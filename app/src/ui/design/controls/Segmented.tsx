import { StyleSheet } from 'react-native';
import { CountBadge } from '../content/Badge';
import { useHaptics } from '../foundation/environment';
import { Row } from '../foundation/Stack';
import { useSurface } from '../foundation/Surface';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { radius, size, space } from '../tokens';

interface SegmentedProps<Value> {
  options: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  /** Makes it the choice of a form's field by this name. */
  label?: string;
  onChange: (value: NoInfer<Value>) => unknown;
}

/** Switches between the views of one screen. */
export function Segmented<Value extends string | number>({
  options,
  value,
  label,
  onChange,
}: SegmentedProps<Value>) {
  const { control, tones } = useSurface();
  const haptics = useHaptics();
  return (
    <Row
      role={label ? 'radiogroup' : 'tablist'}
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: control }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            {...(label
              ? { role: 'radio', 'aria-checked': selected }
              : { role: 'tab', 'aria-selected': selected })}
            onPress={() => {
              haptics.play('select');
              onChange(option.value);
            }}
            style={[styles.segment, selected && { backgroundColor: tones.primary }]}
          >
            <Text
              variant="label"
              tone={selected ? 'inverse' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </Text>
            <CountBadge count={option.badge ?? 0} />
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
