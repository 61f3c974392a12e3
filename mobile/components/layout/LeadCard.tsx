import type { ReactNode } from 'react';
import { StatusPill } from '../feedback/StatusPill';
import { AppText, TextOrNode } from '../text/AppText';
import { Card } from './Card';
import { Inline, Stack } from './Stack';

const LONG_FIGURE = 15;

interface LeadCardProps {
  /** The record's number or code. */
  tag?: string | null;
  status?: ReactNode;
  title: string;
  subtitle?: string | null;
  /** The one figure that matters, and its unit. */
  figure?: string;
  unit?: string;
  /** A button beside the figure. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The patterned card that opens a record's page. */
export function LeadCard({
  tag,
  status,
  title,
  subtitle,
  figure,
  unit,
  action,
  children,
}: LeadCardProps): ReactNode {
  return (
    <Card patterned>
      {(Boolean(tag) || Boolean(status)) && (
        <Inline spread>
          {tag ? <StatusPill tone="brand" label={tag} /> : null}
          {status}
        </Inline>
      )}
      <Stack gap="xxs">
        <AppText variant="heading">{title}</AppText>
        <TextOrNode variant="caption" ink="quiet">
          {subtitle}
        </TextOrNode>
      </Stack>
      {figure !== undefined && (
        <Inline spread>
          <AppText variant={figure.length > LONG_FIGURE ? 'title' : 'display'} ink="link">
            {figure}
            {unit !== undefined && <AppText variant="strong" ink="link">{` ${unit}`}</AppText>}
          </AppText>
          {action}
        </Inline>
      )}
      {children}
    </Card>
  );
}
