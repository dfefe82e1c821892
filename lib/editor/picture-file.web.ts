import type { DocumentPickerAsset } from 'expo-document-picker';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

/** The browser's picker gives a whole data URI, and the browser can tell whether it draws. */
export async function readDrawing({ base64: src = '' }: DocumentPickerAsset): Promise<string> {
  await Object.assign(new Image(), { src }).decode();
  return src.slice(src.indexOf(',') + 1);
}

export function onWhite(image: ImageRef): Promise<ImageRef> {
  const { width, height } = image;
  return ImageManipulator.manipulate(image)
    .extent({ width, height, backgroundColor: 'white' })
    .renderAsync();
}
