import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_ZOOM = 4;

/** Follows two fingers, and settles back when they lift. */
export function ZoomablePhoto({ source, label }: { source: string; label: string }) {
  const scale = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_ZOOM)))
    .onFinalize(() => scale.set(withTiming(1)));
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onUpdate((event) => shift.set({ x: event.translationX, y: event.translationY }))
    .onFinalize(() => shift.set(withTiming({ x: 0, y: 0 })));
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: shift.get().x },
      { translateY: shift.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomed]}>
          <Image
            source={source}
            contentFit="contain"
            cachePolicy="memory"
            accessibilityLabel={label}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
