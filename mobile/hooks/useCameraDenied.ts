import { useQuery } from '@tanstack/react-query';
import { isCameraDenied } from '@/device/camera-permission';

export const CAMERA_PERMISSION_KEY = ['cameraDenied'];

/** Asked again whenever the app comes back from the device's settings. */
export function useCameraDenied(): boolean {
  const { data } = useQuery({
    queryKey: CAMERA_PERMISSION_KEY,
    queryFn: isCameraDenied,
    networkMode: 'always',
    meta: { fleeting: true },
  });
  return data === true;
}
