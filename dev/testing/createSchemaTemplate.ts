import {runMaintenance} from '../../server/src/database/createDatabase';
import {migrateDatabase} from '../../server/src/database/migrateDatabase';
import {createTemporaryDatabase} from '../databases';

/** Migrates one empty database for the whole test run. Tests copy it from `POTLI_SCHEMA_TEMPLATE_URL`. */
export default async function createSchemaTemplate(): Promise<void> {
  const templateUrl = await createTemporaryDatabase();
  await runMaintenance(templateUrl, migrateDatabase);
  process.env.POTLI_SCHEMA_TEMPLATE_URL = templateUrl;
}
