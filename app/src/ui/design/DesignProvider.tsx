import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HapticsContext, OfflineContext, type Haptics } from './foundation/environment';
import { ToastHost } from './overlays/toast';
import { colors } from './tokens';

interface DesignProviderProps {
  haptics: Haptics;
  offline: boolean;
  children: ReactNode;
}

export function DesignProvider({ haptics, offline, children }: DesignProviderProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <HapticsContext value={haptics}>
          <OfflineContext value={offline}>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            <ToastHost />
          </OfflineContext>
        </HapticsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
});
