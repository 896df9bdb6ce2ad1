import { freshEmail } from '../../dev/backend/people.js';
import { test } from './support/fixtures.js';
import friday from './week/friday.js';
import monday from './week/monday.js';
import thursday from './week/thursday.js';
import tuesday from './week/tuesday.js';
import wednesday from './week/wednesday.js';

test('a manager and an agent work a week, from an empty agency', async ({ phone, secondPhone, people }) => {
  test.setTimeout(480_000);
  const emails = Object.fromEntries(['agent', 'buyer', 'seller'].map((who) => [who, freshEmail(who)]));
  const week = { manager: phone, agent: secondPhone, people, emails };
  for (const [day, steps] of Object.entries({ monday, tuesday, wednesday, thursday, friday }))
    for (const [name, step] of Object.entries(steps)) await test.step(`${day}: ${name}`, () => step(week));
});
