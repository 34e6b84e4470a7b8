import type { Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: boolean;
  ref?: Ref<View>;
}

export function Stack({ gap, padding, align, justify, flex, style, ...view }: StackProps) {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...view} style={[layout, flex && { flex: 1 }, style]} />;
}

export function Row({ align = 'center', wrap, style, ...stack }: StackProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack {...stack} align={align} style={[layout, style]} />;
}
