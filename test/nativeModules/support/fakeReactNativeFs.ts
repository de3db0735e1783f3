// react-native-fs on a real temporary directory. Like Android, it replaces an existing target.
import {createHash} from 'node:crypto';
import {existsSync, mkdtempSync, promises as fs, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';

const rootDirectory = mkdtempSync(`${tmpdir()}/tallylark-`);

afterEach(() => rmSync(rootDirectory, {recursive: true, force: true}));

export const DocumentDirectoryPath = `${rootDirectory}/Documents`;
export const CachesDirectoryPath = `${rootDirectory}/Caches`;
export const MainBundlePath = `${rootDirectory}/Tallylark.app`;

export const exists = async (path: string) => existsSync(path);
export const mkdir = jest.fn((path: string) =>
  fs.mkdir(path, {recursive: true}),
);
export const readdir = (path: string) => fs.readdir(path);
export const readFile = (path: string, encoding: BufferEncoding) =>
  fs.readFile(path, encoding);
export const writeFile = (
  path: string,
  text: string,
  encoding: BufferEncoding,
) => fs.writeFile(path, text, encoding);
export const copyFile = jest.fn(fs.copyFile);
export const copyFileRes = jest.fn();
export const moveFile = fs.rename;
export const stat = (path: string) => fs.stat(path);
export const unlink = (path: string) => fs.rm(path, {recursive: true});
export const hash = async (path: string, algorithm: string) =>
  createHash(algorithm)
    .update(await fs.readFile(path))
    .digest('hex');
