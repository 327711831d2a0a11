import {
  appearanceSchema,
  idParamsSchema,
  idResponseSchema,
  localeChangeSchema,
  profileChangeSchema,
  profileSchema,
  statusChangeSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {getChild, runFamilyWrite} from '../../core/family/scope';
import type {App} from '../../http/types';
import {
  createFamily,
  saveAppearance,
  saveLocale,
  setChildStatus,
  updateProfile,
} from './service';

export function registerFamilyRoutes(app: App, context: ServerContext): void {
  app.post('/families', {
    config: {access: 'session'},
    schema: {
      summary: 'Create a family with the caller as its parent',
      body: profileSchema,
      response: {200: idResponseSchema},
    },
    handler: ({caller, body}) => createFamily(context, caller, body),
  });

  app.put('/me', {
    config: {access: 'parent'},
    schema: {
      summary: "Correct the parent's details",
      body: profileChangeSchema,
      response: {200: profileSchema},
    },
    handler: ({caller, body}) =>
      runFamilyWrite(context, caller, scope =>
        updateProfile(scope, scope.member, body),
      ),
  });

  app.put('/me/locale', {
    config: {access: 'member'},
    schema: {
      summary: "Set the language of the caller's SMS and apps",
      body: localeChangeSchema,
      response: {200: localeChangeSchema},
    },
    handler: ({caller, body}) =>
      runFamilyWrite(context, caller, scope => saveLocale(scope, body)),
  });

  app.put('/me/appearance', {
    config: {access: 'child'},
    schema: {
      summary: 'Choose an avatar and a colour',
      body: appearanceSchema,
      response: {200: appearanceSchema},
    },
    handler: ({caller, body}) =>
      runFamilyWrite(context, caller, scope => saveAppearance(scope, body)),
  });

  app.put('/children/:id', {
    config: {access: 'parent'},
    schema: {
      summary: "Correct a child's details",
      params: idParamsSchema,
      body: profileChangeSchema,
      response: {200: profileSchema},
    },
    handler: ({caller, params, body}) =>
      runFamilyWrite(context, caller, scope =>
        updateProfile(scope, getChild(scope, params.id), body),
      ),
  });

  app.put('/children/:id/status', {
    config: {access: 'parent'},
    schema: {
      summary: "Freeze or unfreeze a child's account",
      params: idParamsSchema,
      body: statusChangeSchema,
      response: {200: statusChangeSchema},
    },
    handler: async ({caller, params, body}) => {
      await runFamilyWrite(context, caller, scope =>
        setChildStatus(scope, params.id, body.status),
      );
      return body;
    },
  });
}
