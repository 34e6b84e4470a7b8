import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { toBuffer } from 'bwip-js/node';
import sharp from 'sharp';
import { localPath } from '../../dev/stack/paths';
import { launchOptions } from '../support/chromium';

const VIDEO = localPath('camera.y4m');
const FRAME = { width: 480, height: 880 };
const NO_COLOUR = Buffer.alloc((FRAME.width * FRAME.height) / 2, 128);

export const withVideoCamera = launchOptions(
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO}`,
);

const emptyView = () => sharp({ create: { ...FRAME, channels: 3, background: 'grey' } });

/** A camera's view of an EAN-13 label, a little askew, as a PNG. */
export async function pictureOfLabel(text: string) {
  const label = await toBuffer({
    bcid: 'ean13',
    text,
    scale: 2,
    includetext: true,
    padding: 8,
    backgroundcolor: 'FFFFFF',
  });
  const askew = await sharp(label).rotate(4, { background: 'grey' }).toBuffer();
  return emptyView()
    .composite([{ input: askew, left: 115, top: 230 }])
    .png()
    .toBuffer();
}

/** Chromium plays the film from the next time that its camera starts. */
export async function film(label?: string) {
  const view = label ? sharp(await pictureOfLabel(label)) : emptyView();
  const brightness = await view.extractChannel('green').raw().toBuffer();
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await mkdir(dirname(VIDEO), { recursive: true });
  await writeFile(VIDEO, Buffer.concat([Buffer.from(header), brightness, NO_COLOUR]));
}
