// These functions run in the page, so they use only browser globals.
window.tidemarkScreenshots = {
  /** Enlarges text as a phone does, within each element's `maxFontSizeMultiplier`. */
  scaleText(scale) {
    const findLimit = (element) => {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return Infinity;
    };
    const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
    const metrics = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, factor: Math.min(scale, findLimit(element)) };
    });
    for (const { element, fontSize, lineHeight, factor } of metrics) {
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }
  },

  /** Visible text that crosses the screen's side, or has a word broken across lines. */
  findLayoutProblems() {
    const problems = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement.checkVisibility()) continue;
      for (const match of node.data.matchAll(/[\p{L}\d]+/gu)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const boxes = [...range.getClientRects()];
        if (boxes.length > 1) problems.push(`"${match[0]}" breaks across lines`);
        if (boxes.some((box) => box.left < 0 || box.right > innerWidth)) {
          problems.push(`"${match[0]}" is outside the screen`);
        }
      }
    }
    return problems;
  },

  /** The height that the topmost screen or sheet needs beyond the viewport. */
  measureOverflow() {
    const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    const scrollViews = [...root.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  },
};
