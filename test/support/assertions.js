import assert from 'node:assert/strict';

/** Checks that an attempt is refused with this status and code, and gives the refusal. */
export async function assertRefused(attempt, status, code) {
  const answer = await attempt;
  assert.deepEqual([answer.status, answer.body.code], [status, code], JSON.stringify(answer.body));
  return answer.body;
}

/** Checks that an attempt is refused for exactly these fields. */
export async function assertInvalid(attempt, ...fields) {
  const refusal = await assertRefused(attempt, 400, 'invalid_input');
  assert.deepEqual(Object.keys(refusal.fields).sort(), fields.sort());
  return refusal;
}

/** Checks the fields that `expected` names, and no others. */
export const assertHas = (record, expected) =>
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((field) => [field, record?.[field]])), expected);

/** Options for fast-check. `SEED=7 npm test` tries other cases. */
export const seeded = (numRuns = 200) => ({ seed: Number(process.env.SEED ?? 2027), numRuns });
