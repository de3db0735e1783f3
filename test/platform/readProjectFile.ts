import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath: string): string {
  return path.resolve(__dirname, '../..', relativePath);
}

/** Removes XML comments, so that a commented-out setting does not pass a test. */
export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8').replace(
    /<!--.*?-->/gs,
    '',
  );
}

/** Joins the text of every file under `directory` whose path matches `pattern`. */
export function readProjectFiles(directory: string, pattern: RegExp): string {
  return readdirSync(resolveProjectPath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => readProjectFile(`${directory}/${filePath}`))
    .join('\n');
}
