import {
  appearanceSchema,
  childOverviewSchema,
  deletionCheckSchema,
  emptyResponseSchema,
  idResponseSchema,
  localeChangeSchema,
  meSchema,
  profileSchema,
  statusChangeSchema,
  type AccountStatus,
  type Appearance,
  type LocaleChange,
  type Profile,
  type ProfileChange,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export const familyApi = {
  saveAppearance: (appearance: Appearance) =>
    buildWrite('PUT', '/me/appearance', appearanceSchema, appearance),
  saveLocale: (change: LocaleChange) =>
    buildWrite('PUT', '/me/locale', localeChangeSchema, change),
  getMe: () => buildQuery('/me', meSchema),
  getChildOverview: (childUserId: string) =>
    buildQuery(`/children/${childUserId}`, childOverviewSchema),
  createFamily: (profile: Profile) =>
    buildWrite('POST', '/families', idResponseSchema, profile),
  /** Without `childUserId`, these three concern the parent. */
  updateProfile: (profile: ProfileChange, childUserId?: string) =>
    buildWrite('PUT', getMemberPath(childUserId), profileSchema, profile),
  checkDeletion: (childUserId?: string) =>
    buildQuery('/deletion-check', deletionCheckSchema, {userId: childUserId}),
  deleteMember: (childUserId?: string) => ({
    ...buildWrite('DELETE', getMemberPath(childUserId), emptyResponseSchema),
    isKeyed: childUserId !== undefined,
  }),
  removeParent: (userId: string) =>
    buildKeyedWrite('DELETE', `/parents/${userId}`, emptyResponseSchema),
  setChildStatus: (childUserId: string, status: AccountStatus) =>
    buildWrite('PUT', `/children/${childUserId}/status`, statusChangeSchema, {
      status,
    }),
};

function getMemberPath(childUserId: string | undefined): string {
  return childUserId ? `/children/${childUserId}` : '/me';
}
