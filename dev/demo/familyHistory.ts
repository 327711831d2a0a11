import {
  addDays,
  type Channel,
  getIndiaDate,
  getIndiaInstant,
  type LimitOverride,
  type MoneyRequest,
} from '@potli/common';
import {runDueJobs} from '../../server/src/jobSchedule';
import {requireSuccess} from '../client/ApiClient';
import {type TestMember, topUpWallet} from '../client/testFamilies';
import type {DevServer} from '../server/types';
import type {DemoFamily} from './demoFamily';
import type {DemoStep} from './demoSteps';
import {
  approveTasks,
  buyMetal,
  getJarPath,
  submitQuizAttempt,
  submitTasks,
} from './memberActions';
import {publishPastPrices} from './priceHistory';

interface Routine {
  weekdays: number[];
  time: string;
  /** Runs in every nth week. */
  weekInterval?: number;
  /** `variation` is 0 to 3 and changes from day to day. */
  runAction(variation: number): Promise<unknown>;
}

export const HISTORY_WEEK_COUNT = 8;

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function createPurchase(
  child: TestMember,
  merchantName: string,
  merchantCategoryCode: string,
  baseRupees: number,
  channel: Channel = 'in_store',
): Routine['runAction'] {
  return variation =>
    requireSuccess(
      child.post('/dev/card-spends', {
        childUserId: child.id,
        amountPaise: (baseRupees + 10 * variation) * 100,
        channel,
        merchantName,
        merchantCategoryCode,
      }),
    );
}

function createDeposit(
  child: TestMember,
  jarIndex: number,
  baseRupees: number,
): Routine['runAction'] {
  return async variation =>
    requireSuccess(
      child.post(`${await getJarPath(child, jarIndex)}/deposits`, {
        amountPaise: (baseRupees + 10 * variation) * 100,
      }),
    );
}

