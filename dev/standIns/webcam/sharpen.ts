export interface Sharpening {
  scale: number;
  /** The blur that is undone, in the frame's own pixels. */
  radius: number;
  amount: number;
}

function draw(frame: ImageBitmap, scale: number, blur: number): ImageData {
  const [width, height] = [frame.width * scale, frame.height * scale];
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!canvas) throw new Error('This browser cannot draw off screen');
  canvas.filter = `blur(${blur * scale}px)`;
  canvas.drawImage(frame, 0, 0, width, height);
  return canvas.getImageData(0, 0, width, height);
}

/** An unsharp mask: it adds to a frame its difference from a blurred copy. */
export function sharpen(frame: ImageBitmap, { scale, radius, amount }: Sharpening): ImageData {
  const { data, width, height } = draw(frame, scale, 0);
  const blurred = draw(frame, scale, radius).data;
  const sharpened = data.map((value, at) => value + amount * (value - (blurred[at] ?? value)));
  return new ImageData(sharpened, width, height);
}
