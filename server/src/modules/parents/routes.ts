import {
  emptyResponseSchema,
  idResponseSchema,
  optionalIdempotencyHeadersSchema,
  otpRequestSchema,
  parentInviteSchema,
  parentRedemptionSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {runFamilyWrite} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {cancelParentInvite, inviteParent, redeemParentInvite} from './service';

export function registerParentRoutes(app: App, context: ServerContext): void {
  app.post('/parent-invites', {
    config: {access: 'parent'},
    schema: {
      summary: 'Invite the other parent by number',
      headers: optionalIdempotencyHeadersSchema,
      body: otpRequestSchema,
      response: {200: parentInviteSchema},
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        inviteParent(scope, body.phone),
      ),
  });

  app.delete('/parent-invites', {
    config: {access: 'parent'},
    schema: {
      summary: "Cancel the other parent's invite",
      response: {200: emptyResponseSchema},
    },
    handler: ({caller}) =>
      runFamilyWrite(context, caller, scope =>
        cancelParentInvite(scope, scope.familyId),
      ),
  });

  app.post('/parent-invites/redeem', {
    config: {access: 'session'},
    schema: {
      summary: 'Join a family as its second parent',
      body: parentRedemptionSchema,
      response: {200: idResponseSchema},
    },
    handler: ({caller, body}) => redeemParentInvite(context, caller, body),
  });
}
