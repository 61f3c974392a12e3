import type { Html } from '@stewardry/contract';

const FRAME_ID = 'printed-document';

export function printDocument({ markup }: Html): void {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = markup;
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}
