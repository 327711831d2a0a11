import swagger from '@fastify/swagger';
import {errorResponseSchema} from '@potli/common';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import type {Access, App} from './types';

const SECURITY_SCHEMES: Partial<Record<Access, string[]>> = {
  public: [],
  operations: ['operationsToken'],
  issuer: ['cardEventsToken', 'operationsToken'],
};

/** Collects the routes for `app.swagger()`. The document is not served. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Potli API', version: '1.1.0'},
      components: {
        securitySchemes: {
          accessToken: {type: 'http', scheme: 'bearer'},
          operationsToken: {type: 'http', scheme: 'bearer'},
          cardEventsToken: {type: 'http', scheme: 'bearer'},
        },
      },
    },
    transform: input => {
      const access = input.route.config?.access ?? 'public';
      const schemes = SECURITY_SCHEMES[access] ?? ['accessToken'];
      return jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          description: `Access: ${access}.`,
          security: schemes.map(scheme => ({[scheme]: []})),
          response: {
            ...(input.schema?.response ?? {}),
            default: errorResponseSchema,
          },
        },
      });
    },
  });
}
