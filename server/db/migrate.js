import fs from 'node:fs/promises';
import { Migrator } from 'kysely';

const folder = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const load = async (file) => [file.replace(/\.js$/, ''), await import(new URL(file, folder))];
  return Object.fromEntries(await Promise.all((await fs.readdir(folder)).map(load)));
}

/** Brings the schema up to the newest migration, or to the one named. Servers that start together take turns. */
export async function migrate(db, toName) {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await (toName ? migrator.migrateTo(toName) : migrator.migrateToLatest());
  if (error) throw error;
}
