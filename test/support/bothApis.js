import { describe } from 'node:test';
import { createMemoryApi } from '../../dev/memory/api.js';
import { memoryPeople } from '../../dev/memory/people.js';
import { openTestWorld } from './world.js';

/** Declares the same tests for the real server and for the in-memory API. `define` gets makers of accounts, and `settle`. */
export async function onBothApis(define) {
  const apis = {
    'the real server': await openTestWorld(),
    'the in-memory API': { ...memoryPeople(createMemoryApi()), settle: async () => {} },
  };
  for (const [name, api] of Object.entries(apis)) describe(name, () => define(api));
}
