import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

let wasRefused = false;

export async function askForCamera(): Promise<boolean> {
  wasRefused = !(await requestCameraPermissionsAsync()).granted;
  return !wasRefused;
}

// Android also says "denied" once "Only this time" has run out, and then it will ask again.
export async function isCameraDenied(): Promise<boolean> {
  const { granted, canAskAgain } = await getCameraPermissionsAsync();
  return !granted && (wasRefused || !canAskAgain);
}
