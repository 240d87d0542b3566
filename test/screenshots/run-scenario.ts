import { expect, openApp, type Page } from '../browser';
import { auditScreen } from './audit';
import { getUserTextPrefixes, type Scenario } from './scenario';
import { createVariantSwitcher, type Variant } from './variants';

/** Prepares the scenario once, audits it in each variant, and fails with the list of defects. */
export async function runScenario(
  page: Page,
  scenario: Scenario,
  variants: Variant[],
  onVariantShown?: (variant: Variant) => Promise<unknown>,
) {
  await scenario.beforeOpen?.(page);
  await (scenario.launch ? scenario.launch(page) : openApp(page, scenario));
  await scenario.prepare?.(page);
  const showVariant = await createVariantSwitcher(page);

  const variantNamesByDefect = new Map<string, string[]>();
  for (const variant of variants) {
    await showVariant(variant);
    await onVariantShown?.(variant);
    for (const defect of await auditScreen(page, getUserTextPrefixes(scenario))) {
      variantNamesByDefect.set(defect, [...(variantNamesByDefect.get(defect) ?? []), variant.name]);
    }
  }
  const defects = [...variantNamesByDefect].map(
    ([defect, names]) => `${defect} in ${names.join(', ')}`,
  );
  expect(defects, `defects of ${scenario.name}`).toEqual([]);
}
