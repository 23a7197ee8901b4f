import { userInfo } from 'node:os';

import pg from 'pg';

import { MissingPrerequisiteError } from './prerequisites.ts';

/** `DATABASE_URL`, or the development database of a local PostgreSQL server as the current user. */
export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/dotori`;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error: unknown) => {
    const { host } = new URL(databaseUrl);
    throw new MissingPrerequisiteError(
      `Cannot connect to PostgreSQL at ${host} (${String(error)}). Start it or set DATABASE_URL.`,
    );
  });
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const rows = await queryDatabase(maintenanceUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) await queryDatabase(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), `DROP DATABASE ${identifier} WITH (FORCE)`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}
