import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { size, space, typeScale } from '@/constants/theme';
import { StatusPill } from '../feedback/StatusPill';
import { AppText, TextOrNode } from '../text/AppText';
import { Card } from './Card';
import { Inline, Stack } from './Stack';

// A digit's width as a share of its size, and what the screen and the card keep at their sides.
const DIGIT_WIDTH = 0.56;
const MARGINS = 4 * space.lg + 2 * size.outline;

/** As large as fits one line, so that no amount is ever cut or broken. */
function LeadFigure({ figure, unit }: { figure: string; unit?: string }): ReactNode {
  const { width } = useWindowDimensions();
  const room = Math.min(width, size.detailPane) - MARGINS;
  const fontSize = Math.min(typeScale.display.fontSize, room / (figure.length * DIGIT_WIDTH));
  return (
    <AppText
      variant="display"
      ink="link"
      maxFontSizeMultiplier={1}
      style={[styles.figure, { fontSize }]}
    >
      {unit === undefined ? figure : `${figure} `}
      {unit !== undefined && (
        <AppText variant="strong" ink="link" maxFontSizeMultiplier={1.5}>
          {unit}
        </AppText>
      )}
    </AppText>
  );
}

interface LeadCardProps {
  /** The record's number or code. */
  tag?: string | null;
  status?: ReactNode;
  title: string;
  subtitle?: string | null;
  /** The one figure that matters, and its unit. */
  figure?: string;
  unit?: string;
  /** Beside the figure, or under it where there is no room: a button, or lesser figures. */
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
          <LeadFigure figure={figure} unit={unit} />
          {action}
        </Inline>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
