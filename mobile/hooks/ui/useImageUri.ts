import { thumbnailUrl } from '@warraq/domain/image-url';

import { useServices } from '../../contexts/services';

/** Where to load a product's photo or the logo from. One that is still on the phone comes first. */
export function useImageUri(
  url: string | null,
  waitingPhoto: string | undefined,
  size: 'thumbnail' | 'full',
): string | null {
  const { device, settings } = useServices();
  if (waitingPhoto) return device.photos.uriOf(waitingPhoto);
  if (!url) return null;
  return settings.serverUrl + (size === 'thumbnail' ? thumbnailUrl(url) : url);
}
