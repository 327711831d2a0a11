import {
  achievedGoalPageSchema,
  emptyResponseSchema,
  idResponseSchema,
  savingsJarSchema,
  type JarChange,
  type JarDeposit,
  type JarTransfer,
  type NewJar,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export type JarDirection = 'deposit' | 'withdrawal';

export const savingsApi = {
  createJar: (jar: NewJar) =>
    buildKeyedWrite('POST', '/savings-jars', savingsJarSchema, jar),
  updateJar: (id: string, change: JarChange) =>
    buildWrite('PUT', `/savings-jars/${id}`, savingsJarSchema, change),
  moveMoney: (id: string, direction: JarDirection, move: JarDeposit) =>
    buildWrite(
      'POST',
      `/savings-jars/${id}/${direction}s`,
      savingsJarSchema,
      move,
    ),
  transferMoney: (id: string, transfer: JarTransfer) =>
    buildWrite(
      'POST',
      `/savings-jars/${id}/transfers`,
      savingsJarSchema,
      transfer,
    ),
  closeJar: (id: string, nextPrimaryJarId?: string) =>
    buildWrite('POST', `/savings-jars/${id}/close`, idResponseSchema, {
      nextPrimaryJarId,
    }),
  purchaseGoal: (id: string, amountPaise: number) =>
    buildWrite('POST', `/savings-jars/${id}/purchase`, idResponseSchema, {
      amountPaise,
    }),
  setMatch: (id: string, matchPaise: number) =>
    buildWrite('PUT', `/savings-jars/${id}/match`, savingsJarSchema, {
      matchPaise,
    }),
  listAchievedGoals: (childUserId: string) =>
    buildQuery('/achieved-goals', achievedGoalPageSchema, {childUserId}),
  dismissRewardPrompt: (rewardId: string) =>
    buildWrite('POST', '/reward-prompt/dismiss', emptyResponseSchema, {
      rewardId,
    }),
};
