import type { BrowserContext, Page } from '@playwright/test';

/** Makes `useWindowDimensions()` report a `fontScale` of 2. react-native-web hard-codes it as 1. */
export const overrideFontScale = (context: BrowserContext) =>
  context.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll('fontScale:1', 'fontScale:2') });
  });

/** Doubles the text on the page, up to each element's `maxFontSizeMultiplier`, as a phone at 200% does. */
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
