import { searchApi } from '@stewardry/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { dotted, goTo, Loaded, NoMatches, Row, RowCard, Section } from '@/components';
import { DESTINATIONS, mayOpen } from '@/constants/destinations';
import { useFormat, useOrg } from '@/hooks';

export function SearchResults({ q }: { q: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const org = useOrg();
  const results = useApiQuery(searchApi.everything, { query: { q }, fleeting: true });
  if (results.data?.groups.length === 0) return <NoMatches />;
  return (
    <Loaded query={results}>
      {({ groups }) =>
        groups.map(({ kind, matches, more }) => (
          <Section
            key={kind}
            title={t(`nav.${kind}`)}
            action={
              more && mayOpen(org, kind) && { label: t('seeAll'), onPress: () => goTo(kind, { q }) }
            }
          >
            <RowCard>
              {matches.map(({ id, title, details, amount }) => (
                <Row
                  key={id}
                  icon={`${DESTINATIONS[kind].icon}-outline`}
                  title={title}
                  subtitle={dotted(...details)}
                  value={amount && format.amount(amount)}
                  href={`/${kind}/${id}`}
                />
              ))}
            </RowCard>
          </Section>
        ))
      }
    </Loaded>
  );
}
