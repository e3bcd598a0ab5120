import { createContext } from 'react';

import type { PlatformServices } from '@/platform/services';

import { useRequiredContext } from './use-required-context';

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
