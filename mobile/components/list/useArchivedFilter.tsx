import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../controls/Chips';

interface ArchivedFilter {
  query: { archived: boolean };
  filters: ReactNode;
  filtered: boolean;
}

/** The chip that turns a list to its archived records. Spread it over a `ListScreen`. */
export function useArchivedFilter(): ArchivedFilter {
  const { t } = useTranslation();
  const [archived, setArchived] = useState(false);
  const filters = (
    <Chip
      role="checkbox"
      label={t('archived')}
      selected={archived}
      onPress={() => setArchived(!archived)}
    />
  );
  return { query: { archived }, filters, filtered: archived };
}
