import { useEffect } from 'react';
import { usePhoneSync } from '../../queries/phoneSync.js';
import { useMe } from '../../queries/session.js';

export default function SyncWorker() {
  const sync = usePhoneSync();
  const me = useMe();
  useEffect(() => sync.follow(me), [sync, me]);
  return null;
}
