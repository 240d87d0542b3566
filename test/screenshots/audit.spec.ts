import { test } from '../browser';
import { runScenario } from './run-scenario';
import { loadScenarios } from './scenario';
import { VARIANTS } from './variants';

// The shortest and the narrowest layout, which between them have both themes and large text.
const AUDITED_VARIANT_NAMES = ['844x390-dark', 'large-text'];
const variants = VARIANTS.filter(({ name }) => AUDITED_VARIANT_NAMES.includes(name));

for (const scenario of loadScenarios()) {
  test(scenario.name, ({ page }) => runScenario(page, scenario, variants));
}
