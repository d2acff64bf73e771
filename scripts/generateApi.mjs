// Generates the app's API types and input limits from server/openapi.yaml.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { camelCase } from 'es-toolkit';
import generateTypes, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import YAML from 'yaml';

const SPEC_URL = new URL('../server/openapi.yaml', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/services/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n\n';

const writeGeneratedFile = async (fileName, source) => {
  const filepath = fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY));
  const prettierOptions = { ...(await resolveConfig(filepath)), filepath };
  await writeFile(filepath, await format(HEADER + source, prettierOptions));
};

const collectLimits = (schemas) => {
  const limitEntries = Object.entries(schemas)
    .map(([name, schema]) => [camelCase(name), schema.maxLength ?? schema.maxItems])
    .filter(([, limit]) => limit !== undefined);
  return Object.fromEntries(limitEntries);
};

const spec = YAML.parse(await readFile(SPEC_URL, 'utf8'));
const limits = collectLimits(spec.components.schemas);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeGeneratedFile('limits.js', `export const LIMITS = ${JSON.stringify(limits)};`);
await writeGeneratedFile(
  'types.d.ts',
  astToString(await generateTypes(SPEC_URL, { rootTypes: true, rootTypesNoSchemaPrefix: true })),
);
