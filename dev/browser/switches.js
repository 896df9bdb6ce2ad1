import { useSyncExternalStore } from 'react';

const keyOf = (name) => `linteau-dev|${name}`;

/** What the panel sets and the stand-ins read. They are in two frames, so the values go through localStorage. */
export const switches = {
  get: (name) => localStorage.getItem(keyOf(name)) ?? '',
  set(name, value) {
    localStorage.setItem(keyOf(name), value);
    window.dispatchEvent(new StorageEvent('storage', { key: keyOf(name) }));
  },
  watch(name, onChange) {
    const listener = ({ key }) => key === keyOf(name) && onChange();
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};

/** `[value, set]`, where the value is text, and empty by default. */
export const useSwitch = (name) => [
  useSyncExternalStore(
    (onChange) => switches.watch(name, onChange),
    () => switches.get(name),
  ),
  (value) => switches.set(name, value),
];
