import {useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {requireValue} from '../../../src/utils/requireValue';
import {DevPanel} from './DevPanel';
import {PhoneFrame} from './PhoneFrame';

const ControlPage = (): ReactElement => {
  const [hasThirdPhone, setHasThirdPhone] = useState(false);
  return (
    <>
      <PhoneFrame name="parent" />
      <PhoneFrame name="child" />
      {hasThirdPhone && <PhoneFrame name="third" />}
      <aside>
        <label>
          <input
            type="checkbox"
            onChange={event => setHasThirdPhone(event.target.checked)}
          />{' '}
          Third phone
        </label>
        <DevPanel />
      </aside>
    </>
  );
};

createRoot(requireValue(document.getElementById('root'), '#root')).render(
  <ControlPage />,
);
