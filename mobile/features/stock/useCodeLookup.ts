import { itemsApi, type Item } from '@stewardry/contract/stock';
import { isRefusal, showFailure, useCall } from '@/api';

const LOOKS_SCANNED = /\d{8}/;

/** For Enter in a search box, which is how a hand scanner ends a code. */
export function useCodeLookup(
  onFound: (item: Item) => void,
): (typed: string, clear?: () => void) => void {
  const call = useCall();
  return function lookUp(typed, clear) {
    const barcode = typed.trim();
    if (barcode === '') return;
    call(itemsApi.lookup, { query: { barcode } }).then(
      (item) => {
        clear?.();
        onFound(item);
      },
      (error: unknown) => {
        // Words that are no code are just a search, which the list answers.
        if (!LOOKS_SCANNED.test(barcode)) return;
        if (isRefusal(error)) clear?.();
        showFailure(error, () => lookUp(typed, clear));
      },
    );
  };
}
