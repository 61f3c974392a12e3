import { getCameraPermissionsAsync, PermissionStatus } from 'expo-image-picker';

export async function isCameraDenied(): Promise<boolean> {
  return (await getCameraPermissionsAsync()).status === PermissionStatus.DENIED;
}
