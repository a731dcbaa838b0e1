import {createRequiredContext, useRequiredContext} from './requiredContext';

export const AppReadyContext =
  createRequiredContext<boolean>('AppReadyContext');

/**
 * True once the first read of each storage key has succeeded or failed. It does
 * not wait for the billing service, and never returns to false.
 */
export function useIsAppReady(): boolean {
  return useRequiredContext(AppReadyContext);
}
