import path from 'node:path';
import { openApp, test } from '../browser';
import { loadScenarios } from './scenario';
import { createVariantSwitcher, VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const variantPattern = new RegExp(process.env.VARIANTS ?? '');

for (const scenario of loadScenarios()) {
  test(scenario.name, async ({ page }) => {
    await scenario.beforeOpen?.(page);
    await openApp(page, scenario);
    await scenario.prepare?.(page);
    const showVariant = await createVariantSwitcher(page);

    for (const variant of VARIANTS.filter(({ name }) => variantPattern.test(name))) {
      await showVariant(variant);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, scenario.name, `${variant.name}.png`),
      });
    }
  });
}
