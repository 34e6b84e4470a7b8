import Svg, { G, Path } from 'react-native-svg';
import { Row } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { colors } from '../tokens';

/** The mark, a cup that is also a speech bubble, beside the name. */
export function Logo({ size = 40 }: { size?: number }) {
  return (
    <Row accessible role="img" aria-label="Bahane" gap="xxs">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill="none" strokeWidth={7} strokeLinecap="round">
          <Path
            d="M35 9c-7 7 6 10 0 18M54 9c-7 7 6 10 0 18"
            stroke={colors.cream}
            strokeWidth={6}
          />
          <Path d="M74 47h4a11 11 0 0 1 0 22h-8" stroke={colors.accent} />
          <Path
            d="M19 37h52a5 5 0 0 1 5 5v16a27 27 0 0 1-27 27H35l-19 9q-3 1-2-2l5-17a27 27 0 0 1-5-17V42a5 5 0 0 1 5-5z"
            fill={colors.accent}
          />
          <Path d="M31 60h.1M45 60h.1M59 60h.1" stroke={colors.backdrop} strokeWidth={8} />
        </G>
      </Svg>
      <Text
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: size * 0.75, lineHeight: size }}
      >
        Bahane
      </Text>
    </Row>
  );
}
