import {useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {requireValue} from '../../../src/utils/requireValue';
import {DevPanel} from './DevPanel';
import {getItemsKey, getOfflineKey, isPhoneOffline} from './phoneStorage';

const PhoneFrame = ({name}: {name: string}): ReactElement => {
  const [launchCount, setLaunchCount] = useState(0);
  const url = `/dev/preview/phone.html?name=${name}`;
  const restartApp = (): void => setLaunchCount(launchCount + 1);
  function resetPhone(): void {
    localStorage.removeItem(getItemsKey(name));
    restartApp();
  }
  return (
    <section aria-label={`${name} phone`}>
      <div className="toolbar">
        <h2>{name}</h2>
        <button onClick={restartApp}>Restart</button>
        <button onClick={resetPhone}>Reset</button>
        <label>
          <input
            type="checkbox"
            defaultChecked={isPhoneOffline(name)}
            onChange={event =>
              localStorage.setItem(
                getOfflineKey(name),
                String(event.target.checked),
              )
            }
          />{' '}
          Offline
        </label>
        <a href={url}>Open alone</a>
      </div>
      <iframe key={launchCount} title={`${name} app`} src={url} />
    </section>
  );
};

createRoot(requireValue(document.getElementById('root'), '#root')).render(
  <>
    <PhoneFrame name="parent" />
    <PhoneFrame name="child" />
    <DevPanel />
  </>,
);
