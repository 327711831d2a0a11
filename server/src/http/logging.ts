import type {FastifyServerOptions} from 'fastify';
import type {ServerConfig} from '../context';

/**
 * The serializers are allowlists. A URL can hold a phone number, and the
 * `detail` of a PostgreSQL error holds row values, so neither is logged.
 */
export function createLoggerOptions(
  config: ServerConfig,
): FastifyServerOptions['logger'] {
  return {
    level: config.logLevel,
    stream: config.logStream,
    serializers: {
      req: request => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: error => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
