import { createContext, use } from 'react';

import { toIsoDate, type IsoDate } from '@/domain/date';
import type { StartedServices } from '@/services/start-services';

export const ServicesContext = createContext<StartedServices | null>(null);

export function useServices(): StartedServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called below ServicesContext');
  return services;
}

export function useToday(): IsoDate {
  return toIsoDate(useServices().clock.getCurrentTime());
}
