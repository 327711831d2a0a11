import {requireSuccess} from '../dev/client/ApiClient';
import {expect, test} from './support/fixtures';

const QUESTIONS = ['Water', 'Food', 'Medicine', 'A home', 'A textbook'].map(
  subject => ({
    text: `${subject} is a…`,
    options: ['Need', 'Want', 'Tax', 'Loan'],
    correctIndex: 0,
    explanation: 'You cannot live or learn without it.',
  }),
);

test('check 12: a finished quiz shows its score and cannot be taken again', async ({
  server,
  openPhone,
}) => {
  await requireSuccess(
    server.operations.post('/operations/quizzes', {
      weekStart: '2027-03-01',
      title: 'Needs',
      questions: QUESTIONS,
    }),
  );
  const {child} = await server.createFamily();
  const phone = await openPhone(child);
  await phone.openTab('Learn');

  await phone.tapButton('Start the quiz');
  for (const answer of ['Need', 'Want', 'Need', 'Tax']) {
    await phone.getRadio(answer).tap();
    await phone.tapButton('Next');
  }
  await phone.getRadio('Need').tap();
  await phone.tapButton('Finish');
  await expect(phone.getText('3 of 5 right')).toBeVisible();
  await phone.restartApp();
  await phone.openTab('Learn');

  await expect(phone.getValue('You scored 3 of 5')).toContainText(
    "You've had your one try",
  );
  await expect(phone.getButton('Start the quiz')).toBeHidden();
});
