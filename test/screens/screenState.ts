import type { Page } from '@playwright/test';

/** The name of a button to press, or any other action. */
export type Step = string | RegExp | ((app, page: Page) => Promise<unknown>);

export type ScreenState = {
  /** Also names the screenshot files. */
  name: string;
  scenario: 'default' | 'demo' | 'large' | 'corrupt';
  steps: Step[];
  /** A text or label that is visible once the steps have reached the state. */
  expectedText: string | RegExp;
};

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Runs in the page. Keeps toasts and banners on screen, however slow the machine is. */
function disableLongTimeouts() {
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (callback, delayMs, ...parameters) =>
    delayMs >= 5000 ? 0 : setTimeout(callback, delayMs, ...parameters);
}

/** Runs in the page. A layout pass or a refetch can start a few frames after its cause. */
async function waitForIdleFrames() {
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => {
    idleFrameCount = 0;
  });
  observer.observe(document, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  while (idleFrameCount < 6) {
    await new Promise(requestAnimationFrame);
    const images = [...document.images];
    // A lazy image outside the viewport would never complete.
    images.forEach(image => image.removeAttribute('loading'));
    const isLoading = images.some(image => !image.complete);
    idleFrameCount = isLoading ? 0 : idleFrameCount + 1;
  }
  observer.disconnect();
}

export function waitForStableScreen(page: Page) {
  return page.evaluate(waitForIdleFrames);
}

export async function openScreenState(app, page: Page, state: ScreenState) {
  await page.addInitScript(disableLongTimeouts);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openScenario(state.scenario);
  for (const step of state.steps) {
    await (typeof step === 'function'
      ? step(app, page)
      : app.pressButton(step));
  }
  await page
    .getByText(state.expectedText, { exact: true })
    .or(page.getByLabel(state.expectedText, { exact: true }))
    .filter({ visible: true })
    .first()
    .waitFor();
}
