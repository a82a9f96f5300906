import { use } from 'react';

import { ServicesContext } from '../context/ServicesProvider';

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new TypeError('useServices needs a ServicesProvider above it');
  return services;
}
