import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PAGE_COLOURS = { dark: 'rgb(13, 13, 13)', light: 'rgb(248, 250, 252)' };

export async function showTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    PAGE_COLOURS[colorScheme],
  );
}

/** Runs all of axe's default rules on what is showing, in both themes. */
export async function expectAccessible(page: Page, screen = 'The screen') {
  for (const theme of ['dark', 'light'] as const) {
    await showTheme(page, theme);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`),
    );
    expect.soft(found, `${screen}, ${theme}`).toEqual([]);
  }
}

/** Sets the browser's font size to 200%, from the next load on. */
export async function doubleTextSize(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

// Text in a row that scrolls sideways may lie beyond the window's edge.
const CUT_OFF_TEXT = `[...document.querySelectorAll('[dir=auto]')]
  .filter((text) => text.checkVisibility())
  .filter((text) => !text.closest('[aria-hidden=true], [role=toolbar]'))
  .filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return left < -1 || right > innerWidth + 1;
  })
  .map((text) => text.textContent)`;

export async function expectTextFits(page: Page, screen = 'The screen') {
  expect.soft(await page.evaluate(CUT_OFF_TEXT), screen).toEqual([]);
}
