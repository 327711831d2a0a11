import type {ServerConfig} from '../../server/src/core/context';
import {createServer} from '../../server/src/createServer';
import {
  createDatabase,
  DEFAULT_DATABASE_TIMEOUT_MS,
} from '../../server/src/database/createDatabase';
import {migrateDatabase} from '../../server/src/database/migrateDatabase';
import {ApiClient} from '../client/ApiClient';
import {FakeCardIssuer} from '../fakes/FakeCardIssuer';
import type {FakeClock} from '../fakes/FakeClock';
import {FakePaymentGateway} from '../fakes/FakePaymentGateway';
import {FakeSmsGateway} from '../fakes/FakeSmsGateway';
import {
  DEV_CARD_EVENTS_TOKEN,
  DEV_HASH_SECRET,
  DEV_OPERATIONS_TOKEN,
} from '../testCredentials';
import {FakeOperator} from './FakeOperator';
import {registerDevRoutes} from './devRoutes';
import {loadDevState} from './devState';
import {registerGatewayRoutes} from './gatewayRoutes';
import type {DevServer} from './types';

export const DEFAULT_HOST = '127.0.0.1';

export function createFakeGateways(): Pick<
  DevServer,
  'smsGateway' | 'paymentGateway' | 'cardIssuer'
> {
  return {
    smsGateway: new FakeSmsGateway(),
    paymentGateway: new FakePaymentGateway(),
    cardIssuer: new FakeCardIssuer(),
  };
}

export function buildDevConfig(databaseUrl: string): ServerConfig {
  return {
    databaseUrl,
    hashSecret: DEV_HASH_SECRET,
    operationsToken: DEV_OPERATIONS_TOKEN,
    cardEventsToken: DEV_CARD_EVENTS_TOKEN,
    grievanceContact: 'Grievance Officer, grievances@potli.example',
    databaseTimeoutMs: DEFAULT_DATABASE_TIMEOUT_MS,
    hourlySmsLimits: {
      codesPerAddress: 1_000_000,
      codes: 1_000_000,
      alerts: 1_000_000,
    },
    trustedProxies: [],
    publicRequestsPerMinute: 1_000_000,
    logLevel: 'error',
  };
}

/** Creates the real server with fakes for everything outside it, and the /dev routes. */
export async function createDevServer(
  databaseUrl: string,
  clock: FakeClock,
  configOverrides: Partial<ServerConfig> = {},
): Promise<DevServer> {
  const database = createDatabase(databaseUrl);
  await migrateDatabase(database);
  const fakes = {clock, ...createFakeGateways()};
  const config = {...buildDevConfig(databaseUrl), ...configOverrides};
  const {app, context} = await createServer({database, config, ...fakes});

  // `startListening` sets the client's address.
  const operations = new ApiClient('', {accessToken: config.operationsToken});
  const operator = new FakeOperator(operations, clock);
  const state = await loadDevState(database);
  if (state) {
    clock.offsetMs = state.clockOffsetMs;
    operator.prices = state.prices;
  }

  const server: DevServer = {
    app,
    context,
    ...fakes,
    operator,
    operations,
    async startListening(port = 0, host = DEFAULT_HOST) {
      operations.baseUrl = await app.listen({port, host});
      return operations.baseUrl;
    },
    async stopServer() {
      await app.close();
      await database.destroy();
    },
  };
  registerDevRoutes(server);
  registerGatewayRoutes(server);
  return server;
}
