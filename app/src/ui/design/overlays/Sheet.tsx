import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Surface } from '../foundation/Surface';
import { space, surfaces } from '../tokens';
import { Dialog, type DialogProps } from './Dialog';
import { SheetBackdrop, SheetBackground, SheetHandle, unannounced } from './sheetParts';
import { usePresentation } from './usePresentation';

const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const TALL = ['100%'];
/** A drag that starts sideways belongs to a slider or a row of chips, never to the sheet. */
const SIDEWAYS: [number, number] = [-6, 6];
const UPRIGHT: [number, number] = [-14, 14];

export interface Closable {
  open: boolean;
  onClose: () => void;
}

interface SheetProps extends Closable, DialogProps {
  /** Cream over the light map. */
  surface?: 'raised' | 'cream';
  /** Full height whatever it holds, so that search results don't make it jump. */
  tall?: boolean;
}

function OpenSheet({ surface = 'raised', tall, ...dialog }: SheetProps) {
  const { modal, ...reports } = usePresentation(dialog.onClose);
  const { top } = useSafeAreaInsets();
  // The content is drawn in a portal, outside its screen, so the screen's contexts are carried over.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  return (
    <BottomSheetModal
      {...unannounced}
      ref={modal}
      {...reports}
      stackBehavior="push"
      topInset={top + space.lg}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      animationConfigs={SLIDE}
      failOffsetX={SIDEWAYS}
      activeOffsetY={UPRIGHT}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: surfaces[surface].ground }}
      handleComponent={SheetHandle}
    >
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Surface name={surface}>
            <Dialog {...dialog} />
          </Surface>
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

/** Its children are mounted afresh at each opening. It closes when its screen is left. */
export function Sheet(sheet: SheetProps) {
  return sheet.open ? <OpenSheet {...sheet} /> : null;
}

/** The state of one sheet: spread it on the sheet, and call `show` to open it. */
export function useSheet() {
  const [open, setOpen] = useState(false);
  return { open, show: () => setOpen(true), onClose: () => setOpen(false) };
}
