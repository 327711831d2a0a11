import {
  addDays,
  addMilliseconds,
  ALLOWANCE_RUN_TIME,
  DAY_MS,
  DAYS_PER_WEEK,
  formatLocalDate,
  formatPhone,
  getIndiaDate,
  getIndiaInstant,
  getIndiaTime,
  getLatestDueDate,
  MINUTE_MS,
  SECOND_MS,
} from '@potli/common';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {TEST_CARDS, TEST_LOGINS} from '../../testCredentials';
import {CardPayments} from './CardPayments';
import {BalanceForm, CardSpendForm} from './DevForms';
import {callDevRoute, fetchDevSnapshot, type DevSnapshot} from './devApi';

const VISIBLE_MESSAGE_COUNT = 4;

const CLOCK_JUMPS: Record<string, (now: Date) => Date> = {
  '+6 minutes': now => addMilliseconds(now, 6 * MINUTE_MS),
  'Next 06:00': now =>
    getIndiaInstant(addDays(getLatestDueDate(now), 1), ALLOWANCE_RUN_TIME),
  '+1 week': now => addMilliseconds(now, DAYS_PER_WEEK * DAY_MS),
};

const CARD_OUTCOMES = {
  succeeds: 'succeeds',
  fails: 'is declined',
  timesOut: 'is charged, but times out',
};

const TestCredentials = (): ReactElement => (
  <>
    <h2>Test logins</h2>
    {Object.values(TEST_LOGINS).map(({name, age, phone}) => (
      <div key={phone}>
        <code>{phone}</code> {name}, {age}
      </div>
    ))}
    <div>Any other mobile number signs up a new user.</div>
    <h2>Test cards</h2>
    {(['succeeds', 'fails', 'timesOut'] as const).map(outcome => (
      <div key={outcome}>
        <code>{TEST_CARDS[outcome].number}</code> {CARD_OUTCOMES[outcome]}
      </div>
    ))}
    <div>Use any future expiry and any CVV.</div>
  </>
);

const GATEWAY_LABELS = {
  smsGateway: 'SMS gateway down',
  paymentGateway: 'Payment gateway down',
  cardIssuer: 'Card issuer down',
};

const GatewaySwitches = ({
  availability,
}: {
  availability: DevSnapshot['gateways'];
}): ReactElement => (
  <>
    <h2>Gateways</h2>
    {Object.entries(GATEWAY_LABELS).map(([name, label]) => (
      <div key={name}>
        <label>
          <input
            type="checkbox"
            defaultChecked={!availability[name]}
            onChange={event =>
              callDevRoute('PUT', 'gateways', {
                name,
                isAvailable: !event.target.checked,
              })
            }
          />{' '}
          {label}
        </label>
      </div>
    ))}
  </>
);

export const DevPanel = (): ReactElement => {
  const [snapshot, setSnapshot] = useState<DevSnapshot>();
  const refreshSnapshot = useCallback(
    () => fetchDevSnapshot().then(setSnapshot, () => setSnapshot(undefined)),
    [],
  );
  useEffect(() => {
    void refreshSnapshot();
    const timer = setInterval(refreshSnapshot, SECOND_MS);
    return () => clearInterval(timer);
  }, [refreshSnapshot]);

  if (!snapshot) {
    return <p>Waiting for the dev server…</p>;
  }
  const {now, messages, users} = snapshot;
  return (
    <>
      <h2>Recorded SMS</h2>
      {messages.length === 0 && <div>Sign-in codes appear here.</div>}
      {messages
        .slice(0, VISIBLE_MESSAGE_COUNT)
        .map(({phone, code, text}, index) => (
          <div key={index}>
            {formatPhone(phone)}: {code ? <code>{code}</code> : text}
          </div>
        ))}
      <TestCredentials />
      <h2>India time</h2>
      <time>
        {formatLocalDate('en', getIndiaDate(now), 'dddd, D MMM YYYY')},{' '}
        {getIndiaTime(now)}
      </time>
      <div className="toolbar">
        {Object.entries(CLOCK_JUMPS).map(([label, getTarget]) => (
          <button
            key={label}
            onClick={() =>
              callDevRoute('PUT', 'clock', {now: getTarget(now)}).then(
                refreshSnapshot,
              )
            }>
            {label}
          </button>
        ))}
      </div>
      <BalanceForm users={users} />
      <CardSpendForm users={users.filter(user => user.role === 'child')} />
      <CardPayments payments={snapshot.cardPayments} />
      <GatewaySwitches availability={snapshot.gateways} />
    </>
  );
};
