import { ImageManipulator, SaveFormat, type ImageResult, type SaveOptions } from 'expo-image-manipulator';
import type { TakenPhoto } from '../src/services/photo-folder';

/** The server keeps no more than this. */
const LONGEST_SIDE = 1600;

/** A JPEG that is quick to send on a weak signal, whatever the camera made: the server can't read HEIC. */
export async function shrinkPhoto({ uri, width, height }: TakenPhoto, options?: SaveOptions): Promise<ImageResult> {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  return (await editor.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.8, ...options });
}
