import { useSyncExternalStore } from 'react';
import { toast } from '../components/index.js';
import { i18n } from '../i18n/index.js';
import { useDevice } from '../lib/device.js';
import { createPhoneSync } from '../phoneSync/createPhoneSync.js';
import { useWorkspace } from './session.js';

const syncs = new WeakMap();

// The switch, with its explanation, may be far from where the user is looking.
const announceStop = (name) => toast.failed(i18n.t(`phoneSync.${name}.stopped`));

export function phoneSyncOf(device, workspace) {
  if (!syncs.has(workspace)) syncs.set(workspace, createPhoneSync(device, workspace, announceStop));
  return syncs.get(workspace);
}

export const usePhoneSync = () => phoneSyncOf(useDevice(), useWorkspace());

/** `{on, problem}` of `calendar` or `contacts`. */
export function usePhoneSyncState(name) {
  const { subscribe, state } = usePhoneSync();
  return useSyncExternalStore(subscribe, state)[name] ?? {};
}
