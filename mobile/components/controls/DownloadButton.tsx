import { FILE_FORMATS } from '@stewardry/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDownload, type Download } from '@/api/downloads';
import { useOnline } from '@/stores/connection';
import { Inline, Stack } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Button } from './Button';

interface DownloadButtonProps {
  label: string;
  file: Download;
  onSaved?: () => void;
}

export function DownloadButton({ label, file, onSaved }: DownloadButtonProps): ReactNode {
  const online = useOnline();
  const { run, pending } = useDownload(onSaved);
  return (
    <Button
      grow
      secondary
      icon="download-outline"
      label={label}
      disabled={!online}
      pending={pending}
      onPress={() => run(file)}
    />
  );
}

interface FormatButtonsProps extends Pick<DownloadButtonProps, 'onSaved'> {
  heading: string;
  hint?: string;
  file: Omit<Download, 'format'>;
}

/** One spreadsheet, offered as Excel and as CSV. */
export function FormatButtons({ heading, hint, file, onSaved }: FormatButtonsProps): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <View role="group" aria-label={heading}>
      <Stack gap="sm">
        <Stack gap="xxs">
          <AppText variant="strong">{heading}</AppText>
          {hint !== undefined && (
            <AppText variant="caption" ink="quiet">
              {hint}
            </AppText>
          )}
        </Stack>
        <Inline>
          {FILE_FORMATS.map((format) => (
            <DownloadButton
              key={format}
              label={t(`format.${format}`)}
              file={{ ...file, format }}
              onSaved={onSaved}
            />
          ))}
        </Inline>
      </Stack>
    </View>
  );
}
