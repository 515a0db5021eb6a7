import type { Page } from '@playwright/test';

/**
 * Doubles the text on the page, up to each text's own `maxFontSizeMultiplier`, as a phone at 200% does.
 * A browser has no such setting, so `fontScale` stays 1 and layouts that read it do not adapt here.
 */
export const enlargeText = (page: Page) =>
  page.evaluate(() => {
    const changes = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ]
      .filter((element) => !element.dataset.enlarged)
      .map((element) => {
        let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: fiber?.memoizedProps.maxFontSizeMultiplier ?? 2 };
      });
    for (const { element, fontSize, lineHeight, scale } of changes) {
      element.dataset.enlarged = 'yes';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
