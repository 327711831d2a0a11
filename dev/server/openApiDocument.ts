import {createServer} from '../../server/src/createServer';
import {createDatabase} from '../../server/src/database/createDatabase';
import {getDevDatabaseUrl} from '../databases';
import {FakeClock} from '../fakes/FakeClock';
import {buildDevConfig, createFakeGateways} from './createDevServer';

/** Describes the production routes. */
export async function buildOpenApiDocument(): Promise<object> {
  const databaseUrl = getDevDatabaseUrl();
  const {app} = await createServer({
    database: createDatabase(databaseUrl),
    config: buildDevConfig(databaseUrl),
    clock: new FakeClock('stopped'),
    ...createFakeGateways(),
  });
  await app.ready();
  const document = app.swagger();
  await app.close();
  return document;
}
