import { postingProblems, totalsOf, type Sides } from '@stewardry/contract/books';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';

/** Asks before posting. Lines that will be refused anyway go straight on to their refusal. */
export function usePostingQuestion(): (lines: readonly Sides[]) => Promise<boolean> {
  const { t } = useTranslation('books');
  const format = useFormat();
  return async (lines) =>
    postingProblems(lines).length > 0 ||
    askToConfirm({
      title: t('entry.post.title', { total: format.money(totalsOf(lines).debit) }),
      message: t('entry.post.message'),
      confirmLabel: t('entry.post.confirm'),
    });
}
