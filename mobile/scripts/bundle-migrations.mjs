// Collects drizzle-kit's SQL files into one JSON file, which Metro, Jest and Node all import without a plugin.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const statementsByMigration = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify(statementsByMigration, null, 2)}\n`);
