import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { CATALOG_COLUMN_NAMES, parseCatalogFile } from '../src/parsers/parseCatalogFile.js';
import { importCatalog } from '../src/services/catalogImport.js';
import { runScript } from './runScript.js';

const parseArguments = () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean', default: false } },
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run catalog:import -- <file.csv> [--dry-run]');
  }
  // npm changes the working directory; INIT_CWD is the one in which the command was typed.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  return { filePath, isDryRun: values['dry-run'] };
};

await runScript(async (database) => {
  const { filePath, isDryRun } = parseArguments();
  const { rows, errors, ignoredColumnNames } = parseCatalogFile(await readFile(filePath));
  if (ignoredColumnNames.length > 0) {
    console.warn(
      `Ignored columns: ${ignoredColumnNames.join(', ')}. The known columns are ${CATALOG_COLUMN_NAMES.join(', ')}.`,
    );
  }
  if (errors.length > 0) {
    throw new Error([...errors, 'Nothing was imported.'].join('\n'));
  }

  const { addedCount, updatedCount, unchangedCount } = await importCatalog(database, rows, {
    isDryRun,
    onProgress: ({ savedCount, totalCount }) => console.log(`Saved ${savedCount} of ${totalCount}`),
  });
  console.log(`${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged`);
  if (isDryRun) {
    console.log('Dry run: nothing was saved.');
  }
});
