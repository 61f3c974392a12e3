import type { ReactNode } from 'react';
import { AppText, Avatar, Card, Inline, Stack, StatusPill, TextOrNode } from '@/components';
import { size } from '@/constants/theme';

interface PersonCardProps {
  name: string;
  tag: string;
  status?: ReactNode;
  subtitle?: string | false;
}

export function PersonCard({ name, tag, status, subtitle }: PersonCardProps): ReactNode {
  return (
    <Card patterned>
      <Inline spread>
        <StatusPill tone="brand" label={tag} />
        {status}
      </Inline>
      <Stack gap="xs">
        <Inline centered>
          <Avatar name={name} size={size.emblem} />
        </Inline>
        <AppText variant="title" align="center">
          {name}
        </AppText>
        <TextOrNode ink="quiet" align="center">
          {subtitle}
        </TextOrNode>
      </Stack>
    </Card>
  );
}
