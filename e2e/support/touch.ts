import {setTimeout as sleep} from 'node:timers/promises';
import type {Locator} from '@playwright/test';

const HOLD_MS = 700;
const STEPS = 12;
const FRAME_MS = 20;

export const centreOf = async (target: Locator) => {
  await target.tap({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

/** One finger, through CDP, so that the browser decides what scrolls. */
const stroke = async (target: Locator, {dx = 0, dy = 0}, holdMs: number) => {
  const {x, y} = await centreOf(target);
  const page = target.page();
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    cdp.send('Input.dispatchTouchEvent', {type, touchPoints});

  await touch('touchStart', {x, y});
  if (holdMs) {
    // On the page's own timers, so a busy page still sees its long press first.
    await page.evaluate(async ms => {
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve, ms));
      await new Promise(requestAnimationFrame);
    }, holdMs);
  }
  if (dx || dy) {
    for (let step = 1; step <= STEPS; step += 1) {
      const part = step / STEPS;
      await touch('touchMove', {x: x + dx * part, y: y + dy * part});
      await sleep(FRAME_MS);
    }
    await sleep(holdMs / 2);
  }
  await touch('touchEnd');
  await cdp.detach();
};

export const longPress = (target: Locator) => stroke(target, {}, HOLD_MS);

export const swipe = (target: Locator, by: {dx?: number; dy?: number}) =>
  stroke(target, by, 0);

/** Holds `target`, carries it to the centre of `destination` and lets go. */
export const drag = async (target: Locator, destination: Locator) => {
  // Finding either may scroll, so both are brought into view before measuring.
  await destination.scrollIntoViewIfNeeded();
  const from = await centreOf(target);
  const to = await centreOf(destination);
  await stroke(target, {dx: to.x - from.x, dy: to.y - from.y}, HOLD_MS);
};
