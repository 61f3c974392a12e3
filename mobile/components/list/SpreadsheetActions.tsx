import { can, translate, type Endpoint } from '@stewardry/contract';
import {
  IMPORTS,
  spreadsheetsOf,
  type Export,
  type ImportKind,
  type SCREEN_FILTERS,
  type ScreenFilters,
} from '@stewardry/contract/imports';
import { router } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Read } from '@/api';
import { size, space } from '@/constants/theme';
import { OrgContext, useIsDesk } from '@/hooks';
import { useLanguage } from '@/stores/preferences';
import { Button } from '../controls/Button';
import type { Command } from '../controls/command';
import { FormatButtons } from '../controls/DownloadButton';
import { IconButton } from '../controls/IconButton';
import { SplitContext } from '../layout/SplitView';
import { Stack } from '../layout/Stack';
import { Sheet } from '../overlay/Sheet';

type ImportCommand = Command & { kind: ImportKind };

/** The imports and exports that go with a list or a report, for the user's role. */
export function useSpreadsheets(endpoint: Endpoint): {
  imports: ImportCommand[];
  exports: Export[];
} {
  const { t } = useTranslation('imports');
  const role = use(OrgContext)?.role;
  // The list of institutions stands outside any of them.
  if (!role) return { imports: [], exports: [] };
  const offers = spreadsheetsOf(endpoint);
  return {
    imports: offers.imports
      .filter((kind) => can(role, IMPORTS[kind].permission))
      .map((kind) => ({
        kind,
        label: t(`title.${kind}`),
        writes: true,
        onPress: () => router.push(`/import/${kind}`),
      })),
    exports: offers.exports.filter((offer) => can(role, offer.endpoint.access)),
  };
}

/** For an empty state, under its create button. */
export function ImportButtons({ endpoint }: { endpoint: Endpoint }): ReactNode {
  const [own] = useSpreadsheets(endpoint).imports;
  return own && <Button secondary icon="cloud-upload-outline" {...own} />;
}

function useHeaderHasRoom(): boolean {
  const isDesk = useIsDesk();
  const { width } = useWindowDimensions();
  const split = use(SplitContext);
  if (!isDesk || split?.pane === 'detail') return false;
  return (
    split?.openId === undefined || width - size.sideBar - size.detailPane > size.table + size.tile
  );
}

/** Import and Export for a screen's header: buttons at a desk, and one icon where room is short. */
export function SpreadsheetActions<E extends Endpoint>({
  endpoint,
  params,
  query,
  screenFilters,
}: Read<E> & {
  endpoint: E;
  screenFilters?: ScreenFilters<keyof typeof SCREEN_FILTERS>;
}): ReactNode {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const { imports, exports } = useSpreadsheets(endpoint);
  const hasRoom = useHeaderHasRoom();
  const [open, setOpen] = useState<'import' | 'export' | 'importOrExport' | null>(null);
  if (exports.length === 0) return null;

  const close = (): void => setOpen(null);
  const headingFor = (name: string): string => (open === 'export' ? name : t('exportOf', { name }));
  const everything = imports.length > 0 ? 'importOrExport' : 'export';
  const startImport = (): unknown =>
    imports.length > 1 ? setOpen('import') : imports[0]?.onPress();
  return (
    <>
      {hasRoom ? (
        <View style={styles.buttons}>
          {imports.length > 0 && (
            <Button secondary writes label={t('import')} onPress={startImport} />
          )}
          <Button secondary label={t('export')} onPress={() => setOpen('export')} />
        </View>
      ) : (
        <IconButton
          icon={imports.length > 0 ? 'document-attach-outline' : 'download-outline'}
          label={t(everything)}
          onPress={() => setOpen(everything)}
        />
      )}
      {open && (
        <Sheet title={t(open)} onClose={close}>
          <Stack gap="lg">
            {open !== 'import' &&
              exports.map((offer, index) => (
                <FormatButtons
                  key={offer.title}
                  heading={headingFor(translate(language, offer.title))}
                  hint={index === 0 ? t('exportHint') : undefined}
                  file={{
                    ...offer,
                    params,
                    query: { ...(query as object | undefined), ...screenFilters },
                  }}
                  onSaved={close}
                />
              ))}
            {open !== 'export' &&
              imports.map(({ kind, onPress, ...command }) => (
                <Button
                  key={kind}
                  secondary
                  icon="cloud-upload-outline"
                  {...command}
                  onPress={() => {
                    close();
                    onPress();
                  }}
                />
              ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm, marginHorizontal: space.xs },
});
