import type {JarDeposit, JarTransfer, SavingsJar} from '@potli/common';
import type {Member} from '../../core/family/members';
import type {LockedScope} from '../../core/family/scope';
import {buildMovement, requireBalance} from '../../core/ledger/movements';
import {
  createLedgerTransactions,
  type NewTransaction,
} from '../../core/ledger/posting';
import type {LedgerDetails} from '../../database/tables';
import {RefusalError, requireValid} from '../../http/ApiError';
import {recordReachedGoals} from './goals';
import {notifyOfJar} from './notifications';
import {getJar, getJarAccount, type OwnedJar} from './queries';
import {answerRewardPrompt} from './rewardPrompt';

/** A positive `amountPaise` is a deposit from the child's account, and a negative one a withdrawal to it. */
export function buildJarMove(
  child: Member,
  jar: {id: string},
  amountPaise: number,
  details?: LedgerDetails,
): NewTransaction {
  const movement = {
    kind: 'jar_move',
    child,
    amountPaise: Math.abs(amountPaise),
    details,
  } as const;
  return amountPaise > 0
    ? buildMovement(child.account, getJarAccount(jar), movement)
    : buildMovement(getJarAccount(jar), child.account, movement);
}

function requireJarBalance(
  {balancePaise}: OwnedJar,
  amountPaise: number,
): void {
  if (amountPaise > balancePaise) {
    throw new RefusalError('insufficient_balance', {
      reason: 'jar_short',
      balancePaise,
    });
  }
}

export async function depositIntoJar(
  scope: LockedScope,
  jarId: string,
  {amountPaise, rewardId}: JarDeposit,
): Promise<SavingsJar> {
  const jar = await getJar(scope, jarId);
  const {child} = jar;
  requireBalance(child.account, amountPaise);
  if (rewardId) {
    await answerRewardPrompt(scope, child, rewardId);
  }
  await createLedgerTransactions(scope, [
    buildJarMove(child, jar, amountPaise),
  ]);
  await notifyOfJar(scope, jar, 'jar_deposited', amountPaise);
  await recordReachedGoals(scope, [{...scope, child}]);
  return getJar(scope, jarId);
}

export async function withdrawFromJar(
  scope: LockedScope,
  jarId: string,
  amountPaise: number,
): Promise<SavingsJar> {
  const jar = await getJar(scope, jarId);
  requireJarBalance(jar, amountPaise);
  await createLedgerTransactions(scope, [
    buildJarMove(jar.child, jar, -amountPaise),
  ]);
  await notifyOfJar(scope, jar, 'jar_withdrawn', amountPaise);
  return getJar(scope, jarId);
}

/** Returns the source jar. The money passes through the child's account, since a transaction names one jar. */
export async function transferBetweenJars(
  scope: LockedScope,
  jarId: string,
  {destinationJarId, amountPaise}: JarTransfer,
): Promise<SavingsJar> {
  const source = await getJar(scope, jarId);
  const {child} = source;
  const destination = await getJar(scope, destinationJarId, child);
  const details = {type: 'jar_transfer'} as const;
  requireValid(
    'destinationJarId',
    destinationJarId === jarId ? {reason: 'jar_unchanged'} : null,
  );
  requireJarBalance(source, amountPaise);
  await createLedgerTransactions(scope, [
    buildJarMove(child, source, -amountPaise, details),
    buildJarMove(child, destination, amountPaise, details),
  ]);
  await notifyOfJar(scope, destination, 'jar_transferred', amountPaise);
  await recordReachedGoals(scope, [{...scope, child}]);
  return getJar(scope, jarId);
}
