/** Runs in the page. Lists small text, broken or cut words, and small targets. */
export function legibilityFaults(smallestText) {
  const SMALLEST_TARGET = 44;
  const SLACK = 1;
  const root = document.querySelector('[aria-modal]') ?? document.querySelector('#root');
  const faults = new Set();

  const onShow = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true], [data-testid=slide]') &&
    element.getBoundingClientRect().y > -100_000;

  /** Whether a box sticks out of something that clips it, short of what can be scrolled or panned. */
  function isCut(box, element, overflow, start, end) {
    if (element.closest('[data-testid=marker]')) return false;
    for (let outer = element; outer; outer = outer.parentElement) {
      const mode = getComputedStyle(outer)[overflow];
      const pages =
        overflow === 'overflowY' ||
        outer.querySelector(':scope > * > :is([role=radiogroup], [role=toolbar])');
      if (/auto|scroll/.test(mode) && pages) return false;
      const edge = outer.getBoundingClientRect();
      const clips = mode !== 'visible' || outer === root;
      if (clips && (box[start] < edge[start] - SLACK || box[end] > edge[end] + SLACK)) return true;
    }
    return false;
  }
  const sticksOut = (box, element) =>
    isCut(box, element, 'overflowX', 'left', 'right') ||
    isCut(box, element, 'overflowY', 'top', 'bottom');

  function checkSize(element, text) {
    const size = parseFloat(getComputedStyle(element).fontSize);
    if (size < smallestText && !element.closest('[role=tab]')) faults.add(`${size} pt: ${text}`);
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (!onShow(node.parentElement)) continue;
    checkSize(node.parentElement, node.data);
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-–/]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (new Set(pieces.map(({ top }) => Math.round(top))).size > 1) faults.add(`broken: ${word}`);
      if (sticksOut(range.getBoundingClientRect(), node.parentElement)) faults.add(`cut: ${word}`);
    }
  }

  const ruler = document.createElement('canvas').getContext('2d');
  for (const field of [...root.querySelectorAll('input, textarea')].filter(onShow)) {
    checkSize(field, field.ariaLabel);
    const { font, paddingLeft } = getComputedStyle(field);
    ruler.font = font;
    const room = field.clientWidth - 2 * parseFloat(paddingLeft);
    const showsHint = field.matches('input:placeholder-shown');
    if (showsHint && ruler.measureText(field.placeholder).width > room)
      faults.add(`cut: ${field.placeholder}`);
  }

  const controls =
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link]';
  for (const control of [...root.querySelectorAll(controls)].filter(onShow)) {
    // A glossary term within a sentence has a full-size twin at the foot of its page.
    if (getComputedStyle(control).display === 'inline') continue;
    const box = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(box.width, box.height) < SMALLEST_TARGET - 0.5)
      faults.add(`small target: ${name}`);
    if (!control.closest('[data-testid=carousel]') && sticksOut(box, control))
      faults.add(`overflows: ${name}`);
  }
  return [...faults];
}
