import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from '@/api/client';

/** Null where the user closes the picker. */
export async function pickFile(
  mediaTypes: string[],
): Promise<(PickedFile & { size: number }) | null> {
  const { assets } = await getDocumentAsync({ type: mediaTypes });
  if (!assets?.[0]) return null;
  const { uri, name, mimeType = 'application/octet-stream', size = 0 } = assets[0];
  return { uri, name, mimeType, size };
}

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
