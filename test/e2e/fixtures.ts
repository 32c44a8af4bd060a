import { expect, type Page, test as baseTest } from '@playwright/test';

function createAppDriver(page: Page) {
  const phone = page.getByRole('main');
  const getByRole = (role, name: string | RegExp) =>
    phone.getByRole(role, { name, exact: true });
  const pressButton = (name: string | RegExp) =>
    getByRole('button', name).click();
  return {
    panel: page.getByRole('complementary'),
    getByRole,
    getByText: (text: string | RegExp) =>
      phone.getByText(text, { exact: true }).filter({ visible: true }),
    openScenario: (scenario = 'default') => page.goto(`/?scenario=${scenario}`),
    openTab: (label: string) => page.getByTestId(`tab-${label}`).click(),
    pressButton,
    pressRadio: (name: string | RegExp) => getByRole('radio', name).click(),
    pressBack: () =>
      phone.getByLabel(/back$/).filter({ visible: true }).click(),
    fillField: (label: string, text: string) =>
      getByRole('textbox', label).fill(text),
    async chooseFiles(buttonName: string | RegExp, files) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(buttonName);
      await (await fileChooser).setFiles(files);
    },
  };
}

/** Provides `app`, and fails a test that logs a warning or an error to the browser console. */
export const test = baseTest.extend<{
  app: ReturnType<typeof createAppDriver>;
}>({
  app: async ({ page }, use) => {
    const consoleMessages: string[] = [];
    page.on('pageerror', error => consoleMessages.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        consoleMessages.push(message.text());
      }
    });
    await use(createAppDriver(page));
    expect(consoleMessages).toEqual([]);
  },
});

export { expect };
