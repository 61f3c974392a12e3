import {
  reportDocument,
  translate,
  type Endpoint,
  type ReplyOf,
  type Report,
} from '@stewardry/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery, type Read } from '@/api';
import { printDocument } from '@/device/print';
import { useOrg } from '@/hooks';
import { useLanguage } from '@/stores/preferences';
import { Loaded } from '../feedback/Loaded';
import { FilterBar } from '../list/FilterBar';
import { SpreadsheetActions } from '../list/SpreadsheetActions';
import { Screen, type ScreenProps } from './Screen';

interface ReportScreenProps<E extends Endpoint> extends Read<E>, Omit<ScreenProps, 'children'> {
  report: Report<E>;
  /** Chips, such as the period. */
  filters?: ReactNode;
  children: (reply: ReplyOf<E>) => ReactNode;
}

/** Reads a report, shows it under its filters, and offers it as a document and a spreadsheet. */
export function ReportScreen<E extends Endpoint>({
  report,
  params,
  query,
  filters,
  actions = [],
  accessory,
  children,
  ...screen
}: ReportScreenProps<E>): ReactNode {
  const { t } = useTranslation();
  const org = useOrg();
  const language = useLanguage();
  const read = useApiQuery(report.endpoint, { params, query });
  const { data } = read;
  const print = (): void => {
    if (data !== undefined) printDocument(reportDocument(report, data, language, org));
  };
  return (
    <Screen
      title={translate(language, report.title)}
      width="widePage"
      accessory={
        <>
          {accessory}
          <SpreadsheetActions endpoint={report.endpoint} params={params} query={query} />
        </>
      }
      actions={[
        ...actions,
        { icon: 'print-outline', label: t('print'), disabled: data === undefined, onPress: print },
      ]}
      {...screen}
    >
      <FilterBar filters={filters} />
      <Loaded query={read}>{children}</Loaded>
    </Screen>
  );
}
