import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

const COOLDOWN_MS = 600;

interface PressCooldown {
  isActive: boolean;
  startCooldown(): void;
}

const PressCooldownContext = createContext<PressCooldown>({
  isActive: false,
  startCooldown: () => {},
});

/**
 * Disables every button briefly. A fast write can put another button under the
 * finger, and the second tap of a double tap would then pay the next item.
 */
export const PressCooldownProvider = ({
  children,
}: PropsWithChildren): ReactElement => {
  const [startCount, setStartCount] = useState(0);
  const startCooldown = useCallback(
    () => setStartCount(count => count + 1),
    [],
  );
  const isActive = startCount > 0;

  useEffect(() => {
    if (startCount > 0) {
      const timer = setTimeout(() => setStartCount(0), COOLDOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [startCount]);

  const cooldown = useMemo(
    () => ({isActive, startCooldown}),
    [isActive, startCooldown],
  );
  return (
    <PressCooldownContext value={cooldown}>{children}</PressCooldownContext>
  );
};

export function usePressCooldown(): PressCooldown {
  return useContext(PressCooldownContext);
}
