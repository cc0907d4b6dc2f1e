import { z } from 'zod';

import { createUserStore } from '@/features/session/createUserStore';

export const useLastDestination = createUserStore(
  { destinationCode: '' },
  { name: 'scan-destination', schema: z.object({ destinationCode: z.string() }) },
);

/** The typed list outlives the screen, so leaving it loses nothing. */
export const useItemText = createUserStore({ text: '' });

export function setItemText(text: string): void {
  useItemText.setState({ text });
}
