// These functions run in the page, through page.evaluate, so they use nothing outside themselves.

/** Scales text as a phone's text size setting does. react-native-web has no such setting. */
export function simulateFontScale(fontScale) {
  const { Dimensions } = window;
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  // react-native-web drops the props that limit scaling, so they are read from React's tree.
  function getMaximumScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return Infinity;
  }

  function scaleNewText() {
    const selector = ':is(div[dir=auto], h1, input, textarea):not([data-scaled])';
    for (const element of document.querySelectorAll(selector)) {
      const scale = Math.min(fontScale, getMaximumScale(element));
      for (const property of ['fontSize', 'lineHeight']) {
        const size = parseFloat(element.style[property]);
        if (size) element.style[property] = `${size * scale}px`;
      }
      element.dataset.scaled = 'true';
    }
  }

  scaleNewText();
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}

/** Describes each visible text that is clipped, and each target under 48 points. */
export function listLayoutFaults() {
  const MINIMUM_TARGET_SIZE = 48;
  const isVisible = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]');
  const listVisible = (selector) => [...document.querySelectorAll(selector)].filter(isVisible);

  function isClipped(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
    const text = (isTruncated ? element : range).getBoundingClientRect();
    let isScrollable = false;

    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowX === 'auto') return false;
      if (overflowX === 'visible') continue;
      isScrollable ||= overflowY === 'auto';
      const frame = parent.getBoundingClientRect();
      if (text.left < frame.left - 1 || text.right > frame.right + 1) return true;
      if (!isScrollable && text.bottom > frame.bottom + 1) return true;
    }
    return false;
  }

  function isUndersized(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MINIMUM_TARGET_SIZE;
  }

  const texts = listVisible('div[dir=auto], h1').filter(({ textContent }) => textContent);
  const targets = listVisible(
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]',
  );
  return [
    ...texts.filter(isClipped).map(({ textContent }) => `Clipped text: ${textContent}`),
    ...targets
      .filter(isUndersized)
      .map(({ ariaLabel, textContent }) => `Undersized target: ${ariaLabel ?? textContent}`),
  ];
}
