import type {JarChange, NewJar, SavingsJar} from '@potli/common';
import {requireSuccess, type ApiClient} from '../../client/ApiClient';
import type {TestFamily} from '../../client/testFamilies';
import {getChildOverview} from './accounts';

export async function listJars(family: TestFamily): Promise<SavingsJar[]> {
  return (await getChildOverview(family)).savingsJars;
}

/** Creates the jar "Bicycle" with no target, unless `overrides` says otherwise. */
export function createJar(
  member: ApiClient,
  overrides: Partial<NewJar> = {},
): Promise<SavingsJar> {
  return requireSuccess(
    member.post('/savings-jars', {goalName: 'Bicycle', ...overrides}),
  );
}

export function updateJar(
  member: ApiClient,
  {id, goalName}: SavingsJar,
  change: Partial<JarChange>,
): Promise<SavingsJar> {
  return requireSuccess(
    member.put(`/savings-jars/${id}`, {goalName, ...change}),
  );
}

export function depositIntoJar(
  member: ApiClient,
  jar: SavingsJar,
  amountPaise: number,
): Promise<SavingsJar> {
  return requireSuccess(
    member.post(`/savings-jars/${jar.id}/deposits`, {amountPaise}),
  );
}

export function withdrawFromJar(
  member: ApiClient,
  jar: SavingsJar,
  amountPaise: number,
): Promise<SavingsJar> {
  return requireSuccess(
    member.post(`/savings-jars/${jar.id}/withdrawals`, {amountPaise}),
  );
}

export function setJarMatch(
  parent: ApiClient,
  jar: SavingsJar,
  matchPaise: number,
): Promise<SavingsJar> {
  return requireSuccess(
    parent.put(`/savings-jars/${jar.id}/match`, {matchPaise}),
  );
}
