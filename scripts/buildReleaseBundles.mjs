// Builds each platform's release bundle into build/, checks its sources and compiles it for Hermes.
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'e2e'];
const HERMESC_PATHS_BY_OS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const resolvePackageFile = (packageName, filePath) =>
  path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);

const runCommand = (executable, commandArguments) =>
  execFileSync(executable, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });

const buildBundle = ({ platform, bundlePath, sourceMapPath }) =>
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle also leave minification to hermesc.
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);

const assertNoDevelopmentSources = ({ platform, sourceMapPath }) => {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenPaths = sources
    .map((source) => path.relative(PROJECT_DIRECTORY, source))
    .filter((sourcePath) => FORBIDDEN_DIRECTORIES.includes(sourcePath.split(path.sep)[0]));
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development files: ${forbiddenPaths.join(', ')}`,
    );
  }
};

const compileBundle = ({ bundlePath, bytecodePath }) => {
  const hermescPath = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_PATHS_BY_OS[process.platform]}`,
  );
  // -w hides the warnings about globals that React Native defines at run time.
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
};

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  rmSync(outputDirectory, { recursive: true, force: true });
  buildBundle({ platform, bundlePath, sourceMapPath });
  assertNoDevelopmentSources({ platform, sourceMapPath });
  compileBundle({ bundlePath, bytecodePath });
  console.log(`Compiled ${path.relative(PROJECT_DIRECTORY, bytecodePath)}`);
}
