// These functions run in the page, so each must stand alone.

/**
 * Enlarges text as a phone's setting would. React Native for Web ignores
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React.
 */
export function scaleText(scale: number) {
  const limitOf = (element) => {
    const key = Object.keys(element).find((name) =>
      name.startsWith('__reactFiber$'),
    );
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier >= 1) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  };
  const rules = [
    ...document.querySelectorAll(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    ),
  ].map((element, index) => {
    const factor = Math.min(scale, limitOf(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    const times = (size) =>
      size === 'normal' ? size : `${parseFloat(size) * factor}px`;
    element.setAttribute('data-scaled', String(index));
    return `[data-scaled="${index}"] { font-size: ${times(fontSize)} !important; line-height: ${times(lineHeight)} !important }`;
  });
  const sheet = document.createElement('style');
  sheet.id = 'scaled-text';
  sheet.textContent = rules.join('\n');
  document.head.append(sheet);
}

export function restoreText() {
  document.getElementById('scaled-text').remove();
}

/** Controls and text that are cut off where no scrolling can reach them. */
export function findClipped(ignored: string): string[] {
  const TOLERANCE = 3;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right', size: innerWidth },
    { overflow: 'overflowY', start: 'top', end: 'bottom', size: innerHeight },
  ];
  const CONTROLS =
    'button, a[href], input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox]';

  const isShown = (element) =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    }) && !element.closest(ignored);

  const isCut = (box, firstContainer, axis) => {
    const sticksOut = (start, end) =>
      box[axis.start] < start - TOLERANCE || box[axis.end] > end + TOLERANCE;
    for (
      let container = firstContainer;
      container && container !== document.body;
      container = container.parentElement
    ) {
      const style = getComputedStyle(container);
      if (/auto|scroll/.test(style[axis.overflow])) return false;
      const edges = container.getBoundingClientRect();
      if (
        style[axis.overflow] !== 'visible' &&
        sticksOut(edges[axis.start], edges[axis.end])
      ) {
        return true;
      }
      if (style.position === 'fixed') break;
    }
    const pageScrolls =
      axis.overflow === 'overflowY' &&
      getComputedStyle(document.body).overflowY !== 'hidden';
    return !pageScrolls && sticksOut(0, axis.size);
  };

  const faults = new Set<string>();
  const check = (name, box, container) => {
    if (box.width === 0 || box.height === 0) return;
    for (const axis of AXES.filter((each) => isCut(box, container, each))) {
      faults.add(`"${name.trim().slice(0, 50)}" is cut off (${axis.overflow})`);
    }
  };

  for (const control of document.querySelectorAll(CONTROLS)) {
    if (!isShown(control)) continue;
    const name = control.getAttribute('aria-label') ?? control.textContent;
    check(name, control.getBoundingClientRect(), control.parentElement);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const parent = text.parentElement;
    if (!text.textContent.trim() || !isShown(parent)) continue;
    // Text that ends in an ellipsis is shortened on purpose: only its box must fit.
    const block = parent.closest('[dir="auto"]') ?? parent;
    if (getComputedStyle(block).textOverflow === 'ellipsis') {
      check(
        text.textContent,
        block.getBoundingClientRect(),
        block.parentElement,
      );
    } else {
      const range = document.createRange();
      range.selectNodeContents(text);
      check(text.textContent, range.getBoundingClientRect(), parent);
    }
  }
  return [...faults];
}
