import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

/** Builds the preview once for all workers, and returns the teardown function. */
export default async function buildPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'atogaki-preview-'));
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  // React reports its warnings only in a development build.
  process.env.NODE_ENV ??= 'development';
  await build({
    configFile: fileURLToPath(new URL('../../dev/vite.config.mjs', import.meta.url)),
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false },
  });
  return () => rm(outputDirectory, { recursive: true });
}
