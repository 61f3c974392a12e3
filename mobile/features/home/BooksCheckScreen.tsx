import { translate } from '@stewardry/contract';
import { booksCheckApi, booksCheckReport, type BooksCheck } from '@stewardry/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  LeadCard,
  ReportScreen,
  Row,
  RowCard,
  StatusPill,
} from '@/components';
import { useFormat } from '@/hooks';
import { useLanguage } from '@/stores/preferences';

const POLL_MS = 500;

function Verdict({ agrees }: { agrees: boolean }): ReactNode {
  const { t } = useTranslation('home');
  if (agrees) return <StatusPill tone="good" icon="checkmark" label={t('check.agrees')} />;
  return <StatusPill tone="bad" icon="alert-circle" label={t('check.differs')} />;
}

/** Keeps asking for the result for as long as it shows. */
function UnderWay(): ReactNode {
  const { t } = useTranslation('home');
  useApiQuery(booksCheckApi.get, { refetchInterval: POLL_MS });
  return <Banner tone="neutral" title={t('check.running')} message={t('check.mayLeave')} />;
}

function Outcome({ agrees, checkedAt, entries, lines, tests }: BooksCheck): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const scope = translate(useLanguage(), 'home.check.scope', { entries, lines });
  return (
    <>
      <LeadCard
        status={<Verdict agrees={agrees} />}
        title={t(agrees ? 'check.allAgree' : 'check.notAllAgree')}
        subtitle={`${t('check.when', { when: format.instant(checkedAt) })} · ${scope}`}
      >
        {!agrees && <AppText>{t('check.advice')}</AppText>}
      </LeadCard>
      <RowCard>
        {tests.map(({ name, title, findings }) => (
          <Row
            key={name}
            title={title}
            badge={<Verdict agrees={findings.length === 0} />}
            below={findings.map((finding) => (
              <AppText key={finding} variant="caption" ink="error">
                {finding}
              </AppText>
            ))}
          />
        ))}
      </RowCard>
    </>
  );
}

export function BooksCheckScreen(): ReactNode {
  const { t } = useTranslation('home');
  const running = useApiQuery(booksCheckApi.get).data?.running;
  const start = useAction(booksCheckApi.start);
  const checkNow = (
    <Button
      writes
      label={t('check.now')}
      pending={start.pending || running}
      onPress={() => start.run()}
    />
  );
  return (
    <ReportScreen report={booksCheckReport} width="page" footer={checkNow}>
      {({ latest }) => (
        <>
          {running && <UnderWay />}
          {latest ? (
            <Outcome {...latest} />
          ) : (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('check.never')}
              message={t('check.about')}
            />
          )}
        </>
      )}
    </ReportScreen>
  );
}
