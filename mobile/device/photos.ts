import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PickedFile } from '@/api/client';
import { askForCamera } from './camera-permission';

export type PhotoSource = 'camera' | 'library';

const SERVER_READS = ['image/jpeg', 'image/png', 'image/webp'];
const LONGEST_SIDE = 4200;
const JPEG_QUALITY = 0.85;

/** An iPhone hands over HEIC, and some cameras far more pixels than a barcode needs. */
async function forUpload({
  uri,
  mimeType = '',
  width,
  height,
}: ImagePickerAsset): Promise<PickedFile> {
  const shrink = LONGEST_SIDE / Math.max(width, height);
  if (SERVER_READS.includes(mimeType) && shrink >= 1) return { uri, name: 'photo', mimeType };
  const steps = ImageManipulator.manipulate(uri);
  const image = await (
    shrink < 1 ? steps.resize({ width: Math.round(width * shrink) }) : steps
  ).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: saved.uri, name: 'photo', mimeType: 'image/jpeg' };
}

/** Null if the user cancels, or doesn't allow the camera. */
export async function pickPhoto(source: PhotoSource): Promise<PickedFile | null> {
  if (source === 'camera' && !(await askForCamera())) return null;
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: 'images', quality: JPEG_QUALITY });
  return assets?.[0] ? forUpload(assets[0]) : null;
}
