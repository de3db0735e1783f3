import {stat} from 'node:fs/promises';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
  readText,
  runProgram,
  runReactNativeCli,
} from './project.mjs';

const MAX_MEGABYTE_COUNT = 8;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function isDevelopmentFile(sourcePath) {
  const relativePath = path.relative(PROJECT_DIRECTORY, sourcePath);
  return DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]);
}

/** Throws when the release bundle holds development code or is too large. */
export async function buildBytecode(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // Like the native builds, this leaves minification to hermesc.
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const {sources} = JSON.parse(await readText(sourceMapPath));
  const developmentFiles = sources.filter(isDevelopmentFile);
  if (developmentFiles.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentFiles.join(', ')}`,
    );
  }

  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  await runProgram(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabyteCount = (await stat(bytecodePath)).size / 1_000_000;
  if (megabyteCount >= MAX_MEGABYTE_COUNT) {
    throw new RangeError(
      `The ${platform} bytecode must be under ${MAX_MEGABYTE_COUNT} MB, measured ${megabyteCount.toFixed(2)} MB`,
    );
  }
  return {megabyteCount, moduleCount: sources.length};
}
