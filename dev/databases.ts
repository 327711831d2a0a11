import {randomBytes} from 'node:crypto';
import os from 'node:os';
import pg from 'pg';

const UNDEFINED_DATABASE_CODE = '3D000';

export function getDevDatabaseUrl(): string {
  const url = new URL(
    process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/potli_dev',
  );
  // pg takes its default user from USER, which containers leave unset.
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

export async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createDatabaseFromTemplate(
  databaseUrl: string,
  quotedTemplateName = 'template0',
): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${getQuotedName(databaseUrl)} template ${quotedTemplateName} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNDEFINED_DATABASE_CODE) {
      throw error;
    }
    await createDatabaseFromTemplate(databaseUrl);
  }
}

/** Creates a database beside the dev database, empty or as a copy of `templateUrl`. Returns its address. */
export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `potli_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseFromTemplate(
    databaseUrl,
    templateUrl && getQuotedName(templateUrl),
  );
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${getQuotedName(databaseUrl)} with (force)`,
  );
}
