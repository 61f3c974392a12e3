import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { createAxiosClient } from '@/api/axios-client';
import { ApiContext } from '@/api/client';

const client = createAxiosClient();
const routes = require.context('./app');

function WithApi({ children }: PropsWithChildren): ReactNode {
  return <ApiContext value={client}>{children}</ApiContext>;
}

export function App(): ReactNode {
  return <ExpoRoot context={routes} wrapper={WithApi} />;
}

registerRootComponent(App);
