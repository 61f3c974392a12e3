import { booksCheckApi } from '@stewardry/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { AppText, Button, LeadCard, Loaded, Row, RowCard, Screen, StatusPill } from '@/components';
import { useFormat } from '@/hooks';

function Verdict({ agrees }: { agrees: boolean }): ReactNode {
  const { t } = useTranslation('home');
  if (agrees) return <StatusPill tone="good" icon="checkmark" label={t('check.agrees')} />;
  return <StatusPill tone="bad" icon="alert-circle" label={t('check.differs')} />;
}

export function BooksCheckScreen(): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const check = useApiQuery(booksCheckApi.run, { fleeting: true });
  const again = (
    <Button writes label={t('check.again')} pending={check.isFetching} onPress={check.refetch} />
  );
  return (
    <Screen title={t('check.title')} footer={again}>
      <Loaded query={check}>
        {({ agrees, checkedAt, entries, lines, tests }) => (
          <>
            <LeadCard
              status={<Verdict agrees={agrees} />}
              title={t(agrees ? 'check.allAgree' : 'check.notAllAgree')}
              subtitle={t('check.scope', {
                when: format.instant(checkedAt),
                entries: format.quantity(entries),
                lines: format.quantity(lines),
              })}
            >
              {!agrees && <AppText>{t('check.advice')}</AppText>}
            </LeadCard>
            <RowCard>
              {tests.map(({ name, findings }) => (
                <Row
                  key={name}
                  title={t(`check.${name}`)}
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
        )}
      </Loaded>
    </Screen>
  );
}
