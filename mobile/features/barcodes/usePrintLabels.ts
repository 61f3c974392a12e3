import { labelsApi, labelSheets, MAX_LABELS, type Label } from '@stewardry/contract/barcodes';
import { useTranslation } from 'react-i18next';
import { showFailure, useCall } from '@/api';
import { printDocument } from '@/device/print';

type Labelled = readonly { id: string }[];

/** Prints one label for each entry, so name an item twice for two. */
export function usePrintLabels(): (items: Labelled) => void {
  const { t } = useTranslation('barcodes');
  const call = useCall();

  async function draw(items: Labelled): Promise<Label[]> {
    if (items.length === 0) return [];
    const itemIds = items.slice(0, MAX_LABELS).map(({ id }) => id);
    const { labels } = await call(labelsApi.draw, { body: { itemIds } });
    return [...labels, ...(await draw(items.slice(MAX_LABELS)))];
  }
  function print(items: Labelled): void {
    draw(items).then(
      (labels) => printDocument(labelSheets(t('labels.title'), labels)),
      (error: unknown) => showFailure(error, () => print(items)),
    );
  }
  return print;
}
