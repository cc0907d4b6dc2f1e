import { useServices } from '@/device/services';

import { showToast } from './Toast';

/** Returns a function that opens `url` in another app, or shows `failureMessage` if none can. */
export function useOpenUrl() {
  const { system } = useServices();
  return async (url: string, failureMessage: string): Promise<void> => {
    if (!(await system.openUrl(url))) showToast({ tone: 'danger', message: failureMessage });
  };
}
