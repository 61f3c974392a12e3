import {
  IMPORTS,
  importsApi,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  templateFields,
} from '@stewardry/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Card,
  Inline,
  LeadCard,
  Section,
  Stack,
  StatusPill,
} from '@/components';
import { FormatButtons } from '@/components/controls/DownloadButton';
import { useFormat } from '@/hooks';
import { StepScreen } from './StepScreen';
import { useFieldName } from './useFieldName';
import type { ImportFlow } from './useImport';

export function FileStep({ flow }: { flow: ImportFlow }): ReactNode {
  const { kind, file, outcome } = flow;
  const { t } = useTranslation('imports');
  const format = useFormat();
  const nameOf = useFieldName();
  const { required } = IMPORTS[kind];
  const groups = [
    { label: t('file.needed'), tone: 'brand', fields: required },
    {
      label: t('file.optional'),
      tone: 'neutral',
      fields: templateFields(kind).filter((field) => !required.includes(field)),
    },
  ] as const;
  const cause = outcome && 'problems' in outcome ? outcome.problems[0] : undefined;

  return (
    <StepScreen
      flow={flow}
      buttons={
        <Button
          grow
          writes
          icon="folder-open-outline"
          label={t('file.choose')}
          onPress={flow.pick}
        />
      }
    >
      {cause && (
        <Banner
          tone="bad"
          title={t('file.unreadable', { name: file?.name })}
          message={cause.message}
        />
      )}
      <LeadCard
        tag={t('file.formats')}
        title={t('file.title')}
        subtitle={t('file.limits', {
          size: MAX_IMPORT_MEGABYTES,
          rows: format.quantity(MAX_IMPORT_ROWS),
        })}
      >
        <AppText>{t(`about.${kind}`)}</AppText>
      </LeadCard>
      <Section title={t('file.columns')}>
        <Card>
          {groups
            .filter(({ fields }) => fields.length > 0)
            .map(({ label, tone, fields }) => (
              <Stack key={label} gap="xs">
                <AppText variant="label" ink="quiet">
                  {label}
                </AppText>
                <Inline gap="xs">
                  {fields.map((field) => (
                    <StatusPill key={field} tone={tone} label={nameOf(field)} />
                  ))}
                </Inline>
              </Stack>
            ))}
          <AppText variant="caption" ink="quiet">
            {t('file.anyOrder')}
          </AppText>
        </Card>
        <Card>
          <FormatButtons
            heading={t('file.template')}
            hint={t('file.templateHint')}
            file={{
              endpoint: importsApi.template,
              params: { kind },
              title: `imports.file.${kind}`,
            }}
          />
        </Card>
      </Section>
    </StepScreen>
  );
}
