const buildEntry = ([title, status]) =>
  `<manga><manga_title><![CDATA[${title}]]></manga_title><my_status>${status}</my_status></manga>`;

/** Builds a MyAnimeList manga export from `[title, status]` rows. */
export const buildMyAnimeListExport = (rows) => `<?xml version="1.0" encoding="UTF-8" ?>
<myanimelist>
  <myinfo><user_export_type>2</user_export_type></myinfo>
  ${rows.map(buildEntry).join('\n')}
</myanimelist>`;
