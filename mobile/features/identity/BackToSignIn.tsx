import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Inline, TextButton } from '@/components';

export function BackToSignIn({ question }: { question: string }): ReactNode {
  const { t } = useTranslation('identity');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return (
    <Inline centered gap="xxs">
      <AppText>{question}</AppText>
      <TextButton
        label={t('signIn')}
        onPress={() => router.dismissTo({ pathname: '/sign-in', params: { email } })}
      />
    </Inline>
  );
}
