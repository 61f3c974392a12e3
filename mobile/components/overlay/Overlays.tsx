import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { afterSheetLeaves } from '@/device/sheets';
import { useOverlays } from '@/stores/overlays';
import { Button } from '../controls/Button';
import { Inline } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { SheetFrame } from './SheetFrame';
import { ToastBar } from './ToastBar';

function QuestionSheet(): ReactNode {
  const { t } = useTranslation();
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('cancel'), danger } = question;
  const answer = (confirmed: boolean): void => {
    useOverlays.setState({ question: null });
    afterSheetLeaves(() => question.answer(confirmed));
  };
  return (
    <SheetFrame title={title} onClose={() => answer(false)}>
      <AppText>{message}</AppText>
      <Inline>
        <Button grow secondary label={cancelLabel} onPress={() => answer(false)} />
        <Button grow danger={danger} label={confirmLabel} onPress={() => answer(true)} />
      </Inline>
    </SheetFrame>
  );
}

/** The toast and the question. A sheet covers all else, so the topmost one shows them itself. */
export function Overlays({ sheetId }: { sheetId?: string }): ReactNode {
  const isTopmost = useOverlays(({ sheetIds }) => sheetIds.at(-1) === sheetId);
  if (!isTopmost) return null;
  return (
    <>
      <ToastBar overSheet={sheetId !== undefined} />
      <QuestionSheet />
    </>
  );
}
