import type { Camera } from '@bahane/app/src/core/catalogue';
import { expoCamera } from '@bahane/app/src/platform/camera/expoCamera';
import {
  BarcodeDetector,
  prepareZXingModule,
  type DetectedBarcode,
} from 'barcode-detector/ponyfill';
import { intersectionBy } from 'es-toolkit';
import { askPermission, readSwitches } from '../switches';
import { sharpen, type Sharpening } from './sharpen';

const SHARPENINGS: Sharpening[] = [
  { scale: 1, radius: 2, amount: 2 },
  { scale: 2, radius: 1, amount: 4 },
];

/**
 * A webcam cannot focus on a bag held close, so a frame with no code is tried again sharpened.
 * Sharpening can invent a bar: a code counts only when every sharpened copy reads the same.
 */
class WebcamDetector extends BarcodeDetector {
  override async detect(frame: ImageBitmap): Promise<DetectedBarcode[]> {
    const plain = await super.detect(frame);
    if (plain.length > 0) return plain;

    let agreed: DetectedBarcode[] | undefined;
    for (const sharpening of SHARPENINGS) {
      const codes = await super.detect(sharpen(frame, sharpening));
      agreed = intersectionBy(agreed ?? codes, codes, ({ rawValue }) => rawValue);
      if (agreed.length === 0) break;
    }
    return agreed ?? [];
  }
}

/** The real camera adapter, with a decoder in place of the phone's and the console's permission. */
export function webcam(): Camera {
  // By default the decoder would come from a CDN.
  prepareZXingModule({ overrides: { locateFile: (file: string) => `/${file}` } });
  Object.assign(globalThis, { BarcodeDetector: WebcamDetector });
  return {
    ...expoCamera,
    permission: () => Promise.resolve(readSwitches().permissions.camera),
    ask: () => Promise.resolve(askPermission('camera')),
  };
}
