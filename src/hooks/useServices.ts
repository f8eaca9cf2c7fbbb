import { createContext, use, type ComponentType } from 'react';

import type { TimePickerProps } from '../components/timePickerProps';
import type { Services } from '../services/types';

type InjectedServices = Services & { TimePicker: ComponentType<TimePickerProps> };

export const ServicesContext = createContext<InjectedServices | null>(null);

export function useServices(): InjectedServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
