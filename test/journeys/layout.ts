/** A browser has no setting for a phone's text size, so this does what a phone would. */
export async function scaleText(page, scale) {
  await page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1,', `fontScale:${scale},`),
    });
  });
  await page.addInitScript((wanted) => {
    const scaled = new WeakSet();
    function limitOf(node) {
      let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
    }
    new MutationObserver(() => {
      for (const node of document.querySelectorAll('[dir=auto], [dir=auto] span')) {
        if (scaled.has(node)) continue;
        scaled.add(node);
        const { fontSize, lineHeight } = getComputedStyle(node);
        const grown = (size) => `${Number.parseFloat(size) * Math.min(wanted, limitOf(node))}px`;
        Object.assign(node.style, { fontSize: grown(fontSize), lineHeight: grown(lineHeight) });
      }
    }).observe(document, { childList: true, subtree: true });
  }, scale);
}

/** Text that leaves the screen, is cut off or breaks inside a word, and controls too small for a thumb. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const faults = [];
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((node) =>
        node.checkVisibility({ visibilityProperty: true }),
      );
    const scrollsSideways = (node) =>
      node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));

    for (const node of shown('[dir=auto]')) {
      const text = node.value ?? node.textContent;
      const { left, right } = node.getBoundingClientRect();
      if ((left < 0 || right > innerWidth) && !scrollsSideways(node))
        faults.push(`Off the screen: ${text}`);
      const control = node.parentElement.closest('[tabindex]');
      if (control && right > control.getBoundingClientRect().right + 1)
        faults.push(`Out of its box: ${text}`);
      if (node.scrollWidth > node.clientWidth + 1) faults.push(`Cut off: ${text}`);
      for (const part of [...node.childNodes].filter((child) => child instanceof Text)) {
        for (const { 0: word, index } of part.data.matchAll(/[\d,.:]*\d|[a-z]+/gi)) {
          const range = new Range();
          range.setStart(part, index);
          range.setEnd(part, index + word.length);
          if (
            new Set(
              [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
            ).size > 1
          )
            faults.push(`Broken word: ${word}`);
        }
      }
    }
    // A chart's strips are narrow and tall, and each has a larger control that does the same.
    const controls =
      ':is([role=button], [role=radio], [role=switch], [role=tab]):not([data-testid=dev-open], [data-testid=trends-bar], [data-testid=trends-point])';
    for (const node of shown(controls)) {
      if (Math.min(node.offsetWidth, node.offsetHeight) < 44)
        faults.push(`Too small: ${node.ariaLabel ?? node.textContent}`);
    }
    return faults;
  });
