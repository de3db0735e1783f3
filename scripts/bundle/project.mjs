import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/bundle');
export const PLATFORMS = ['android', 'ios'];

const MAX_OUTPUT_BYTE_COUNT = 64_000_000;

/** Resolves with standard output. A failure's message includes standard error. */
export async function runProgram(program, programArguments) {
  const {stdout} = await promisify(execFile)(program, programArguments, {
    cwd: PROJECT_DIRECTORY,
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
  return stdout;
}

export function runReactNativeCli(cliArguments) {
  return runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    ...cliArguments,
  ]);
}

/** A relative `filePath` is resolved against the project directory. */
export function readText(filePath) {
  return readFile(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}
