import {addDays, type Page, type PaymentMethod, type Task} from '@potli/common';
import {requireSuccess} from '../client/ApiClient';
import {TEST_CARDS} from '../testCredentials';
import type {DemoFamily} from './demoFamily';

/** Clears the old notifications, then leaves the parent something to approve. */
export async function createOpenItems(
  {parent, secondParent, teen, tween}: DemoFamily,
  today: string,
): Promise<void> {
  for (const member of [parent, secondParent, teen, tween]) {
    await requireSuccess(member.post('/notifications/read', {}));
  }
  const {
    items: [card],
  } = await requireSuccess(parent.get<Page<PaymentMethod>>('/payment-methods'));
  await requireSuccess(
    parent.put('/auto-topup', {
      paymentMethodId: card?.id,
      cvv: TEST_CARDS.succeeds.cvv,
      amountPaise: 2_500_00,
    }),
  );
  await requireSuccess(
    parent.put(`/children/${tween.id}/task-pause`, {
      startsOn: addDays(today, 10),
      endsOn: addDays(today, 14),
    }),
  );
  await requireSuccess(
    teen.post('/limit-overrides', {
      amountPaise: 649_00,
      reason: 'Football boots',
    }),
  );

  const oneTimeTask = {
    repeat: 'once',
    occurrenceDate: addDays(today, 2),
    dueTime: '18:00',
  };
  await requireSuccess(
    parent.post('/tasks', {
      ...oneTimeTask,
      childUserId: teen.id,
      title: 'Wash the car',
      rewardPaise: 60_00,
    }),
  );
  const task = await requireSuccess(
    parent.post<Task>('/tasks', {
      ...oneTimeTask,
      childUserId: tween.id,
      title: 'Tidy the bookshelf',
      rewardPaise: 30_00,
    }),
  );
  await requireSuccess(tween.post(`/tasks/${task.id}/submit`));
  await requireSuccess(
    teen.post('/money-requests', {
      amountPaise: 120_00,
      reason: 'Chart paper for the science project',
    }),
  );
}
