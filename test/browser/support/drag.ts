import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** The middle of an element, or a point that far from its left edge. */
export async function pointOn(element: Locator, fromLeft?: number): Promise<Point> {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + (fromLeft ?? width / 2), y: y + height / 2 };
}

export async function dragByMouse(source: Locator, target: Locator) {
  const { mouse } = source.page();
  const [from, to] = [await pointOn(source), await pointOn(target)];
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 20 });
  await mouse.up();
}

/** Puts a finger down through the browser's own input, so that it competes with scrolling as a real one does. */
export async function touchAt(page: Page, from: Point) {
  const input = await page.context().newCDPSession(page);
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  return {
    async moveTo(to: Point, steps = 15) {
      for (let step = 1; step <= steps; step++) {
        const along = (axis: 'x' | 'y') => from[axis] + ((to[axis] - from[axis]) * step) / steps;
        await input.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x: along('x'), y: along('y') }],
        });
      }
      from = to;
    },
    lift: () => input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}
