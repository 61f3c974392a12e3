import type { BudgetLine } from '@stewardry/contract/budget';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BarChartCard, IconButton, Inline, Stack } from '@/components';
import { size } from '@/constants/theme';
import { useWidth } from '@/hooks';
import { LEVEL_LOOKS } from './UsedPill';

function pressure({ usedPercent, level }: BudgetLine): number {
  return usedPercent === null && level === 'over' ? Number.MAX_VALUE : Number(usedPercent);
}

function height({ amount, used }: BudgetLine): number {
  return Math.max(Number(amount), Number(used), 1);
}

/** Lines share a page only with those of a like size, since salaries would flatten all the rest. */
function pagesOf(lines: readonly BudgetLine[], perPage: number): BudgetLine[][] {
  const pages: BudgetLine[][] = [];
  for (const line of lines) {
    const isAlike = (other: BudgetLine): boolean =>
      Math.abs(Math.log10(height(other) / height(line))) <= 1;
    const page = pages.find((taken) => taken.length < perPage && taken.every(isAlike));
    if (page) page.push(line);
    else pages.push([line]);
  }
  return pages;
}

/** The fullest lines first, a few at a time, so that any number of lines stays readable. */
export function BudgetChart({ lines }: { lines: readonly BudgetLine[] }): ReactNode {
  const { t } = useTranslation('budget');
  const [width, measure] = useWidth(size.sideBar + size.field);
  const [wantedPage, setPage] = useState(0);
  const costs = lines
    .filter(({ income }) => !income)
    .sort((first, second) => pressure(second) - pressure(first));
  if (costs.length === 0) return null;

  const pages = pagesOf(costs, Math.max(Math.floor(width / size.emblem), 1));
  const lastPage = pages.length - 1;
  const page = Math.min(wantedPage, lastPage);
  const groups = (pages[page] ?? []).map((line) => {
    const sharesAccount = costs.some(
      (other) => other !== line && other.accountId === line.accountId,
    );
    return {
      label: (sharesAccount && line.departmentName) || line.accountName,
      bars: [
        { value: Number(line.amount) },
        { value: Number(line.used), tone: LEVEL_LOOKS[line.level].tone },
      ],
    };
  });
  const place = { page: page + 1, pages: pages.length };
  return (
    <View onLayout={measure}>
      <BarChartCard
        title={t('chart.title')}
        series={[
          { label: t('budget'), tone: 'neutral' },
          { label: t('actual'), tone: 'good' },
        ]}
        groups={groups}
      >
        {lastPage > 0 && (
          <Inline>
            <IconButton
              icon="chevron-back"
              label={t('chart.previous')}
              disabled={page === 0}
              onPress={() => setPage(page - 1)}
            />
            <Stack grow>
              <AppText variant="caption" ink="quiet" align="center">
                {t('chart.place', place)}
              </AppText>
            </Stack>
            <IconButton
              icon="chevron-forward"
              label={t('chart.next')}
              disabled={page === lastPage}
              onPress={() => setPage(page + 1)}
            />
          </Inline>
        )}
      </BarChartCard>
    </View>
  );
}
