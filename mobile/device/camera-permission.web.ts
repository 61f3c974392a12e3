/** A browser's file picker asks by itself. */
export function askForCamera(): Promise<boolean> {
  return Promise.resolve(true);
}

// The image picker always answers "granted" in a browser, so the browser itself is asked.
export async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}
