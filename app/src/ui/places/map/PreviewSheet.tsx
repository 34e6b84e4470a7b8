import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, size, space, Stack, Surface, surfaces, Tappable, useTopEdge } from '../../design';

/** A longer preview scrolls, so that the controls above the map stay clear. */
const ROOM_ABOVE = 196;

interface PreviewSheetProps {
  label: string;
  children: ReactNode;
  bottomInset: number;
  onHeight: (height: number) => void;
  onClose: () => void;
}

/** The cream sheet over a map. It is not modal: the map and the tab bar stay in reach. */
export function PreviewSheet({
  label,
  children,
  bottomInset,
  onHeight,
  onClose,
}: PreviewSheetProps) {
  const { t } = useTranslation('design');
  const maxHeight = useWindowDimensions().height - useTopEdge() - ROOM_ABOVE;
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      onClose={onClose}
      handleComponent={null}
      backgroundComponent={null}
    >
      <BottomSheetScrollView style={styles.sheet}>
        <Surface name="cream">
          <View
            role="region"
            aria-label={label}
            onLayout={(event) => onHeight(Math.min(event.nativeEvent.layout.height, maxHeight))}
          >
            <Tappable aria-label={t('close')} onPress={onClose} style={styles.grip}>
              <View style={styles.handle} />
            </Tappable>
            <Stack gap="sm" style={[styles.content, { paddingBottom: bottomInset + space.xxs }]}>
              {children}
            </Stack>
          </View>
        </Surface>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: surfaces.cream.ground,
  },
  grip: { height: size.target, alignItems: 'center', paddingTop: space.xs },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: surfaces.cream.outline,
  },
  content: { marginTop: -space.lg, paddingHorizontal: space.md },
});
