import { archiveApi } from '@stewardry/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Inline, Section } from '@/components';
import { DownloadButton } from '@/components/controls/DownloadButton';
import { useCan } from '@/hooks';

export function InstitutionArchive(): ReactNode {
  const { t } = useTranslation('imports');
  if (!useCan('administer')) return null;
  return (
    <Section title={t('archive.title')}>
      <Card>
        <AppText ink="quiet">{t('archive.message')}</AppText>
        <Inline>
          <DownloadButton
            label={t('archive.download')}
            file={{
              endpoint: archiveApi.download,
              title: 'imports.file.institution',
              format: 'zip',
            }}
          />
        </Inline>
      </Card>
    </Section>
  );
}
