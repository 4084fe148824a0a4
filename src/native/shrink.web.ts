/** Three device pixels for each point of a thumbnail. */
const SIDE = 180;

let queue: Promise<unknown> = Promise.resolve();

async function centreSquare(photo: Blob): Promise<Blob> {
  const image = await createImageBitmap(photo);
  const { width, height } = image;
  const side = Math.min(width, height);
  const canvas = new OffscreenCanvas(SIDE, SIDE);
  // Drawn without the graphics card, which would keep its own copy of the whole photo.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context) context.imageSmoothingQuality = 'high';
  context?.drawImage(image, (width - side) / 2, (height - side) / 2, side, side, 0, 0, SIDE, SIDE);
  image.close();
  return canvas.convertToBlob();
}

/** A browser decodes a photo at full size, however small it is shown, so they take turns and are released. */
export function shrink(photo: Blob): Promise<Blob> {
  const turn = (): Promise<Blob> => centreSquare(photo);
  const small = queue.then(turn, turn);
  queue = small;
  return small;
}
