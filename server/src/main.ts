import {createServer} from './createServer';
import {createDatabase} from './database/createDatabase';
import {migrateDatabase} from './database/migrateDatabase';
import {parseEnvironment} from './environment';
import {createHttpCardIssuer} from './gateways/cardIssuer';
import {createHttpPaymentGateway} from './gateways/paymentGateway';
import {createKannelSmsGateway} from './gateways/smsGateway';
import {scheduleJobs} from './jobs/scheduleJobs';

async function startServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const database = createDatabase(environment.DATABASE_URL);
  await migrateDatabase(database);

  const {app, context} = await createServer({
    database,
    clock: {getTime: () => new Date()},
    smsGateway: createKannelSmsGateway({
      url: environment.SMS_GATEWAY_URL,
      username: environment.SMS_GATEWAY_USERNAME,
      password: environment.SMS_GATEWAY_PASSWORD,
      senderId: environment.SMS_SENDER_ID,
    }),
    paymentGateway: createHttpPaymentGateway({
      url: environment.PAYMENT_GATEWAY_URL,
      token: environment.PAYMENT_GATEWAY_TOKEN,
    }),
    cardIssuer: createHttpCardIssuer({
      url: environment.CARD_ISSUER_URL,
      token: environment.CARD_ISSUER_TOKEN,
    }),
    config: {
      databaseUrl: environment.DATABASE_URL,
      hashSecret: environment.HASH_SECRET,
      operationsToken: environment.OPERATIONS_TOKEN,
      trustedProxies: environment.TRUSTED_PROXIES,
      publicRequestsPerMinute: environment.PUBLIC_REQUESTS_PER_MINUTE,
      logLevel: environment.LOG_LEVEL,
    },
  });
  await app.listen({host: environment.HOST, port: environment.PORT});
  const stopJobs = scheduleJobs(context);

  async function stopServer(): Promise<void> {
    await Promise.all([app.close(), stopJobs()]);
    await database.destroy();
  }
  process.once('SIGTERM', () => stopServer().catch(exitWithError));
  process.once('SIGINT', () => stopServer().catch(exitWithError));
}

function exitWithError(error: Error): never {
  console.error(error.message || error);
  process.exit(1);
}

startServer().catch(exitWithError);
