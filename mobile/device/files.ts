import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from '@/api/client';

export function fileForUpload({ uri, name, mimeType }: PickedFile): Promise<Blob> {
  // React Native's FormData takes a file by its address.
  return Promise.resolve({ uri, name, type: mimeType } as unknown as Blob);
}

/** Opens the share sheet, from which the file can be saved or sent. */
export async function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
