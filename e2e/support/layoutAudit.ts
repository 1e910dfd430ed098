/** Resolves once layout callbacks, and the renders that they cause, have run. */
export async function waitForLayout(page) {
  for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Simulates a 200% system font scale. Icons do not scale on a phone either. */
export async function doubleTextSize(page) {
  await page.evaluate(() => {
    document.documentElement.dataset.fontScale = '2';
    window.visualViewport.dispatchEvent(new Event('resize'));
  });
  await waitForLayout(page);
  await page.evaluate(() => {
    const sizes = [...document.querySelectorAll('[dir], [dir] span')]

      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => style.fontFamily.includes('Figtree'))
      .map(({ element, style }) => ({
        element,
        fontSize: style.fontSize,
        lineHeight: style.lineHeight,
      }));
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  });
  await waitForLayout(page);
}

/** Lists the visible controls that are smaller than 48 × 48. */
export function findSmallTouchTargets(page) {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
      ),
    ]
      .filter((element) => element.checkVisibility())
      .map((element) => ({
        name: element.ariaLabel,
        width: element.offsetWidth,
        height: element.offsetHeight,
      }))
      .filter(({ width, height }) => width < 48 || height < 48),
  );
}

/** Lists the text that is cut off, that leaves its container, or that widens the page. */
export function findOverflowingText(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1.5;

    function isHorizontalList(element) {
      return getComputedStyle(element).overflowX === 'auto';
    }

    function isSwipedAside(element) {
      return new DOMMatrix(getComputedStyle(element).transform).e !== 0;
    }

    function isClipped(element) {
      // A text input scrolls its own text, but an amount must fit.
      const isTextInput = element.tagName === 'INPUT' && element.inputMode !== 'decimal';
      return !isTextInput && element.scrollWidth > element.clientWidth + TOLERANCE_PX;
    }

    function exceedsAncestor(element) {
      const { left, right } = element.getBoundingClientRect();
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        if (isHorizontalList(ancestor) || isSwipedAside(ancestor)) return false;
        const box = ancestor.getBoundingClientRect();
        const isOutside =
          box.width > 0 && (left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX);
        if (isOutside) return true;
      }
      return false;
    }

    const overflowingText = [...document.querySelectorAll('[dir]')]
      .filter(
        (element) => element.checkVisibility() && getComputedStyle(element).display !== 'inline',
      )
      .filter((element) => !element.parentElement.closest('[aria-hidden="true"]'))
      .filter((element) => isClipped(element) || exceedsAncestor(element))
      .map((element) => element.textContent);
    const isPageTooWide = document.documentElement.scrollWidth > window.innerWidth;
    return isPageTooWide ? [...overflowingText, '<html>'] : overflowingText;
  });
}
