import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useSurface } from '../foundation/Surface';
import { MOST_GROWTH } from '../foundation/Text';
import { colors, radius, size, space, typography } from '../tokens';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
}

/** A bare text box. Inside a sheet it lifts the sheet above the keyboard. */
export function Input({ invalid, style, onFocus, onBlur, ...input }: InputProps) {
  const { control, hairline, tones } = useSurface();
  const [focused, setFocused] = useState(false);
  const Box = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const edge = focused ? tones.secondary : hairline;

  return (
    <Box
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MOST_GROWTH.reading}
      placeholderTextColor={tones.secondary}
      selectionColor={colors.accent}
      {...input}
      aria-invalid={invalid}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        {
          backgroundColor: control,
          color: tones.primary,
          borderColor: invalid ? tones.danger : edge,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: typography.reading.fontSize,
  },
});
