// These run in the page, so they can use nothing but their arguments.

/** Scales text as a phone's setting does, within each text's own limit. 1 puts it back. */
export function scaleText(scale: number) {
  // Browsers ignore the two properties that set a limit, so only React still knows them.
  const limitOf = (element: Element) => {
    const [, own] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    for (let fiber = own; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  };
  const texts = [...document.querySelectorAll<HTMLElement>('#root :is([dir=auto], span)')];
  for (const text of texts) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.dataset.usual ??= `${fontSize} ${lineHeight}`;
  }
  for (const text of texts) {
    const [size, leading] = String(text.dataset.usual).split(' ').map(parseFloat);
    const times = Math.min(scale, limitOf(text));
    text.style.fontSize = `${size * times}px`;
    if (leading) text.style.lineHeight = `${leading * times}px`;
  }
}

/** Words that are cut off, split or left untranslated, and targets too small for a thumb. */
export function layoutFaults(longestWholeWord: number) {
  const faults = new Set<string>();
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest('[aria-hidden=true], svg');

  /** Whatever scrolls can be brought into view. */
  const isCutOff = (box: DOMRect, element: Element, axis: 'X' | 'Y') => {
    const [start, end] = axis === 'X' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    for (let frame: Element | null = element; frame; frame = frame.parentElement) {
      const style = getComputedStyle(frame);
      const overflow = style[`overflow${axis}`];
      if (/auto|scroll/.test(overflow) || style.textOverflow === 'ellipsis') return false;
      if (frame.matches('.maplibregl-map')) return false;
      const edges = frame.getBoundingClientRect();
      const isOutside = box[start] < edges[start] - 2 || box[end] > edges[end] + 2;
      if (isOutside && (overflow !== 'visible' || (axis === 'X' && edges.width > 0))) return true;
    }
    return false;
  };

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const { parentElement: element, textContent } = node;
    if (!element || !textContent || !isShown(element)) continue;
    if (/{{|\$t\(|undefined|NaN|^[a-z]+([.:][a-zA-Z-]+)+$/.test(textContent))
      faults.add(`Not worded: ${textContent}`);
    for (const { 0: word, index } of textContent.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const box = range.getBoundingClientRect();
      const isSplit = box.height > range.getClientRects()[0]?.height;
      // An e-mail address has no better place to break.
      if (isSplit && word.length <= longestWholeWord && !textContent.includes('@'))
        faults.add(`Split: ${word}`);
      else if (isCutOff(box, element, 'X') || isCutOff(box, element, 'Y'))
        faults.add(`Cut off: ${textContent}`);
    }
  }

  const controls = '[role=button], [role=tab], [role=radio], [role=checkbox]';
  for (const control of document.querySelectorAll<HTMLElement>(controls)) {
    if (isShown(control) && Math.min(control.offsetWidth, control.offsetHeight) < 44)
      faults.add(`Small target: ${control.ariaLabel ?? control.textContent}`);
  }
  return [...faults];
}
