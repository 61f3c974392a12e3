import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsDesk } from '@/hooks';
import { EdgeToEdgeRows } from '../list/EdgeToEdgeRows';
import { Row } from '../list/Row';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import type { Choice } from './choices';
import { SearchBox } from './SearchBox';

interface OptionListProps<Value> {
  options: readonly Choice<Value>[];
  isChosen: (value: Value) => boolean;
  onChoose: (value: Value) => void;
  /** `settled` is false while the options are still those of an earlier search. */
  search?: { typed: string; onChange: (text: string) => void; settled: boolean };
  /** Shown between the search box and the options. */
  children?: ReactNode;
}

/** The options of a picker. From the keyboard: type, move with the arrows, and press Enter. */
export function OptionList<Value>({
  options,
  isChosen,
  onChoose,
  search,
  children,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [cursor, setCursor] = useState(0);
  const [entered, setEntered] = useState(false);

  // Enter may come before the search has answered, and then waits for it.
  const chosen = entered && search?.settled ? options[cursor] : undefined;
  useEffect(() => {
    if (chosen) onChoose(chosen.value);
  }, [chosen, onChoose]);

  return (
    <>
      {search && (
        <SearchBox
          autoFocus={isDesk}
          placeholder={t('search')}
          value={search.typed}
          onChange={(text) => {
            setCursor(0);
            setEntered(false);
            search.onChange(text);
          }}
          onSubmit={() => setEntered(true)}
          onKeyPress={({ nativeEvent: { key } }) => {
            if (key === 'ArrowDown') setCursor(Math.min(cursor + 1, options.length - 1));
            if (key === 'ArrowUp') setCursor(Math.max(cursor - 1, 0));
          }}
        />
      )}
      {children}
      {options.length === 0 && search?.settled && (
        <AppText ink="quiet" align="center">
          {t(search.typed ? 'noMatches.title' : 'nothingToChoose')}
        </AppText>
      )}
      <EdgeToEdgeRows>
        {options.map(({ value, label, description }, index) => (
          <Row
            key={index}
            title={label}
            subtitle={description}
            selected={isDesk && search !== undefined && index === cursor}
            trailing={isChosen(value) ? <Icon name="checkmark" ink="link" /> : null}
            onPress={() => onChoose(value)}
          />
        ))}
      </EdgeToEdgeRows>
    </>
  );
}
