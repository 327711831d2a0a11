import {
  limitOverrideSchema,
  type LimitOverride,
  type NewLimitOverride,
  type OverrideGrant,
} from '@potli/common';
import {buildKeyedWrite, buildWrite} from './requests';

export const overrideApi = {
  requestOverride: (override: NewLimitOverride) =>
    buildKeyedWrite('POST', '/limit-overrides', limitOverrideSchema, override),
  grantOverride: (grant: OverrideGrant) =>
    buildWrite('POST', '/limit-override-grants', limitOverrideSchema, grant),
  approveOverride: ({id, shortfallPaise}: LimitOverride) =>
    buildWrite('POST', `/limit-overrides/${id}/approve`, limitOverrideSchema, {
      transferPaise: shortfallPaise,
    }),
  cancelOverride: (id: string) =>
    buildKeyedWrite(
      'POST',
      `/limit-overrides/${id}/cancel`,
      limitOverrideSchema,
    ),
};
