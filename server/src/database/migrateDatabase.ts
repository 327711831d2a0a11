import {Migrator, sql, type Migration} from 'kysely';
import type {Database} from './createDatabase';
import {FAMILIES_SQL} from './migrations/001_families';
import {LEDGER_SQL} from './migrations/002_ledger';
import {NOTIFICATIONS_SQL} from './migrations/003_notifications';
import {ALLOWANCES_SQL} from './migrations/004_allowances';
import {TASKS_SQL} from './migrations/005_tasks';
import {CARDS_SQL} from './migrations/006_cards';
import {METALS_SQL} from './migrations/007_metals';
import {QUIZZES_SQL} from './migrations/008_quizzes';
import {STORED_VALUES_SQL} from './migrations/009_stored_values';
import {OUTCOMES_SQL} from './migrations/010_outcomes';
import {DISPLAY_NAMES_SQL} from './migrations/011_display_names';
import {TWO_PARENTS_SQL} from './migrations/012_two_parents';
import {TASK_SCHEDULES_SQL} from './migrations/013_task_schedules';
import {CARD_PAYMENTS_SQL} from './migrations/014_card_payments';
import {SAVINGS_GOALS_SQL} from './migrations/015_savings_goals';
import {CASH_ENTRIES_SQL, indexHistory} from './migrations/016_cash_and_search';
import {WALLET_FUNDING_SQL} from './migrations/017_wallet_funding';
import {OPERATIONS_SQL} from './migrations/018_operations';
import {LANGUAGES_SQL} from './migrations/019_languages';

function createMigration(
  statements: string,
  migrateData?: Migration['up'],
): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
      await migrateData?.(database);
    },
  };
}

// A released migration never changes. Append a new one.
const MIGRATIONS = {
  '001_families': createMigration(FAMILIES_SQL),
  '002_ledger': createMigration(LEDGER_SQL),
  '003_notifications': createMigration(NOTIFICATIONS_SQL),
  '004_allowances': createMigration(ALLOWANCES_SQL),
  '005_tasks': createMigration(TASKS_SQL),
  '006_cards': createMigration(CARDS_SQL),
  '007_metals': createMigration(METALS_SQL),
  '008_quizzes': createMigration(QUIZZES_SQL),
  '009_stored_values': createMigration(STORED_VALUES_SQL),
  '010_outcomes': createMigration(OUTCOMES_SQL),
  '011_display_names': createMigration(DISPLAY_NAMES_SQL),
  '012_two_parents': createMigration(TWO_PARENTS_SQL),
  '013_task_schedules': createMigration(TASK_SCHEDULES_SQL),
  '014_card_payments': createMigration(CARD_PAYMENTS_SQL),
  '015_savings_goals': createMigration(SAVINGS_GOALS_SQL),
  '016_cash_and_search': createMigration(CASH_ENTRIES_SQL, indexHistory),
  '017_wallet_funding': createMigration(WALLET_FUNDING_SQL),
  '018_operations': createMigration(OPERATIONS_SQL),
  '019_languages': createMigration(LANGUAGES_SQL),
};

export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: {getMigrations: async () => MIGRATIONS},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
