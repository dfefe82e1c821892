import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { ImageRef } from 'expo-image-manipulator';

export function readBase64({ uri }: DocumentPickerAsset): Promise<string> {
  return new File(uri).base64();
}

/** JPEG turns what is transparent black. A phone cannot paint behind it, so a PNG stays a PNG. */
export const onWhite: ((image: ImageRef) => Promise<ImageRef>) | undefined = undefined;
