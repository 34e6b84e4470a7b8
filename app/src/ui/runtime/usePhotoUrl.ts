import type { PhotoSize } from '@bahane/domain';
import { usePorts } from './store';

export function usePhotoUrl(photoId: string | null | undefined, size: PhotoSize): string | null {
  const { server } = usePorts();
  return photoId ? server.urlOf('photo', { id: photoId, size }) : null;
}
