import {idResponseSchema, inviteSchema, type NewInvite} from '@potli/common';
import {buildKeyedWrite, buildWrite} from './requests';

export const inviteApi = {
  createInvite: (invite: NewInvite) =>
    buildKeyedWrite('POST', '/invites', inviteSchema, invite),
  redeemInvite: (code: string) =>
    buildWrite('POST', '/invites/redeem', idResponseSchema, {code}),
  renewInvite: (id: string) =>
    buildKeyedWrite('POST', `/invites/${id}/renew`, inviteSchema),
  cancelInvite: (id: string) =>
    buildKeyedWrite('DELETE', `/invites/${id}`, idResponseSchema),
  reinviteChild: (childUserId: string) =>
    buildKeyedWrite('POST', `/children/${childUserId}/reinvite`, inviteSchema),
};
