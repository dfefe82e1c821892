import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { ImageRef } from 'expo-image-manipulator';

import { declaresSvg } from '@/core/editor/drawing';

/** An SVG file in base64. Rejects if it would not draw. */
export async function readDrawing({ uri }: DocumentPickerAsset): Promise<string> {
  const base64 = await new File(uri).base64();
  if (!declaresSvg(atob(base64))) throw new Error('Not an SVG drawing');
  return base64;
}

/** JPEG turns what is transparent black. A phone cannot paint behind it, so a PNG stays a PNG. */
export const onWhite: ((image: ImageRef) => Promise<ImageRef>) | undefined = undefined;
