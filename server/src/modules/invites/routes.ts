import {
  idParamsSchema,
  idResponseSchema,
  inviteOtpRequestSchema,
  inviteOtpVerificationSchema,
  inviteRedemptionSchema,
  inviteSchema,
  newInviteSchema,
  optionalIdempotencyHeadersSchema,
  otpDeliverySchema,
  tokensSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import {buildPublicConfig} from '../../core/sessions/accessControl';
import {getRequestLocale} from '../../http/requestLocale';
import type {App} from '../../http/types';
import {getOtpRequester} from '../auth/otp';
import {sendInviteOtp, signInWithInvite} from './deviceSignIn';
import {redeemInvite} from './redemption';
import {
  cancelInvite,
  createInvite,
  reinviteChild,
  renewInvite,
} from './service';

export function registerInviteRoutes(app: App, context: ServerContext): void {
  app.post('/invites', {
    config: {access: 'parent'},
    schema: {
      summary: 'Invite a child',
      headers: optionalIdempotencyHeadersSchema,
      body: newInviteSchema,
      response: {200: inviteSchema},
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope => createInvite(scope, body)),
  });

  app.post('/invites/redeem', {
    config: {access: 'session'},
    schema: {
      summary: 'Join a family as a child',
      body: inviteRedemptionSchema,
      response: {200: idResponseSchema},
    },
    handler: ({caller, body}) => redeemInvite(context, caller, body.code),
  });

  app.post('/auth/invite-otp/request', {
    config: buildPublicConfig(context),
    schema: {
      summary: 'Send a code to the inviting parent, for a child with no number',
      body: inviteOtpRequestSchema,
      response: {200: otpDeliverySchema},
    },
    handler: request =>
      sendInviteOtp(context, request.body.inviteCode, getOtpRequester(request)),
  });

  app.post('/auth/invite-otp/verify', {
    config: buildPublicConfig(context),
    schema: {
      summary:
        "Exchange an invite code and its one-time code for the child's tokens",
      body: inviteOtpVerificationSchema,
      response: {200: tokensSchema},
    },
    handler: request =>
      signInWithInvite(context, request.body, getRequestLocale(request)),
  });

  app.post('/invites/:id/renew', {
    config: {access: 'parent'},
    schema: {
      summary: "Replace an unused invite's code",
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: inviteSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        renewInvite(scope, params.id),
      ),
  });

  app.delete('/invites/:id', {
    config: {access: 'parent'},
    schema: {
      summary: 'Cancel an unused invite',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: idResponseSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        cancelInvite(scope, params.id),
      ),
  });

  app.post('/children/:id/reinvite', {
    config: {access: 'parent'},
    schema: {
      summary: 'Unlink a child from their phone and invite them again',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: inviteSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        reinviteChild(scope, params.id),
      ),
  });
}
