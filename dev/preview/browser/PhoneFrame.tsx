import {useState, useSyncExternalStore, type ReactElement} from 'react';
import type {LocalAlert} from '../../../src/services/deviceServices';
import {getPhoneKey, type PhoneAlerts} from './phoneStorage';

function subscribeToStorage(onChange: () => void): () => void {
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}

function useStoredText(key: string): string | null {
  return useSyncExternalStore(subscribeToStorage, () =>
    localStorage.getItem(key),
  );
}

const SwitchCheckbox = ({
  storageKey,
  label,
}: {
  storageKey: string;
  label: string;
}): ReactElement => {
  function saveValue(isChecked: boolean): void {
    localStorage.setItem(storageKey, String(isChecked));
    // The browser sends this event only to other windows.
    window.dispatchEvent(new Event('storage'));
  }

  return (
    <label>
      <input
        type="checkbox"
        checked={useStoredText(storageKey) === 'true'}
        onChange={event => saveValue(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
};

const AlertTray = ({phoneName}: {phoneName: string}): ReactElement => {
  const {alerts = [], reminders = []}: Partial<PhoneAlerts> = JSON.parse(
    useStoredText(getPhoneKey(phoneName, 'alerts')) ?? '{}',
  );
  const renderAlert = ({id, title, body}: LocalAlert): ReactElement => (
    <button
      key={id}
      className="alert"
      onClick={() =>
        localStorage.setItem(getPhoneKey(phoneName, 'pressedAlertId'), id)
      }>
      <b>{title}</b> {body}
    </button>
  );

  return (
    <>
      <details>
        <summary>System alerts ({alerts.length})</summary>
        {alerts.map(renderAlert)}
      </details>
      <details>
        <summary>Scheduled reminders ({reminders.length})</summary>
        {reminders.map(renderAlert)}
      </details>
    </>
  );
};

export const PhoneFrame = ({name}: {name: string}): ReactElement => {
  const [launchCount, setLaunchCount] = useState(0);
  const url = `/dev/preview/phone.html?name=${name}`;
  const restartApp = (): void => setLaunchCount(launchCount + 1);

  function resetPhone(): void {
    localStorage.removeItem(getPhoneKey(name, 'items'));
    localStorage.removeItem(getPhoneKey(name, 'alerts'));
    restartApp();
  }

  return (
    <section aria-label={`${name} phone`}>
      <div className="toolbar">
        <h2>{name}</h2>
        <button onClick={restartApp}>Restart</button>
        <button onClick={resetPhone}>Reset</button>
        <a href={url}>Open alone</a>
      </div>
      <div className="toolbar">
        <SwitchCheckbox
          storageKey={getPhoneKey(name, 'isOffline')}
          label="Offline"
        />
        <SwitchCheckbox
          storageKey={getPhoneKey(name, 'isSlow')}
          label="Slow network"
        />
        <SwitchCheckbox
          storageKey={getPhoneKey(name, 'shouldLoseResponse')}
          label="Lose the next response"
        />
        <SwitchCheckbox
          storageKey={getPhoneKey(name, 'isClosed')}
          label="App closed"
        />
      </div>
      <iframe key={launchCount} title={`${name} app`} src={url} />
      <AlertTray phoneName={name} />
    </section>
  );
};
