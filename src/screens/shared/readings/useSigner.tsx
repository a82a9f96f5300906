import { useRef, useState } from 'react';

import { SignerPicker, type SignerHandle } from '../../../components/SignerPicker';
import type { Profile } from '../../../domain/profile/profile';
import { useCurrentUser } from '../../../hooks/useMeasuring';

/** Who signs an amendment: the current user on Measure, unless another is picked or it must be `deliberate`. */
export function useSigner({ id, users }: Profile, deliberate = false) {
  const current = useCurrentUser(id);
  const [name, setName] = useState(deliberate ? undefined : current?.name);
  const picker = useRef<SignerHandle>(null);
  return {
    picker: <SignerPicker ref={picker} users={users} name={name} onChange={setName} />,
    /** Takes the step under that name, or asks for one. */
    signed: (step: (by: string) => void) => (name ? step(name) : picker.current?.ask()),
  };
}
