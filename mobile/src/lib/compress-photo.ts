import { isRunningInExpoGo } from 'expo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image, type ImageSize } from 'react-native';
import { isBrowser } from './browser';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;
/** A phone's picker names each file by its real format. */
const ALPHA_CAPABLE_FILE = /\.(png|webp|gif|avif|tiff)$/i;

function getFileName(uri: string): string {
  return uri.replace(/.*\//, '');
}

/** Rejects a file that is no image. A phone may report one as having no size. */
async function readImageSize(uri: string): Promise<ImageSize> {
  const size = await new Promise<ImageSize>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );
  if (size.width > 0 && size.height > 0) return size;
  throw new Error(`uri is not a decodable image: ${uri}`);
}

async function compressWithManipulator(
  uri: string,
  { width, height }: ImageSize,
  format: SaveFormat,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (isBrowser) context.extent({ width, height, backgroundColor: 'white' });
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return result.uri;
}

/**
 * A scaled-down copy of any photo that the device can decode, HEIC included.
 * JPEG turns transparent pixels black. A browser paints them white first. A phone's libraries
 * cannot, so it sends a PNG, which the server flattens.
 */
export async function compressPhoto(uri: string): Promise<string> {
  // For a file that it cannot decode, the compressor raises a native exception that ends the app.
  const size = await readImageSize(uri);
  if (ALPHA_CAPABLE_FILE.test(uri)) return compressWithManipulator(uri, size, SaveFormat.PNG);
  if (!isBrowser && !isRunningInExpoGo()) {
    // The import throws where the native module is missing.
    const compressor = await import('react-native-compressor');
    const compressedUri = await compressor.Image.compress(uri, {
      // The manual method would enlarge a small photo.
      compressionMethod: 'auto',
      maxWidth: MAX_EDGE_PIXELS,
      maxHeight: MAX_EDGE_PIXELS,
      quality: JPEG_QUALITY,
      output: 'jpg',
    });
    // The compressor returns the source file, in its own format, when the JPEG is no smaller.
    if (getFileName(compressedUri) !== getFileName(uri)) return compressedUri;
  }
  return compressWithManipulator(uri, size, SaveFormat.JPEG);
}
