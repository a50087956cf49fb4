import { expect } from '@playwright/test';

/** Waits until the page has stopped changing, so that what is drawn late is checked too. */
export function settled(page) {
  return page.evaluate(async () => {
    for (let before; before !== document.body.innerHTML;) {
      before = document.body.innerHTML;
      await scheduler.postTask(() => undefined, { priority: 'background', delay: 80 });
    }
  });
}

/** Text that is cut off or runs off the side, sideways scrolling, and targets too small for a thumb. */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const faults = [];
    for (const element of document.querySelectorAll('body *:not(svg *)')) {
      if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
      const { left, right, width, height, bottom } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent.slice(0, 40);
      const isText = element.dir === 'auto';
      if (isText && (left < -1 || right > innerWidth + 1)) faults.push(`off the side: ${name}`);
      if (isText && element.scrollHeight > height + 8 && !element.style.webkitLineClamp)
        faults.push(`cut off: ${name}`);
      if (
        /auto|scroll/.test(getComputedStyle(element).overflowY) &&
        element.scrollWidth > element.clientWidth + 1
      )
        faults.push(`too wide: ${name}`);
      if (
        element.matches(
          ':not(input):is(button, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link])',
        ) &&
        Math.min(width, height) < 43.5
      )
        faults.push(`small target: ${name}`);
      if (/^(Next|Check|Finish)$/.test(element.ariaLabel) && bottom > innerHeight)
        faults.push(`out of view: ${name}`);
    }
    return faults;
  });
}

/**
 * A browser has no system text size, so this does what a phone does: it reports the scale to the
 * app and multiplies every text's size by it, up to that text's `maxFontSizeMultiplier`.
 */
export async function enlargeText(page, scale) {
  await page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    expect(script).toContain('fontScale:1');
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1', `fontScale:${scale}`),
    });
  });
  await page.addInitScript((most) => {
    const enlarge = () => {
      for (const text of document.querySelectorAll(
        '[dir=auto]:not([aria-hidden]):not([data-enlarged])',
      )) {
        let fiber = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))];
        let limit;
        for (let depth = 0; depth < 6; depth++, fiber = fiber.return)
          limit ??= fiber.memoizedProps.maxFontSizeMultiplier;
        text.dataset.enlarged = 'yes';
        text.style.zoom = Math.min(most, limit ?? most);
      }
    };
    new MutationObserver(enlarge).observe(document, { childList: true, subtree: true });
  }, scale);
}
