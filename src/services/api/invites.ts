import {
  emptyResponseSchema,
  idResponseSchema,
  inviteSchema,
  parentInviteSchema,
  type NewInvite,
  type ParentRedemption,
} from '@potli/common';
import {buildKeyedWrite, buildWrite} from './requests';

export const inviteApi = {
  createInvite: (invite: NewInvite) =>
    buildKeyedWrite('POST', '/invites', inviteSchema, invite),
  redeemInvite: (code: string) =>
    buildWrite('POST', '/invites/redeem', idResponseSchema, {code}),
  inviteParent: (phone: string) =>
    buildKeyedWrite('POST', '/parent-invites', parentInviteSchema, {phone}),
  cancelParentInvite: () =>
    buildWrite('DELETE', '/parent-invites', emptyResponseSchema),
  redeemParentInvite: (redemption: ParentRedemption) =>
    buildWrite('POST', '/parent-invites/redeem', idResponseSchema, redemption),
  renewInvite: (id: string) =>
    buildKeyedWrite('POST', `/invites/${id}/renew`, inviteSchema),
  cancelInvite: (id: string) =>
    buildKeyedWrite('DELETE', `/invites/${id}`, idResponseSchema),
  reinviteChild: (childUserId: string) =>
    buildKeyedWrite('POST', `/children/${childUserId}/reinvite`, inviteSchema),
};
