import {createContext, useContext} from 'react';
import type {PlatformServices} from '../platform';

export const ServicesContext = createContext<PlatformServices | null>(null);

export const useServices = () => {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
};
