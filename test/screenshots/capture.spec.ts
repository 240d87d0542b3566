import path from 'node:path';
import { test } from '../browser';
import { runScenario } from './run-scenario';
import { loadScenarios } from './scenario';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const variantPattern = new RegExp(process.env.VARIANTS ?? '');
const variants = VARIANTS.filter(({ name }) => variantPattern.test(name));

for (const scenario of loadScenarios()) {
  test(scenario.name, ({ page }) =>
    runScenario(page, scenario, variants, ({ name }) =>
      page.screenshot({ path: path.join(OUTPUT_DIRECTORY, scenario.name, `${name}.png`) }),
    ),
  );
}
