import { useSyncExternalStore } from 'react';
import { useDevice } from '../lib/device.js';
import { createPhoneSync } from '../phoneSync/createPhoneSync.js';
import { useWorkspace } from './session.js';

const syncs = new WeakMap();

export function phoneSyncOf(device, workspace) {
  if (!syncs.has(workspace)) syncs.set(workspace, createPhoneSync(device, workspace));
  return syncs.get(workspace);
}

export const usePhoneSync = () => phoneSyncOf(useDevice(), useWorkspace());

/** `{on, problem}` of `calendar` or `contacts`. */
export function usePhoneSyncState(name) {
  const { subscribe, state } = usePhoneSync();
  return useSyncExternalStore(subscribe, state)[name] ?? {};
}
