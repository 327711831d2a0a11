import type {FastifyBaseLogger} from 'fastify';
import {DatabasePool, type Database} from '../database/createDatabase';
import type {CardIssuer} from '../gateways/cardIssuer';
import type {Clock} from '../gateways/clock';
import type {PaymentGateway} from '../gateways/paymentGateway';
import type {SmsGateway} from '../gateways/smsGateway';
import type {LogConfig} from '../http/logging';
import type {EventBus} from './events/eventBus';

export interface ServerConfig extends LogConfig {
  /** The address of `database`, for the connection that listens for events. */
  databaseUrl: string;
  /** The key of the hashes of one-time codes and phone numbers. */
  hashSecret: string;
  operationsToken: string;
  /** The card issuer's token, which opens only card events. */
  cardEventsToken?: string;
  grievanceContact?: string;
  databaseTimeoutMs: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** The limit for one IP address on each route that needs no token. */
  publicRequestsPerMinute: number;
  /** Shared between all processes. */
  hourlySmsLimits: {codesPerAddress: number; codes: number; alerts: number};
}

export interface ServerDependencies {
  database: DatabasePool;
  clock: Clock;
  smsGateway: SmsGateway;
  paymentGateway: PaymentGateway;
  cardIssuer: CardIssuer;
  config: ServerConfig;
}

export interface ServerContext extends ServerDependencies {
  eventBus: EventBus;
  logger: FastifyBaseLogger;
}

export interface JobContext extends ServerContext {
  /** True once the run's deadline has passed or the server is shutting down. The next run continues its work. */
  shouldStop(): boolean;
}

/** How long a health check or a heartbeat waits for PostgreSQL. */
export function getProbeTimeoutMs({databaseTimeoutMs}: ServerConfig): number {
  return databaseTimeoutMs / 4;
}

/** A database and the instant at which a request or a job reads it. */
export interface QueryContext {
  database: Database;
  now: Date;
}

export function createQueryContext({
  database,
  clock,
}: ServerContext): QueryContext {
  return {database, now: clock.getTime()};
}
