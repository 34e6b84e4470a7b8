import type { Position } from '@bahane/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapRegion } from '../../../core/places';
import { mapColors, space } from '../../design';
import { usePorts } from '../../runtime';
import { LocateButton } from './LocateButton';
import { PreviewSheet } from './PreviewSheet';
import { usePinMap, type PinMapOptions } from './usePinMap';

interface PinMapProps extends PinMapOptions {
  /** What the cream sheet says of the selected pin. */
  preview?: ReactNode;
  /** Room at the foot for a tab bar: `useBottomClearance()`. */
  bottomInset?: number;
  /** A press on the bare map. Without it, that clears the selection. */
  onPress?: (position: Position) => void;
  onRegionChange?: (region: MapRegion) => void;
}

/** A map of clustered pins and the member's own position. It fills its parent. */
export function PinMap({
  preview,
  bottomInset = 0,
  onPress,
  onRegionChange,
  ...options
}: PinMapProps) {
  const { MapView } = usePorts();
  const { camera, markers, setRegion, showStreet } = usePinMap(options);
  const [previewHeight, setPreviewHeight] = useState(0);
  const previewed = preview ? options.selected : null;
  const covered = previewed ? previewHeight : bottomInset;
  const deselect = () => options.onSelect(null);

  return (
    <View style={styles.map}>
      <MapView
        camera={camera}
        markers={markers}
        bottomInset={covered}
        onPress={onPress ?? deselect}
        onRegionChange={(region) => {
          setRegion(region);
          onRegionChange?.(region);
        }}
      />
      <View style={[styles.locate, { bottom: covered + space.sm }]}>
        <LocateButton onFound={showStreet} />
      </View>
      {previewed && (
        <PreviewSheet
          label={previewed.label}
          bottomInset={bottomInset}
          onHeight={setPreviewHeight}
          onClose={deselect}
        >
          {preview}
        </PreviewSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  locate: { position: 'absolute', right: space.md },
});
