import { useWatch } from 'react-hook-form';

import { toAddress } from '@/domain/addresses/addressForm';
import type { AddressBinding } from '@/features/addresses/bindAddress';

import { AddressMap } from './AddressMap';

/** The map of the address being typed. It subscribes by itself, so typing re-renders no parent. */
export function AddressPreview({ address }: { address: AddressBinding }) {
  const currentAddress = useWatch({
    control: address.control,
    compute: () => toAddress(address.getValues()),
  });
  return <AddressMap address={currentAddress} />;
}
