/** Locators and gestures for one phone. Screens below the top one stay mounted, so only visible elements match. */
export const createAppDriver = (page) => {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = (name) => getByRole('button', name);

  return {
    page,
    getByRole,
    getButton,
    getText: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':visible:not([aria-hidden="true"] *)')),
    getCard: (text) => page.getByRole('article').filter({ hasText: text }),
    getSheet: () => page.getByRole('dialog'),
    pressButton: (name) => getButton(name).click(),
    /** Chooses a menu item and presses the confirmation button of the same name. */
    confirmMenuItem: async (name) => {
      const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
      await button.click();
      await page.getByRole('dialog').getByRole('heading').waitFor();
      await button.click();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
    selectTab: (name) => getByRole('tab', name).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),
    fillSearch: (text) => page.getByRole('searchbox').fill(text),
    chooseFile: async (name, content) => {
      const fileChooserEvent = page.waitForEvent('filechooser');
      await getButton('Choose a file').click();
      const fileChooser = await fileChooserEvent;
      await fileChooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    scrollBy: async (distance) => {
      await page.mouse.move(10, page.viewportSize().height / 2);
      await page.mouse.wheel(0, distance);
    },
  };
};
