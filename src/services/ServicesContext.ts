import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';
import type { PlatformAdapters } from '../platform/types';
import type { ImageCache } from './storage/createImageCache';

/** Components read these from the context; thunks and listeners receive them as `extra`. */
export interface Services {
  platform: PlatformAdapters;
  apiClient: AxiosInstance;
  imageCache: ImageCache;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires an enclosing ServicesContext provider.');
  }
  return services;
}
