import type {FastifyServerOptions} from 'fastify';
import pg from 'pg';
import type {App} from './types';

const DATA_EXCEPTION_CLASS = '22';

export interface LogConfig {
  logLevel: string;
  logStream?: {write(line: string): void};
}

/** The message of a PostgreSQL data exception quotes the rejected value. */
function getLoggableMessage(error: Error): string {
  return error instanceof pg.DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS)
    ? `data exception in ${error.routine}`
    : error.message;
}

/**
 * The serializers are allowlists. A URL can hold a phone number, and the
 * `detail` of a PostgreSQL error holds row values, so neither is logged.
 */
export function createLoggerOptions(
  config: LogConfig,
): FastifyServerOptions['logger'] {
  return {
    level: config.logLevel,
    stream: config.logStream,
    serializers: {
      req: request => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: error => {
        const message = getLoggableMessage(error);
        return {
          type: error.name,
          code: error.code,
          message,
          stack: error.stack?.replace(error.message, message) ?? '',
        };
      },
    },
  };
}

/** Logs one line for each request, in place of Fastify's two. */
export function registerRequestLogging(app: App): void {
  app.addHook('onResponse', async (request, reply) => {
    request.log.info(
      {
        req: request,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
  });
}
