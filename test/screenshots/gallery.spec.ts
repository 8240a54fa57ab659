import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, test } from '@playwright/test';

import { DEFAULT_EDITION_IDS } from '@/domain/language';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { resolveLocale } from '@/i18n/locale';

import { SCENES as account } from './scenes/account';
import { SCENES as bible } from './scenes/bible';
import { SCENES as device } from './scenes/device';
import { SCENES as editions } from './scenes/editions';
import { SCENES as journal } from './scenes/journal';
import { SCENES as reader } from './scenes/reader';
import { SCENES as search } from './scenes/search';

const SCENES_BY_AREA = { account, bible, device, editions, journal, reader, search };
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const VARIANTS = {
  light: { language: 'en', theme: 'light', viewport: PHONE },
  dark: { language: 'en', theme: 'dark', viewport: PHONE },
  sepia: { language: 'en', theme: 'sepia', viewport: PHONE },
  arabic: { language: 'ar', theme: 'light', viewport: PHONE },
  german320: { language: 'de', theme: 'light', viewport: SMALL_PHONE },
  tablet: { language: 'en', theme: 'light', viewport: { width: 820, height: 1180 } },
  largeText: { language: 'en', theme: 'light', viewport: PHONE, fontScale: 2 },
  largeText320: { language: 'en', theme: 'light', viewport: SMALL_PHONE, fontScale: 2 },
};
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SETTLE_TIME_MS = 700;
const scenePattern = new RegExp(process.env.SCENE ?? '');

/** A browser has no font scale. This applies one, with the limits that each Text's props give a phone. */
function scaleText(fontScale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      // A limit applies within one Text, not to the other children of a component that receives it.
      if (fiber.stateNode instanceof Element && !fiber.stateNode.matches('[dir], span, textarea, input'))
        break;
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }
  const texts = [...document.querySelectorAll('[dir]:not([aria-hidden]), span, textarea, input')]
    .filter(
      (element) =>
        element.matches('textarea, input') ||
        [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
    )
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

async function waitForApp(page) {
  await page.waitForURL((url) => !url.searchParams.has('demo'), { timeout: 90_000 });
  await page.locator('#root [role]').locator('visible=true').first().waitFor();
}

function getDemoUrl({ demo = 'year', extraEditionIds = [] }, { language, theme }) {
  const editions = [...new Set([DEFAULT_EDITION_IDS[language], ...extraEditionIds])].join();
  return `/?${new URLSearchParams({ demo, language, theme, editions })}`;
}

async function captureScreen(page, variantName, name, subject?: Locator) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  const { fontScale } = VARIANTS[variantName];
  if (fontScale) await page.evaluate(scaleText, fontScale);
  await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

async function captureReadStates(page, variantName, scene) {
  for (const fault of ['loading', 'error']) {
    await page.evaluate((value) => localStorage.setItem('readFault', value), fault);
    await page.goto(scene.path);
    await waitForApp(page);
    await captureScreen(page, variantName, `${scene.name}-${fault}`);
  }
  await page.evaluate(() => localStorage.removeItem('readFault'));
}

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({
      viewport: variant.viewport,
      locale: variant.language,
      colorScheme: variant.theme === 'dark' ? 'dark' : 'light',
    });

    for (const [area, scenes] of Object.entries(SCENES_BY_AREA)) {
      test(area, async ({ page }) => {
        const { t } = createI18n(createFormatters(resolveLocale(variant.language, [], null)));
        let loadedDemoUrl;
        await page.addInitScript((value) => localStorage.setItem('fontScale', value), variant.fontScale ?? 1);
        page.on('pageerror', (error) => expect.soft(error).toBeUndefined());

        for (const scene of scenes.filter(({ name }) => scenePattern.test(name))) {
          if (getDemoUrl(scene, variant) !== loadedDemoUrl) {
            loadedDemoUrl = getDemoUrl(scene, variant);
            await page.goto(loadedDemoUrl, { waitUntil: 'commit' });
            await waitForApp(page);
          }
          if (scene.hasReadStates) await captureReadStates(page, variantName, scene);
          await page.goto(scene.path);
          await waitForApp(page);
          await scene.prepare?.(page, t);
          await captureScreen(page, variantName, scene.name, scene.getSubject?.(page, t));
          if (scene.prepare) {
            loadedDemoUrl = undefined;
            await page.evaluate(() => localStorage.removeItem('readFault'));
            await page.unrouteAll({ behavior: 'ignoreErrors' });
            await page.context().setOffline(false);
          }
        }
      });
    }
  });
}
