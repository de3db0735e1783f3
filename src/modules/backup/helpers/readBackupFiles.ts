import {z} from 'zod';
import type {Identified} from '@database/defineTable';
import type {FileSystem} from '@services/types';
import {BACKUP_TABLES} from '../tables';
import {
  FORMAT_VERSION,
  MANIFEST_DIGEST_NAME,
  MANIFEST_NAME,
  manifestSchema,
  type DataFile,
  type Manifest,
  type Page,
} from '../types';
import {BackupError} from './BackupError';

const MAX_TEXT_BYTE_COUNT = 128e6;

const versionSchema = z.object({formatVersion: z.int()});

async function readBoundedText(
  files: FileSystem,
  path: string,
): Promise<string> {
  const byteCount = await files.getByteCount(path);
  if (byteCount > MAX_TEXT_BYTE_COUNT) {
    throw new BackupError(
      'invalidContent',
      `${path} must hold at most ${MAX_TEXT_BYTE_COUNT} bytes, received ${byteCount}`,
    );
  }
  return files.readText(path);
}

function parseJson<Value>(
  json: string,
  schema: z.ZodType<Value>,
  fileName: string,
): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // The original message can quote decrypted text.
    throw new BackupError(
      'invalidContent',
      `${fileName} does not match its schema`,
    );
  }
}

export async function checkDigest(
  files: FileSystem,
  directory: string,
  {fileName, sha256}: DataFile,
): Promise<void> {
  const path = `${directory}/${fileName}`;
  if (!(await files.exists(path)) || (await files.getSha256(path)) !== sha256) {
    throw new BackupError(
      'unreadable',
      `${fileName} is missing or does not match its SHA-256 digest`,
    );
  }
}

export async function readManifest(
  files: FileSystem,
  directory: string,
): Promise<Manifest> {
  await checkDigest(files, directory, {
    fileName: MANIFEST_NAME,
    // Damaged bytes may not be valid UTF-8; the empty digest matches nothing.
    sha256: await readBoundedText(
      files,
      `${directory}/${MANIFEST_DIGEST_NAME}`,
    ).catch(() => ''),
  });
  const json = await readBoundedText(files, `${directory}/${MANIFEST_NAME}`);
  const {formatVersion} = parseJson(json, versionSchema, MANIFEST_NAME);
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  return parseJson(json, manifestSchema, MANIFEST_NAME);
}

/** Returns the page's rows, validated by the schema of their table. */
export async function readPage(
  files: FileSystem,
  directory: string,
  {fileName, tableName, rowCount}: Page,
): Promise<Identified[]> {
  const table = BACKUP_TABLES.find(({name}) => name === tableName);
  if (!table) {
    throw new BackupError(
      'invalidContent',
      `tableName of ${fileName} is not a known table`,
    );
  }
  return parseJson(
    await readBoundedText(files, `${directory}/${fileName}`),
    z.array(table.schema).length(rowCount),
    fileName,
  );
}
