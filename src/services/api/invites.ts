import {idResponseSchema, inviteSchema, type NewInvite} from '@potli/common';
import {buildWrite} from './requests';

export const inviteApi = {
  createInvite: (invite: NewInvite) =>
    buildWrite('POST', '/invites', inviteSchema, invite),
  redeemInvite: (code: string) =>
    buildWrite('POST', '/invites/redeem', idResponseSchema, {code}),
  renewInvite: (id: string) =>
    buildWrite('POST', `/invites/${id}/renew`, inviteSchema),
  cancelInvite: (id: string) =>
    buildWrite('DELETE', `/invites/${id}`, idResponseSchema),
  reinviteChild: (childUserId: string) =>
    buildWrite('POST', `/children/${childUserId}/reinvite`, inviteSchema),
};
