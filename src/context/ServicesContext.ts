import {createContext, useContext} from 'react';
import type {DeviceServices} from '../services/deviceServices';
import {requireValue} from '../utils/requireValue';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return requireValue(useContext(ServicesContext), 'ServicesContext');
}
