import { signInApi } from '@stewardry/contract/identity';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '@/api';
import { Button, FieldFrame, Inline, Input, Sheet, TextButton } from '@/components';
import { serverAddress } from '@/device/server-address';
import { useConnection } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';

/** Takes a bare host name, or any link of the server's, such as an invitation. */
function originOf(typed: string): string | undefined {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?([\w.-]+(?::\d+)?)(?:[/?#]|$)/.exec(typed.trim().toLowerCase()) ?? [];
  return host && scheme + host;
}

function ServerForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation('identity');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const [typed, setTyped] = useState(serverAddress);
  const [state, setState] = useState<'typing' | 'trying' | 'failed'>('typing');

  const connect = async (): Promise<void> => {
    const serverUrl = originOf(typed);
    if (state === 'trying') return;
    if (!serverUrl) return setState('failed');
    const earlier = usePreferences.getState().serverUrl;
    setState('trying');
    usePreferences.setState({ serverUrl });
    const reply = await client.call(signInApi.options, {}).catch(() => undefined);
    if (!signInApi.options.reply.safeParse(reply).success) {
      usePreferences.setState({ serverUrl: earlier });
      return setState('failed');
    }
    useConnection.setState({ online: true });
    void queryClient.resetQueries();
    onSaved();
  };

  const error = state === 'failed' ? t('server.notFound') : undefined;
  return (
    <>
      <FieldFrame label={t('server.address')} hint={t('server.hint')} error={error}>
        <Input
          autoFocus
          label={t('server.address')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          invalid={error !== undefined}
          onChangeText={setTyped}
          onSubmitEditing={() => void connect()}
        />
      </FieldFrame>
      <Button label={t('server.connect')} pending={state === 'trying'} onPress={connect} />
    </>
  );
}

/** Names the server that the phone talks to, and lets a signed-out user choose another. */
export function ServerChoice(): ReactNode {
  const { t } = useTranslation('identity');
  const address = usePreferences(serverAddress);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const host = address.replace('https://', '');
  return (
    <Inline centered>
      <TextButton
        icon="server-outline"
        label={host ? t('server.current', { host }) : t('server.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('server.choose')} onClose={close}>
          <ServerForm onSaved={close} />
        </Sheet>
      )}
    </Inline>
  );
}
