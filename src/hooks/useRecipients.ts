import { useState } from 'react';

import { withTick } from '../domain/export/recipients';
import type { Profile } from '../domain/profile';
import { messageOf } from '../domain/text';
import { useServices } from './useServices';

/** A profile's recipients, and the address that is being typed. */
export function useRecipients({ id: profileId, recipients: stored }: Profile) {
  const { exports } = useServices();
  // A tick shows at once, and gives way to the stored list when that arrives.
  const [shown, setShown] = useState({ over: stored, list: stored });
  const [tickError, setTickError] = useState<string>();
  const [address, setAddress] = useState<{ typed: string; error?: string }>({ typed: '' });
  const list = shown.over === stored ? shown.list : stored;

  return {
    list,
    anyTicked: list.some(({ selected }) => selected),
    tickError,
    address,
    tick(id: string, selected: boolean) {
      setTickError(undefined);
      setShown({ over: stored, list: withTick(list, id, selected) });
      exports.tickRecipient(profileId, id, selected).catch((error: unknown) => {
        setShown({ over: stored, list: stored });
        setTickError(messageOf(error));
      });
    },
    type: (typed: string) => setAddress({ typed }),
    /** Tells whether the typed address was taken. */
    async add(): Promise<boolean> {
      try {
        await exports.addRecipient(profileId, address.typed);
        setAddress({ typed: '' });
        return true;
      } catch (error) {
        setAddress(({ typed }) => ({ typed, error: messageOf(error) }));
        return false;
      }
    },
  };
}

export type Recipients = ReturnType<typeof useRecipients>;
