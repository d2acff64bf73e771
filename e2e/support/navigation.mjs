export const openSettingsItem = async (app, name) => {
  await app.selectTab('Settings');
  await app.pressButton(name);
};

export const openAdminSection = async (app, sectionName) => {
  await openSettingsItem(app, /^Admin/);
  await app.selectTab(new RegExp(`^${sectionName}`));
};

export const searchCatalog = async (app, text) => {
  await app.pressButton('Add');
  await app.fillSearch(text);
};

export const openCompose = async (app, manga) => {
  await searchCatalog(app, manga.title);
  await app.pressButton(new RegExp(`^${manga.title} ${manga.author}`));
};

export const openMangaFromFeed = (app, title) =>
  app
    .getByRole('link', new RegExp(`^${title}`))
    .first()
    .click();

/** Pressing the active tab refreshes it. The preview has no pull gesture. */
export const refreshFeed = (app) => app.selectTab('Public');
