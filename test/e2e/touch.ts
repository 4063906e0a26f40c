import type { Locator } from '@playwright/test';

const MOVE_STEP_PX = 5;

/** Starts a touch at the center of `target`. Playwright's own touch input can only tap. */
export async function startTouch(target: Locator) {
  // A trial tap waits until `target` is stable and uncovered.
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

  return {
    /** A negative `distance` moves left. */
    async moveHorizontally(distance: number) {
      for (let offset = 0; offset < Math.abs(distance); offset += MOVE_STEP_PX) {
        point.x += Math.sign(distance) * MOVE_STEP_PX;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },

    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function swipeRow(row: Locator, direction: 'left' | 'right') {
  const touch = await startTouch(row);
  await touch.moveHorizontally(direction === 'left' ? -140 : 140);
  await touch.release();
}
