import {formatRupeeDigits, formatRupees, rupeesTextSchema} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {callDevRoute, type DevSnapshot} from './devApi';

const EVENT_LABELS = {capture: 'Capture', reverse: 'Reverse', refund: 'Refund'};

const PaymentRow = ({
  authorizationId,
  merchantName,
  amountPaise,
  status,
}: DevSnapshot['cardPayments'][number]): ReactElement => {
  const [rupees, setRupees] = useState(formatRupeeDigits(amountPaise));
  const [errorMessage, setErrorMessage] = useState('');

  const sendEvent = (type: string): Promise<void> =>
    callDevRoute('POST', 'card-events', {
      type,
      authorizationId,
      amountPaise: rupeesTextSchema.safeParse(rupees).data,
    }).then(
      () => setErrorMessage(''),
      (error: Error) => setErrorMessage(error.message),
    );

  return (
    <div role="group" aria-label={merchantName}>
      {merchantName}, {formatRupees(amountPaise)}: {status}
      <div className="toolbar">
        <input
          aria-label="Rupees"
          size={7}
          value={rupees}
          onChange={event => setRupees(event.target.value)}
        />
        {Object.entries(EVENT_LABELS).map(([type, label]) => (
          <button key={type} onClick={() => sendEvent(type)}>
            {label}
          </button>
        ))}
      </div>
      <output>{errorMessage}</output>
    </div>
  );
};

export const CardPayments = ({
  payments,
}: {
  payments: DevSnapshot['cardPayments'];
}): ReactElement => (
  <>
    <h2>Latest card payments</h2>
    {payments.map(payment => (
      <PaymentRow key={payment.authorizationId} {...payment} />
    ))}
  </>
);
