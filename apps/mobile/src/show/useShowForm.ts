import type { ShowDraft } from '@daybrief/contract';
import { useEffect, useRef, useState } from 'react';
import { useFreshAccount } from '../account/refresh';
import { useFresh } from '../api/resource';
import { toast } from '../components';
import { useLeaveGuard } from '../components/useLeaveGuard';
import { useAccount } from '../session/store';
import { showSettings } from './data';
import { abandonSaves, saveShow } from './save';

/** The form follows the server until the first edit, and then keeps what the listener chose. */
export function useShowForm() {
  useFreshAccount();
  const saved = useFresh(showSettings);
  const timezone = useAccount()?.timezone;
  const [edited, setEdited] = useState<ShowDraft | null>(null);
  const latest = useRef(edited);
  const show = edited ?? saved.data;

  const written = (draft?: ShowDraft | null) => JSON.stringify({ timezone, ...draft });
  const leave = useLeaveGuard(edited !== null && written(edited) !== written(saved.data));
  useEffect(() => abandonSaves, []);

  function onChange(draft: ShowDraft) {
    latest.current = draft;
    setEdited(draft);
  }

  async function save() {
    if (!show) return;
    await saveShow(show);
    if (latest.current !== edited)
      return toast('Saved, except what you changed since. Save again to keep that.', 'info');
    toast('Show settings saved');
    leave();
  }

  return { saved, show, onChange, save };
}
