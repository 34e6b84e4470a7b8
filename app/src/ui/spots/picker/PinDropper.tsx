import type { Position } from '@bahane/domain';
import { noop } from 'es-toolkit/function/noop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { MapCamera } from '../../../core/places';
import { IconButton, radius, space } from '../../design';
import { PinMap, type MapPin } from '../../places';

const NO_PINS: MapPin[] = [];

interface PinDropperProps {
  position: Position | undefined;
  onChange: (position: Position) => void;
  focus?: MapCamera;
  height: number;
}

/** A map on which a tap puts the pin. A button does the same for those who cannot aim a tap. */
export function PinDropper({ position, onChange, focus, height }: PinDropperProps) {
  const { t } = useTranslation('spots');
  const [centre, setCentre] = useState<Position>();
  const [mapDrag] = useState(() =>
    Gesture.Native().disallowInterruption(true).shouldActivateOnStart(true),
  );
  return (
    // Dragging the map must not drag the sheet or the form around it.
    <GestureDetector gesture={mapDrag}>
      <View style={[styles.frame, { height }]}>
        <PinMap
          pins={NO_PINS}
          selected={position && { id: 'pin', position, label: t('picker.pinLabel') }}
          onSelect={noop}
          onPress={onChange}
          onRegionChange={(region) => setCentre(region.centre)}
          focus={focus}
        />
        <View style={styles.button}>
          <IconButton
            icon="map-pin"
            variant="overlay"
            label={t('picker.pinCentre')}
            disabled={!centre}
            onPress={() => centre && onChange(centre)}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.lg, overflow: 'hidden' },
  button: { position: 'absolute', top: space.sm, right: space.md },
});
