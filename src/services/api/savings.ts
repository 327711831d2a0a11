import {
  idResponseSchema,
  savingsJarSchema,
  type JarChange,
  type NewJar,
} from '@potli/common';
import {buildKeyedWrite, buildWrite} from './requests';

export type JarDirection = 'deposit' | 'withdrawal';

export const savingsApi = {
  createJar: (jar: NewJar) =>
    buildKeyedWrite('POST', '/savings-jars', savingsJarSchema, jar),
  updateJar: (id: string, change: JarChange) =>
    buildWrite('PUT', `/savings-jars/${id}`, savingsJarSchema, change),
  moveMoney: (id: string, direction: JarDirection, amountPaise: number) =>
    buildWrite('POST', `/savings-jars/${id}/${direction}s`, savingsJarSchema, {
      amountPaise,
    }),
  closeJar: (id: string) =>
    buildWrite('POST', `/savings-jars/${id}/close`, idResponseSchema),
};
