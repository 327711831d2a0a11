import {maxHeaderSize} from 'node:http';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import sse from '@fastify/sse';
import Fastify, {LogController} from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {
  getProbeTimeoutMs,
  type ServerContext,
  type ServerDependencies,
} from './core/context';
import {EventBus} from './core/events/eventBus';
import {registerIdempotencyRoutes} from './core/idempotency/routes';
import {registerNotificationRoutes} from './core/notifications/routes';
import {registerAccessControl} from './core/sessions/accessControl';
import {registerConnectionDraining} from './http/connectionDraining';
import {
  MAX_BODY_BYTES,
  registerErrorHandlers,
  sendError,
} from './http/errorHandlers';
import {createLoggerOptions, registerRequestLogging} from './http/logging';
import {registerOpenApi} from './http/openApi';
import {compileSerializer} from './http/serializer';
import type {App} from './http/types';
import {registerAllowanceRoutes} from './modules/allowances/routes';
import {registerApprovalRoutes} from './modules/approvals/routes';
import {registerAuthRoutes} from './modules/auth/routes';
import {registerCardRoutes} from './modules/cards/routes';
import {registerCashEntryRoutes} from './modules/cashEntries/routes';
import {registerDeletionRoutes} from './modules/deletion/routes';
import {registerDeviceRoutes} from './modules/devices/routes';
import {registerFamilyRoutes} from './modules/families/routes';
import {registerFeedbackRoutes} from './modules/feedback/routes';
import {registerHealthRoute} from './modules/health/routes';
import {registerHistoryRoutes} from './modules/history/routes';
import {registerInviteRoutes} from './modules/invites/routes';
import {registerLimitOverrideRoutes} from './modules/limitOverrides/routes';
import {registerLiveUpdateRoutes} from './modules/liveUpdates/routes';
import {registerMetalRoutes} from './modules/metals/routes';
import {registerMetrics} from './modules/metrics/routes';
import {registerMoneyRequestRoutes} from './modules/moneyRequests/routes';
import {registerOverviewRoutes} from './modules/overviews/routes';
import {registerParentRoutes} from './modules/parents/routes';
import {registerQuizRoutes} from './modules/quizzes/routes';
import {registerRequestRoutes} from './modules/requests/routes';
import {registerSavingsRoutes} from './modules/savings/routes';
import {registerSpendingRoutes} from './modules/spending/routes';
import {registerSupportRoutes} from './modules/support/routes';
import {registerTaskRoutes} from './modules/tasks/routes';
import {registerTopupRoutes} from './modules/topups/routes';
import {registerTransferRoutes} from './modules/transfers/routes';
import {registerWithdrawalRoutes} from './modules/withdrawals/routes';

const ROUTE_REGISTRARS = [
  registerHealthRoute,
  registerMetrics,
  registerAuthRoutes,
  registerOverviewRoutes,
  registerFamilyRoutes,
  registerParentRoutes,
  registerDeviceRoutes,
  registerInviteRoutes,
  registerTopupRoutes,
  registerWithdrawalRoutes,
  registerTransferRoutes,
  registerIdempotencyRoutes,
  registerHistoryRoutes,
  registerMoneyRequestRoutes,
  registerRequestRoutes,
  registerApprovalRoutes,
  registerAllowanceRoutes,
  registerTaskRoutes,
  registerSavingsRoutes,
  registerCardRoutes,
  registerLimitOverrideRoutes,
  registerSpendingRoutes,
  registerCashEntryRoutes,
  registerMetalRoutes,
  registerQuizRoutes,
  registerNotificationRoutes,
  registerLiveUpdateRoutes,
  registerFeedbackRoutes,
  registerDeletionRoutes,
  registerSupportRoutes,
];

export interface Server {
  app: App;
  context: ServerContext;
}

export async function createServer(
  dependencies: ServerDependencies,
): Promise<Server> {
  const {config, database, clock} = dependencies;
  const app: App = Fastify({
    logger: createLoggerOptions(config),
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: config.trustedProxies,
    exposeHeadRoutes: false,
    // A path parameter of any length reaches its schema, whose error names it.
    routerOptions: {maxParamLength: maxHeaderSize},
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);

  const eventBus = new EventBus(
    database,
    config.databaseUrl,
    getProbeTimeoutMs(config),
    app.log,
  );
  const context: ServerContext = {...dependencies, eventBus, logger: app.log};
  app.addHook('onReady', () => eventBus.connect());
  // Closing the bus ends the event streams, which would keep the server open.
  app.addHook('preClose', () => eventBus.close());
  registerConnectionDraining(app);
  registerRequestLogging(app);

  app.addHook('onSend', async (_request, reply) => {
    reply.header('x-server-time', clock.getTime().toISOString());
    reply.header('cache-control', 'no-store');
  });

  await app.register(helmet, {
    // No response is a page, so none may load anything.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {defaultSrc: "'none'"},
    },
  });
  await app.register(rateLimit, {global: false});
  await app.register(sse, {serializer: String});
  await registerOpenApi(app);
  registerErrorHandlers(app);
  registerAccessControl(app, context);
  for (const registerRoutes of ROUTE_REGISTRARS) {
    registerRoutes(app, context);
  }
  return {app, context};
}
