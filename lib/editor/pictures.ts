import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { figureSchema } from '@/core/schemas/figure';

import { onWhite, readDrawing } from './picture-file';

const SVG = 'image/svg+xml';
const JPEG = 'image/jpeg';

/** Longest sides to try, in pixels. A figure is 330 wide on a phone, and can be enlarged. */
const SHARP_SIDES = [1200, 960, 760];
const SIDES = [...SHARP_SIDES, 600, 480, 360, 240, 140];
const JPEG_QUALITY = 0.7;

export type Picture = DocumentPickerAsset;

export async function pickPicture(): Promise<Picture | undefined> {
  const { assets } = await getDocumentAsync({ type: [SVG, 'image/png', JPEG], base64: true });
  return assets?.[0];
}

function ifItFits(type: string, base64 = ''): string | undefined {
  return figureSchema.shape.dataUri.safeParse(`data:${type};base64,${base64}`).data;
}

function scaledTo(side: number, image: ImageRef): Promise<ImageRef> | ImageRef {
  const scale = side / Math.max(image.width, image.height);
  if (scale >= 1) return image;
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  return ImageManipulator.manipulate(image).resize({ width, height }).renderAsync();
}

async function largestThatFits(image: ImageRef, format: SaveFormat, sides: number[]) {
  for (const side of sides) {
    const scaled = await scaledTo(side, image);
    const { base64 } = await scaled.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
    const dataUri = ifItFits(`image/${format}`, base64);
    if (dataUri) return dataUri;
  }
  return undefined;
}

/**
 * The picture as a figure's data URI, or undefined if it cannot be made to fit. Rejects if it is no
 * picture. Even a small photograph is drawn again, which leaves behind where it was taken.
 */
export async function fitPicture(picture: Picture): Promise<string | undefined> {
  if (picture.mimeType === SVG) return ifItFits(SVG, await readDrawing(picture));
  const original = await ImageManipulator.manipulate(picture.uri).renderAsync();
  const image = await scaledTo(Math.max(...SIDES), original);
  if (picture.mimeType === JPEG) return largestThatFits(image, SaveFormat.JPEG, SIDES);
  if (!onWhite) return largestThatFits(image, SaveFormat.PNG, SIDES);
  return (
    (await largestThatFits(image, SaveFormat.PNG, SHARP_SIDES)) ??
    largestThatFits(await onWhite(image), SaveFormat.JPEG, SIDES)
  );
}