function listRoutines(
  {context, operator, clock}: DevServer,
  {parent, secondParent, teen, tween}: DemoFamily,
  end: Date,
): Routine[] {
  async function tradeMetals(): Promise<void> {
    await publishPastPrices(operator, clock.getTime(), end);
    await buyMetal(parent, 'gold', 500_00);
    await buyMetal(parent, 'gold', 250_00, tween.id);
    await buyMetal(teen, 'silver', 50_00);
    await operator.settleTrades();
  }
  /** The teen fills the second jar, buys its goal and starts another. */
  async function buyGift(): Promise<void> {
    const jarPath = await getJarPath(teen, 1);
    await requireSuccess(
      teen.post(`${jarPath}/deposits`, {amountPaise: 100_00}),
    );
    await requireSuccess(
      teen.post(`${jarPath}/purchase`, {amountPaise: 200_00}),
    );
    await createPurchase(teen, 'Khushi Gifts', '5947', 200)(0);
    await requireSuccess(
      teen.post('/savings-jars', {
        goalName: 'Cricket bat',
        targetPaise: 1_200_00,
        icon: 'cricket',
      }),
    );
  }

  async function answerRequests(): Promise<void> {
    const request = await requireSuccess(
      tween.post<MoneyRequest>('/money-requests', {
        amountPaise: 90_00,
        reason: 'Glitter pens',
      }),
    );
    await requireSuccess(
      parent.post(`/money-requests/${request.id}/reject`, {
        reason: 'Use your pocket money for this one',
      }),
    );
    const override = await requireSuccess(
      teen.post<LimitOverride>('/limit-overrides', {
        amountPaise: 240_00,
        reason: 'School atlas',
      }),
    );
    await requireSuccess(
      secondParent.post(`/limit-overrides/${override.id}/approve`, {
        transferPaise: override.shortfallPaise,
      }),
    );
    await createPurchase(teen, 'Gupta Book Depot', '5942', 240)(0);
  }

  return [
    {weekdays: [2], time: '18:30', weekInterval: 7, runAction: answerRequests},
    {weekdays: [4], time: '11:00', weekInterval: 5, runAction: buyGift},
    {
      weekdays: [5],
      time: '16:50',
      runAction: variation =>
        requireSuccess(
          teen.post('/cash-entries', {
            direction: 'out',
            amountPaise: 20_00 + 10_00 * variation,
            category: 'food',
            note: 'Pani puri',
            occurredOn: getIndiaDate(clock.getTime()),
          }),
        ),
    },
    {weekdays: EVERY_DAY, time: '00:00', runAction: () => runDueJobs(context)},
    {weekdays: [1, 6], time: '06:00', runAction: () => runDueJobs(context)},
    {weekdays: [1], time: '09:00', runAction: () => operator.publishQuiz()},
    {
      weekdays: [1, 2, 3, 4, 5, 7],
      time: '17:30',
      runAction: () => submitTasks(teen),
    },
    {weekdays: EVERY_DAY, time: '19:10', runAction: () => submitTasks(tween)},
    {weekdays: EVERY_DAY, time: '21:30', runAction: () => approveTasks(parent)},
    {
      weekdays: [7],
      time: '10:15',
      weekInterval: 2,
      runAction: () => topUpWallet(parent, 2_500_00),
    },
    {
      weekdays: [1, 3],
      time: '13:05',
      runAction: createPurchase(teen, 'School canteen', '5814', 25),
    },
    {
      weekdays: [2, 5],
      time: '16:20',
      runAction: createPurchase(teen, 'City Metro', '4111', 20),
    },
    {
      weekdays: [4],
      time: '18:05',
      weekInterval: 2,
      runAction: createPurchase(teen, 'Gupta Book Depot', '5942', 85),
    },
    {
      weekdays: [6],
      time: '15:40',
      weekInterval: 2,
      runAction: createPurchase(teen, 'Galaxy Cinema', '7832', 160, 'online'),
    },
    {
      weekdays: [7],
      time: '20:10',
      weekInterval: 3,
      runAction: createPurchase(teen, 'GameZone Store', '5816', 349, 'online'),
    },
    {
      weekdays: [2],
      time: '16:45',
      runAction: createPurchase(tween, 'Kulfi Corner', '5451', 20),
    },
    {
      weekdays: [4],
      time: '17:00',
      runAction: createPurchase(tween, 'Rainbow Stationers', '5943', 35),
    },
    {
      weekdays: [7],
      time: '12:30',
      weekInterval: 2,
      runAction: createPurchase(tween, 'Little Bazaar', '5331', 60),
    },
    {weekdays: [7], time: '18:00', runAction: createDeposit(teen, 0, 40)},
    {weekdays: [3], time: '20:00', runAction: createDeposit(teen, 1, 20)},
    {weekdays: [7], time: '18:30', runAction: createDeposit(tween, 0, 50)},
    {weekdays: [6], time: '11:00', weekInterval: 3, runAction: tradeMetals},
    {
      weekdays: [5],
      time: '07:50',
      weekInterval: 3,
      runAction: () =>
        requireSuccess(
          secondParent.post('/transfers', {
            childUserId: teen.id,
            amountPaise: 150_00,
            note: 'For the school trip',
          }),
        ),
    },
    {
      weekdays: [7],
      time: '21:00',
      runAction: variation => submitQuizAttempt(teen, 5 - (variation % 2)),
    },
    {
      weekdays: [7],
      time: '21:05',
      runAction: variation => submitQuizAttempt(tween, 5 - (variation % 3)),
    },
  ];
}

/** Plans the family's routines from `start`, which is on a Monday, until `end`. */
export function planFamilyHistory(
  server: DevServer,
  family: DemoFamily,
  start: Date,
  end: Date,
): DemoStep[] {
  const steps: DemoStep[] = [];
  for (const {weekdays, time, weekInterval = 1, runAction} of listRoutines(
    server,
    family,
    end,
  )) {
    for (
      let weekIndex = weekInterval - 1;
      weekIndex <= HISTORY_WEEK_COUNT;
      weekIndex += weekInterval
    ) {
      for (const weekday of weekdays) {
        const date = addDays(getIndiaDate(start), 7 * weekIndex + weekday - 1);
        steps.push({
          instant: getIndiaInstant(date, time),
          runStep: () => runAction((3 * weekIndex + weekday) % 4),
        });
      }
    }
  }
  return steps.filter(({instant}) => instant >= start && instant < end);
}
