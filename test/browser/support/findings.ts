import { AxeBuilder } from '@axe-core/playwright';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function axeFindings(page) {
  // Loading axe takes longer than running it, so a page gets it once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ runOnly: WCAG_22_AA, resultTypes: ['violations'] })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** The texts and controls that are cut off at a side, with no ellipsis and no way to scroll to them. */
export function cutOffSideways(page) {
  return page.evaluate(() => {
    function isCutOff({ left, right, width }, parent) {
      if (width === 0 || !parent) return false;
      const { overflowX, textOverflow } = getComputedStyle(parent);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
      const frame = overflowX === 'visible' ? null : parent.getBoundingClientRect();
      if (frame && (left < frame.left - 1 || right > frame.right + 1)) return true;
      return isCutOff({ left, right, width }, parent.parentElement);
    }

    // Word by word, since the space at the end of a wrapped line hangs outside its box.
    function wordBoxes(text) {
      const word = new Range();
      return [...text.data.matchAll(/\S+/g)].map(({ 0: letters, index }) => {
        word.setStart(text, index);
        word.setEnd(text, index + letters.length);
        return word.getBoundingClientRect();
      });
    }

    const found = [];
    const walk = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT,
    );
    for (let node; (node = walk.nextNode());) {
      const isText = node instanceof Text;
      if (isText ? node.data.trim() === '' : !node.matches('input, textarea, button')) continue;
      if (!(isText ? node.parentElement : node).checkVisibility()) continue;
      const boxes = isText ? wordBoxes(node) : [node.getBoundingClientRect()];
      const parent = node.parentElement;
      if (parent.checkVisibility() && boxes.some((box) => isCutOff(box, parent)))
        found.push(`cut off: ${node.ariaLabel ?? node.textContent}`);
    }
    return found;
  });
}
