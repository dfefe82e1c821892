import type { DocumentPickerAsset } from 'expo-document-picker';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

/** The browser's picker gives a whole data URI. */
export async function readBase64({ base64 = '' }: DocumentPickerAsset): Promise<string> {
  return base64.slice(base64.indexOf(',') + 1);
}

export function onWhite(image: ImageRef): Promise<ImageRef> {
  const { width, height } = image;
  return ImageManipulator.manipulate(image)
    .extent({ width, height, backgroundColor: 'white' })
    .renderAsync();
}
