import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Gradient } from '../foundation/Gradient';
import { art, colors, noteColors } from '../tokens';
import { At, Bean, Cup, Ink, Saucer, Sparkle, Steam } from './shapes';

const skyline = (
  <>
    <Path d="M0 250v-26q50-16 110-4t90 16q80-26 190-22v36z" fill={art.rose} />
    <G fill={art.plum}>
      <Path d="M0 252v-20h22v-8h18a14 14 0 0 1 16-13 27 27 0 0 1 52 0 14 14 0 0 1 16 13h18v12h20v16z" />
      <Path d="M28 226v-36h-2v-4h2v-16l3-20 3 20v16h2v4h-2v36zM130 226v-36h-2v-4h2v-16l3-20 3 20v16h2v4h-2v36zM81 180h2v14h-2z" />
      <Path d="M240 252v-14h18v-10l11-7 11 7v-8h22v-44h-4v-6h3v-11l14-30 14 30v11h3v6h-4v40h16v8l12-8 12 8v6h22v22z" />
    </G>
    <Path
      d="M308 163v4M315 163v4M322 163v4M315 186v5M315 204v5M269 233v4M290 229v4M356 230v4M70 224v5M82 224v5M94 224v5"
      stroke={art.sun}
      strokeWidth={3}
      strokeLinecap="round"
    />
  </>
);

const ferry = (
  <At x={62} y={278}>
    <Path d="M-3-26h8v10h-8z" fill={colors.gold} />
    <Path d="M-18-17h36v7h8v9h-52v-9h8z" fill={art.paper} />
    <Path d="M-36-3h72L29 6h-58z" fill={art.line} />
    <Path d="M-20-7h40" stroke={art.plum} strokeWidth={3} strokeDasharray={[4, 3]} />
  </At>
);

/** Two cups on a terrace above the Bosphorus at dusk. It fades into the screen below it. */
export function WelcomeHero({ style }: { style?: StyleProp<ViewStyle> }) {
  const sky = useId();
  return (
    <View aria-hidden style={[styles.hero, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 440"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={sky} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={art.night} />
            <Stop offset={0.35} stopColor={art.plum} />
            <Stop offset={0.72} stopColor={art.clay} />
            <Stop offset={1} stopColor={art.amber} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={252} fill={`url(#${sky})`} />
        <Sparkle x={58} y={76} scale={0.7} />
        <Sparkle x={338} y={62} scale={0.5} />
        <Sparkle x={150} y={48} scale={0.4} />
        <Circle cx={200} cy={206} r={52} fill={art.sun} />
        <Path
          d="M222 112q9-8 15 2 8-9 16-3M264 134q6-6 10 1 6-6 11-2"
          fill="none"
          stroke={art.paper}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        {skyline}
        <Rect y={250} width={390} height={190} fill={art.night} />
        <Path
          d="M162 259h76M174 270h52M186 281h28M300 268h30M340 286h26M22 296h44"
          stroke={art.amber}
          strokeOpacity={0.6}
          strokeWidth={3}
          strokeLinecap="round"
        />
        {ferry}
        <Ellipse cx={195} cy={424} rx={250} ry={88} fill={art.coffee} />
        <Ink width={2.4}>
          <Steam x={128} y={296} scale={1.3} color={art.paper} />
          <Steam x={262} y={296} scale={1.3} color={art.paper} mirrored />
          <Saucer x={128} y={376} scale={1.4} />
          <Cup x={128} y={375} scale={1.45} color={noteColors.fruity} mirrored />
          <Saucer x={262} y={376} scale={1.4} />
          <Cup x={262} y={375} scale={1.45} color={noteColors.floral} />
          <Bean x={196} y={396} scale={0.62} tilt={65} />
        </Ink>
      </Svg>
      <Gradient to={colors.backdrop} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  fade: { top: '86%', bottom: -1 },
});
