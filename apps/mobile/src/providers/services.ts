import { bindRoutes, type ShopApi } from '@lukoshko/client';
import { shopRoutes } from '@lukoshko/core';
import { createContext, use } from 'react';
import type { Services } from '@/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was started without its services');
  return services;
}

// Every tile asks for the api, so it is bound once and not once a component.
const bound = new WeakMap<Services, ShopApi>();

export function useApi(): ShopApi {
  const services = useServices();
  const api = bound.get(services) ?? bindRoutes(shopRoutes, services.connection.send);
  bound.set(services, api);
  return api;
}
