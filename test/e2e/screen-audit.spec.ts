import { expect, test } from '../browser';
import { auditScreen } from '../screenshots/audit';

const ELLIPSIS_STYLE =
  'width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';

const DEFECTS_BY_MARKUP = {
  [`<div style="${ELLIPSIS_STYLE}">Lymphocyte</div>`]: ['truncated text: "Lymphocyte"'],
  '<div style="height: 8px; overflow: hidden">Band</div>': ['clipped text: "Band"'],
  '<div style="width: 40px; overflow-wrap: break-word">Monocyte</div>': [
    'line break inside a word: "Monocyte"',
  ],
  '<div style="color: #777">Blast</div>': ['contrast of 4.48: "Blast"'],
  '<div style="opacity: 0.2"><div>Blast</div></div>': ['contrast of 1.61: "Blast"'],
  '<button style="width: 44px; height: 44px"></button>': ['control without a label: "button"'],
  '<div tabindex="0" style="height: 44px">Save</div>': ['control without a role: "Save"'],
  '<button style="width: 60px; height: 43px">Save</button>': ['touch target of 60x43: "Save"'],
};

for (const [markup, expectedDefects] of Object.entries(DEFECTS_BY_MARKUP)) {
  test(`the audit reports ${expectedDefects}`, async ({ page }) => {
    await page.setContent(markup);
    expect(await auditScreen(page)).toEqual(expectedDefects);
  });
}

test('the audit accepts an ellipsis in user text', async ({ page }) => {
  await page.setContent(`<div style="${ELLIPSIS_STYLE}">ACC-2027-000123</div>`);
  expect(await auditScreen(page, ['ACC-2027'])).toEqual([]);
});

test('the audit accepts text that can be scrolled into view', async ({ page }) => {
  await page.setContent('<div style="height: 8px; overflow-y: auto">Band</div>');
  expect(await auditScreen(page)).toEqual([]);
});
