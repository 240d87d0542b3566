import type { Page } from '@playwright/test';

/** Real touch events, which `locator.tap` cannot overlap. */
export async function createTouchscreen(page: Page, cellCodes: string[]) {
  const session = await page.context().newCDPSession(page);
  const centers = new Map<string, { x: number; y: number }>();
  for (const cellCode of cellCodes) {
    const box = await page.getByTestId(`cell-tile-${cellCode}`).boundingBox();
    if (!box) throw new Error(`The tile of cellCode "${cellCode}" is not visible`);
    centers.set(cellCode, { x: box.x + box.width / 2, y: box.y + box.height / 2 });
  }

  /** Puts one finger on each tile in turn, then lifts them all. */
  async function touchTiles(...touchedCodes: string[]) {
    const touchPoints = [];
    for (const [id, cellCode] of touchedCodes.entries()) {
      const center = centers.get(cellCode);
      touchPoints.push({ id, x: center.x + id * 10, y: center.y });
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  return { touchTiles };
}
