import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/api/client';

const DOWNLOAD_START_MS = 60_000;

let lastPickedUri = '';

export async function pickFile(
  mediaTypes: string[],
): Promise<(PickedFile & { size: number }) | null> {
  const { assets } = await getDocumentAsync({ type: mediaTypes, base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  // A copy, as on a phone: a browser refuses to read a picked file once it has been saved again.
  URL.revokeObjectURL(lastPickedUri);
  lastPickedUri = URL.createObjectURL(await new Response(file.stream()).blob());
  return { uri: lastPickedUri, name: file.name, mimeType: file.type, size: file.size };
}

export async function fileForUpload({ uri }: PickedFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return Promise.resolve();
}
