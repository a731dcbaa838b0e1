import type {AppServices} from '../services/AppServices';
import {createRequiredContext, useRequiredContext} from './requiredContext';

export const ServicesContext =
  createRequiredContext<AppServices>('ServicesContext');

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
