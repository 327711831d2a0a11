import fc from 'fast-check';
import {getBalanceRefusal, moveMoney, type FamilyModel} from './familyModel';
import {
  amountArbitrary,
  childIndexArbitrary,
  defineOperation,
  expectOutcome,
  indexArbitrary,
  postMoneyWrite,
  resolveAmount,
} from './operation';

async function createJar(family: FamilyModel, {childIndex, isPrimary}) {
  const child = family.children[childIndex];
  const refusalCode = child.jars.length >= 5 ? 'count_limit_reached' : null;
  const response = await child.client.post('/savings-jars', {
    goalName: 'Bicycle',
    targetPaise: 100_00,
    isPrimary,
  });
  expectOutcome(response, refusalCode);
  if (!refusalCode) {
    const jar = {
      id: response.body.id,
      sequence: Math.max(...child.jars.map(({sequence}) => sequence)) + 1,
      balancePaise: 0,
    };
    child.jars = isPrimary ? [jar, ...child.jars] : [...child.jars, jar];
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

export const JAR_OPERATIONS = [
  defineOperation(1, createJar, {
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
