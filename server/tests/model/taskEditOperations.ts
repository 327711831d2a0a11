import {addDays, ALL_WEEKDAYS} from '@potli/common';
import fc from 'fast-check';
import {listItems} from '../../../dev/testing/features/accounts';
import {moveMoney, type FamilyModel} from './familyModel';
import {
  defineOperation,
  getToday,
  indexArbitrary,
  selectRecentItem,
} from './operation';

// These tasks are edited at random. The model does not predict their occurrences;
// it checks that no work is paid twice, and that each payment is the listed reward.

async function editTask(
  family: FamilyModel,
  {shouldCreate, dayOffset, ...change},
) {
  const {parent, children} = family;
  const fields = {
    ...change,
    occurrenceDate: addDays(getToday(family), dayOffset),
  };
  if (shouldCreate || !family.editedTask) {
    if (family.editedTask) {
      await parent.client.delete(`/task-definitions/${family.editedTask.id}`);
    }
    const {body} = await parent.client.post('/tasks', {
      ...fields,
      dueTime: '23:59',
      title: 'Edited',
      childUserId: children[0].client.id,
    });
    family.editedTask = {
      id: body.definitionId,
      paidDates: [],
      isPaidAsOneTime: false,
    };
    return;
  }

  const {status, body} = await parent.client.patch(
    `/task-definitions/${family.editedTask.id}`,
    fields,
  );
  expect(family.editedTask.isPaidAsOneTime ? [200, 404] : [200, 422]).toContain(
    status,
  );
  expect(body.id ?? family.editedTask.id).toBe(family.editedTask.id);
}

async function advanceEditedTask(family: FamilyModel, {index, action}) {
  const {parent, children, editedTask} = family;
  const tasks = await listItems(children[0].client, '/tasks');
  const task = selectRecentItem(
    tasks.filter(({definitionId}) => definitionId === editedTask?.id).reverse(),
    index,
  );
  if (!task) {
    return 'skipped';
  }

  const {client} = action.endsWith('submit') ? children[0] : parent;
  const {status} = await client.post(`/tasks/${task.id}/${action}`, {
    reason: 'Again',
  });
  expect([200, 409, 422]).toContain(status);
  if (status === 200 && action === 'approve') {
    expect(editedTask.paidDates).not.toContain(task.occurrenceDate);
    expect(task.repeat === 'once' && editedTask.isPaidAsOneTime).toBe(false);
    editedTask.paidDates.push(task.occurrenceDate);
    editedTask.isPaidAsOneTime ||= task.repeat === 'once';
    moveMoney(parent, children[0], task.rewardPaise);
  }
}

export const TASK_EDIT_OPERATIONS = [
  defineOperation(4, editTask, {
    shouldCreate: fc.nat(9).map(value => value === 0),
    repeat: fc.constantFrom('once', 'daily'),
    rewardPaise: fc.integer({min: 1_00, max: 30_00}),
    weekdays: fc.subarray(ALL_WEEKDAYS, {minLength: 4}),
    dueTime: fc.constantFrom('09:00', '23:59'),
    dayOffset: fc.nat(2),
  }),
  defineOperation(8, advanceEditedTask, {
    index: indexArbitrary,
    action: fc.constantFrom(
      'submit',
      'submit',
      'unsubmit',
      'reject',
      'approve',
    ),
  }),
];
