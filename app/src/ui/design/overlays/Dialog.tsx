import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from '../foundation/Stack';
import { useSurface } from '../foundation/Surface';
import { Text } from '../foundation/Text';
import { useBottomEdge } from '../layout/clearance';
import { size, space } from '../tokens';

export interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** The action of a sheet that may be taller than the phone. It stays in view. */
  footer?: ReactNode;
}

export function Dialog({ title, onClose, children, footer }: DialogProps) {
  const { t } = useTranslation('design');
  const { ground } = useSurface();
  const paddingBottom = useBottomEdge();
  // The sheet takes its height from the scrolling content, which therefore makes the footer's room.
  const [footerHeight, setFooterHeight] = useState<number>(size.control);

  return (
    <Stack flex role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <Stack gap="md" style={[styles.content, { paddingBottom }]}>
          <Row gap="sm">
            <Text variant="heading" role="heading" aria-level={2} flex style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
          </Row>
          {children}
          {footer ? <View style={{ height: footerHeight }} /> : null}
        </Stack>
      </BottomSheetScrollView>
      {footer ? (
        <View style={[styles.content, styles.footer, { paddingBottom, backgroundColor: ground }]}>
          <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </View>
        </View>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  // A title of several lines keeps clear of the handle.
  title: { paddingVertical: space.xs },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingTop: space.sm },
});
