import { SYMBOLOGIES } from '@bahane/domain';
import { Camera as Permissions, CameraView } from 'expo-camera';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, PreviewProps } from '../../core/catalogue';

const RETAIL_CODES = { barcodeTypes: [...SYMBOLOGIES] };

function Preview({ torch, onReady, onCode, onFailure }: PreviewProps) {
  // In a browser the scanner keeps calling the first callback that it was given.
  const latestOnCode = useRef(onCode);
  useLayoutEffect(() => {
    latestOnCode.current = onCode;
  });

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={RETAIL_CODES}
      onBarcodeScanned={({ data, type }) =>
        latestOnCode.current(
          data,
          SYMBOLOGIES.find((known) => known === type),
        )
      }
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}

export const expoCamera: Camera = {
  async permission() {
    const { granted, canAskAgain } = await Permissions.getCameraPermissionsAsync();
    if (granted) return 'granted';
    // Android also says "denied" once an "Only this time" has run out.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  ask: async () => (await Permissions.requestCameraPermissionsAsync()).status,
  Preview,
};
