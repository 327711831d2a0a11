import {
  DEFAULT_LOCALE,
  describeRefusal,
  formatRupees,
  parseRupees,
  type CardEventResult,
} from '@potli/common';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {callDevRoute, type DevSnapshot} from './devApi';

type FieldReader = (name: string) => string;

interface FormProps extends PropsWithChildren {
  title: string;
  users: DevSnapshot['users'];
  submitLabel: string;
  /** Returns the text to show. */
  onSubmit(readField: FieldReader): Promise<string>;
}

function readPaise(readField: FieldReader): number {
  const text = readField('rupees');
  const result = parseRupees(text);
  if (!result.isValid && text.trim() !== '0') {
    throw new Error(describeRefusal(DEFAULT_LOCALE, result.refusal));
  }
  return result.isValid ? result.value : 0;
}

const DevForm = ({
  title,
  users,
  submitLabel,
  onSubmit,
  children,
}: FormProps): ReactElement => {
  const [outcome, setOutcome] = useState('');
  return (
    <form
      aria-label={title}
      onSubmit={event => {
        event.preventDefault();
        const {elements} = event.currentTarget;
        onSubmit(
          name => (elements.namedItem(name) as HTMLInputElement).value,
        ).then(setOutcome, (error: Error) => setOutcome(error.message));
      }}>
      <h2>{title}</h2>
      <div className="toolbar">
        <select name="userId" aria-label="Person">
          {users.map(({id, name, role}) => (
            <option key={id} value={id}>
              {name} ({role})
            </option>
          ))}
        </select>
        <input name="rupees" aria-label="Rupees" placeholder="₹" size={7} />
        {children}
        <button>{submitLabel}</button>
      </div>
      <output>{outcome}</output>
    </form>
  );
};

export const BalanceForm = ({
  users,
}: Pick<FormProps, 'users'>): ReactElement => {
  async function setBalance(readField: FieldReader): Promise<string> {
    const balancePaise = readPaise(readField);
    await callDevRoute('PUT', 'balance', {
      userId: readField('userId'),
      balancePaise,
    });
    return `Set to ${formatRupees(balancePaise)}`;
  }
  return (
    <DevForm
      title="Set a balance"
      users={users}
      submitLabel="Set"
      onSubmit={setBalance}
    />
  );
};

const MERCHANT_CODES: Record<string, string> = {
  'School canteen': '5814',
  'Gupta Book Depot': '5942',
  'City Metro': '4111',
  'GameZone Store': '5816',
  'Little Bazaar': '5331',
  'Station ATM': '6011',
  'Royal Wines': '5921',
};

export const CardSpendForm = ({
  users,
}: Pick<FormProps, 'users'>): ReactElement => {
  async function sendPayment(readField: FieldReader): Promise<string> {
    const merchantName = readField('merchantName');
    const result = await callDevRoute<CardEventResult>('POST', 'card-spends', {
      childUserId: readField('userId'),
      amountPaise: readPaise(readField),
      channel: readField('channel'),
      merchantName,
      merchantCategoryCode: MERCHANT_CODES[merchantName],
      shouldCapture: readField('settlement') === 'capture',
    });
    return result.declineReason
      ? `Declined: ${result.declineReason}`
      : 'Approved';
  }
  return (
    <DevForm
      title="Simulate a card payment"
      users={users}
      submitLabel="Pay"
      onSubmit={sendPayment}>
      <select name="merchantName" aria-label="Merchant">
        {Object.keys(MERCHANT_CODES).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <select name="channel" aria-label="Channel">
        <option value="in_store">In store</option>
        <option value="online">Online</option>
      </select>
      <select name="settlement" aria-label="Settlement">
        <option value="capture">Capture at once</option>
        <option value="hold">Hold only</option>
      </select>
    </DevForm>
  );
};
