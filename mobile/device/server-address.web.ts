/** The page's own host, on another port where the API runs apart from the page. */
export function serverAddress(): string {
  const port = process.env.EXPO_PUBLIC_SERVER_PORT;
  return port ? `${location.protocol}//${location.hostname}:${port}` : location.origin;
}

export const CAN_CHOOSE_SERVER: boolean = false;
