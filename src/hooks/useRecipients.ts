import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { withTick } from '../domain/export/recipients';
import type { Profile } from '../domain/profile/profile';
import { describeError } from '../language/errors';
import { useServices } from './useServices';

/** A profile's recipients, and the address that is being typed. */
export function useRecipients({ id: profileId, recipients: stored }: Profile) {
  const { t } = useTranslation();
  const { exports } = useServices();
  const [typed, setTyped] = useState('');
  const ticking = useMutation({
    mutationFn: ({ id, selected }: { id: string; selected: boolean; over: typeof stored }) =>
      exports.tickRecipient(profileId, id, selected),
  });
  const adding = useMutation({
    mutationFn: (address: string) => exports.addRecipient(profileId, address),
    onSuccess() {
      ticking.reset();
      setTyped('');
    },
  });

  // A tick shows at once, and gives way to the stored list when that arrives.
  const tick = ticking.variables;
  const list = tick?.over === stored && !ticking.isError ? withTick(stored, tick.id, tick.selected) : stored;

  return {
    list,
    anyTicked: list.some(({ selected }) => selected),
    tickError: ticking.error ? describeError(ticking.error, t) : undefined,
    address: {
      typed,
      blank: typed.trim() === '',
      error: adding.error ? describeError(adding.error, t) : undefined,
    },
    tick: (id: string, selected: boolean) => ticking.mutate({ id, selected, over: stored }),
    type(text: string) {
      adding.reset();
      setTyped(text);
    },
    add: (onAdded?: () => void) => adding.mutate(typed, { onSuccess: onAdded }),
  };
}

export type Recipients = ReturnType<typeof useRecipients>;
