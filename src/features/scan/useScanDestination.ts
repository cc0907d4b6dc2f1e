import { useState } from 'react';

import { useLastDestination } from './scanInput';

/** The required destination: `initialCode` if given, else the one that was last chosen. */
export function useScanDestination(initialCode: string) {
  const [code, setCode] = useState(
    () => initialCode || useLastDestination.getState().destinationCode,
  );
  const [isRequired, setIsRequired] = useState(false);

  return {
    code,
    isMissing: isRequired && code === '',
    setCode(destinationCode: string) {
      setCode(destinationCode);
      useLastDestination.setState({ destinationCode });
    },
    /** Returns whether a destination is chosen, and sets `isMissing` if not. */
    validate(): boolean {
      setIsRequired(true);
      return code !== '';
    },
  };
}
