import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';

/** Blocks screenshots while the caller is mounted. Returns true once that is in effect. */
export function useScreenProtection(): boolean {
  const {setScreenProtected, reportError} = useServices();
  const [isProtected, setIsProtected] = useState(false);
  useEffect(() => {
    setScreenProtected(true).then(() => setIsProtected(true), reportError);
    return () => void setScreenProtected(false).catch(reportError);
  }, [reportError, setScreenProtected]);
  return isProtected;
}
