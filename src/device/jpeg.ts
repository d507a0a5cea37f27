import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

// Each function writes a new JPEG into the cache, upright and without tags. The caller deletes it.

const JPEG_QUALITY = 0.8;

export function shrunkenJpeg(uri: string, maxSide: number): Promise<File> {
  return saveJpeg(uri, async (context) => {
    // The picker's own size can be zero, or be from before the picture was set upright.
    const upright = await context.renderAsync();
    const { width, height } = upright;
    upright.release();

    // resize() would enlarge a small picture, and stretch one if given both sides.
    if (Math.max(width, height) > maxSide)
      context.resize(width >= height ? { width: maxSide } : { height: maxSide });
  });
}

export function rotatedJpeg(uri: string, degrees: number): Promise<File> {
  return saveJpeg(uri, async (context) => {
    context.rotate(degrees);
  });
}

async function saveJpeg(
  uri: string,
  edit: (context: ImageManipulatorContext) => Promise<void>,
): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  try {
    await edit(context);
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return new File(saved.uri);
  } finally {
    context.release();
  }
}
