import { PHOTO_EDGES } from '@bahane/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../../core/account';

const JPEG_QUALITY = 0.8;

/** The system's own picker, which needs no permission. */
export const expoPhotoPicker: PhotoPicker = {
  async pick() {
    const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!picked) return null;

    const editor = ImageManipulator.manipulate(picked.uri);
    const longerEdge = picked.width >= picked.height ? 'width' : 'height';
    // The system gives 0 for a size that it does not know.
    const isLarge = picked[longerEdge] === 0 || picked[longerEdge] > PHOTO_EDGES.full;
    if (isLarge) editor.resize({ [longerEdge]: PHOTO_EDGES.full });
    const image = await editor.renderAsync();
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return saved.base64 ?? null;
  },
};
