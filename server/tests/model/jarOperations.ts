import fc from 'fast-check';
import {requireSuccess} from '../../../dev/client/ApiClient';
import {requestOverride} from '../../../dev/testing/features/cards';
import {setJarMatch} from '../../../dev/testing/features/savings';
import {
  buildJarModel,
  type FamilyModel,
  getBalanceRefusal,
  getRequestCountRefusal,
  getSpendingRefusal,
  moveMoney,
} from './familyModel';
import {
  amountArbitrary,
  childIndexArbitrary,
  defineOperation,
  expectOutcome,
  getToday,
  indexArbitrary,
  postMoneyWrite,
  resolveAmount,
} from './operation';

async function createJar(
  family: FamilyModel,
  {childIndex, isPrimary, autoDepositPaise},
) {
  const child = family.children[childIndex];
  const refusalCode = child.jars.length >= 5 ? 'count_limit_reached' : null;
  const fields = {targetPaise: 100_00, autoDepositPaise};

  const response = await child.client.post('/savings-jars', {
    goalName: 'Bicycle',
    isPrimary,
    ...fields,
  });

  expectOutcome(response, refusalCode);
  if (!refusalCode) {
    const isFirstGoal =
      child.jars[0].balancePaise === 0 &&
      child.jars.every(({targetPaise}) => targetPaise === null);
    const jar = buildJarModel(response.body.id, child.jars, fields);
    child.jars =
      isPrimary || isFirstGoal ? [jar, ...child.jars] : [...child.jars, jar];
  }
}

async function moveJarMoney(
  family: FamilyModel,
  {childIndex, index, amount, isDeposit, isByParent},
) {
  const child = family.children[childIndex];
  const jar = child.jars[index % child.jars.length];
  const [source, destination] = isDeposit ? [child, jar] : [jar, child];
  const amountPaise = resolveAmount(amount, source.balancePaise);
  const changedJar = await postMoneyWrite(
    family,
    isByParent ? family.parent.client : child.client,
    `/savings-jars/${jar.id}/${isDeposit ? 'deposits' : 'withdrawals'}`,
    {amountPaise},
    getBalanceRefusal(source, amountPaise),
  );
  if (changedJar) {
    moveMoney(source, destination, amountPaise);
  }
}

async function closeJar(family: FamilyModel, {childIndex, index}) {
  const child = family.children[childIndex];
  const jar = child.jars[index % child.jars.length];
  const closedJar = await postMoneyWrite(
    family,
    child.client,
    `/savings-jars/${jar.id}/close`,
    {},
    jar === child.jars[0] ? 'deletion_blocked' : null,
  );
  if (closedJar) {
    moveMoney(jar, child, jar.balancePaise);
    child.jars = child.jars.filter(({id}) => id !== jar.id);
  }
}

async function transferJarMoney(
  family: FamilyModel,
  {childIndex, index, amount},
) {
  const {jars, client} = family.children[childIndex];
  const [source, destination] = [index, index + 1].map(
    jarIndex => jars[jarIndex % jars.length],
  );
  const amountPaise = resolveAmount(amount, source.balancePaise);
  const refusalCode =
    source === destination
      ? 'invalid_value'
      : getBalanceRefusal(source, amountPaise);

  if (
    await postMoneyWrite(
      family,
      client,
      `/savings-jars/${source.id}/transfers`,
      {destinationJarId: destination.id, amountPaise},
      refusalCode,
    )
  ) {
    moveMoney(source, destination, amountPaise);
  }
}

/** The parent offers what a jar lacks, and approves its purchase. */
async function purchaseMatchedGoal(family: FamilyModel, {childIndex}) {
  const {parent} = family;
  const child = family.children[childIndex];
  const jar = child.jars.slice(1).find(({targetPaise}) => targetPaise !== null);
  const matchPaise = jar && Math.max(jar.targetPaise - jar.balancePaise, 0);
  if (
    !jar ||
    matchPaise > parent.balancePaise ||
    child.isFrozen ||
    child.outstandingPaise > 0 ||
    getRequestCountRefusal(family, child)
  ) {
    return 'skipped';
  }
  await setJarMatch(parent.client, jar, matchPaise);
  const {id} = await requestOverride(child.client, {
    amountPaise: jar.targetPaise,
    savingsJarId: jar.id,
  });

  await postMoneyWrite(
    family,
    parent.client,
    `/limit-overrides/${id}/approve`,
    {},
    null,
  );

  await requireSuccess(child.client.post(`/limit-overrides/${id}/cancel`));
  moveMoney(parent, child, matchPaise);
  moveMoney(jar, child, jar.balancePaise);
  child.jars = child.jars.filter(other => other !== jar);
}

async function purchaseOwnGoal(family: FamilyModel, {childIndex, amount}) {
  const child = family.children[childIndex];
  const jar = child.jars.slice(1).find(({targetPaise}) => targetPaise !== null);
  if (!jar) {
    return 'skipped';
  }
  const balancePaise = child.balancePaise + jar.balancePaise;
  const amountPaise = resolveAmount(amount, balancePaise);
  const refusalCode =
    jar.balancePaise < jar.targetPaise
      ? 'goal_not_reached'
      : getSpendingRefusal(
          {...child, balancePaise},
          getToday(family),
          amountPaise,
        );

  if (
    await postMoneyWrite(
      family,
      child.client,
      `/savings-jars/${jar.id}/purchase`,
      {amountPaise},
      refusalCode,
    )
  ) {
    moveMoney(jar, child, jar.balancePaise);
    child.jars = child.jars.filter(other => other !== jar);
  }
}

export const JAR_OPERATIONS = [
  defineOperation(2, purchaseOwnGoal, {
    childIndex: childIndexArbitrary,
    amount: amountArbitrary,
  }),
  defineOperation(1, purchaseMatchedGoal, {childIndex: childIndexArbitrary}),
  defineOperation(2, transferJarMoney, {
    childIndex: childIndexArbitrary,
    index: indexArbitrary,
    amount: amountArbitrary,
  }),
  defineOperation(2, createJar, {
    autoDepositPaise: fc.constantFrom(0, 30_00, 150_00),
    childIndex: childIndexArbitrary,
    isPrimary: fc.boolean(),
  }),
  defineOperation(4, moveJarMoney, {
    childIndex: childIndexArbitrary,
    index: indexArbitrary,
    amount: amountArbitrary,
    isDeposit: fc.boolean(),
    isByParent: fc.boolean(),
  }),
  defineOperation(1, closeJar, {
    childIndex: childIndexArbitrary,
    index: indexArbitrary,
  }),
];
