import { signInApi, type CodeRequest } from '@stewardry/contract/identity';
import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Button, FormButtons, TextField, useApiForm } from '@/components';
import { BackToSignIn } from './BackToSignIn';
import { WelcomeFrame } from './WelcomeFrame';

type Channel = NonNullable<CodeRequest['channel']>;

interface CodeStepsProps {
  title: string;
  lead: string;
  request: typeof signInApi.requestCode | typeof signInApi.requestReset;
  /** The second step, which takes the code. */
  Redeem: ComponentType<{ email: string }>;
}

function AskForCode({
  request,
  email,
}: Pick<CodeStepsProps, 'request'> & { email: string }): ReactNode {
  const { t } = useTranslation('identity');
  const options = useApiQuery(signInApi.options);
  const form = useApiForm(request, {
    defaults: { email, channel: 'email' },
    onSaved(): void {
      const sent = form.getValues();
      router.setParams({ email: sent.email.trim(), sentBy: sent.channel });
    },
  });
  const sendBy = (channel: Channel): void => {
    form.setValue('channel', channel);
    form.submit();
  };
  return (
    <>
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        onSubmitEditing={() => sendBy('email')}
      />
      <FormButtons
        form={form}
        submit={{ label: t('code.byEmail'), onPress: () => sendBy('email') }}
      />
      {options.data?.sms && (
        <Button
          writes
          secondary
          label={t('code.bySms')}
          disabled={form.pending}
          onPress={() => sendBy('sms')}
        />
      )}
    </>
  );
}

/** Asks for a code, then takes it. The step is in the address, and so outlasts a trip to the inbox. */
export function CodeSteps({ title, lead, request, Redeem }: CodeStepsProps): ReactNode {
  const { t } = useTranslation('identity');
  const { email = '', sentBy } = useLocalSearchParams<{ email?: string; sentBy?: Channel }>();
  const whereToLook = t(sentBy === 'sms' ? 'code.sentBySms' : 'code.sentByEmail', { email });
  return (
    <WelcomeFrame title={title} lead={sentBy ? whereToLook : lead}>
      {sentBy ? (
        <>
          <Redeem email={email} />
          <Button
            secondary
            label={t('code.again')}
            onPress={() => router.setParams({ sentBy: undefined })}
          />
        </>
      ) : (
        <AskForCode request={request} email={email} />
      )}
      <BackToSignIn question={t('knowPassword')} />
    </WelcomeFrame>
  );
}
