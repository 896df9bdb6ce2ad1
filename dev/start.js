import { join } from 'node:path';
import open from 'open';
import { onShutdown, runProgram } from '../server/platform/program.js';
import { TEST_PASSWORD } from './backend/people.js';
import { FIRST_PORT, METRO_PORT } from './backend/ports.js';
import { EXPO_CLI, EXPO_ENVIRONMENT, freePort, ROOT, startNode, untilAnswering } from './backend/processes.js';
import { forgetStack, startStack } from './backend/stack.js';
import { AGENCIES } from './sample/agencies.js';

const DATABASE = 'linteau_dev';

const logins = AGENCIES.flatMap(({ details, team }) =>
  team.map(({ email, role }) => `    ${email.padEnd(28)}${role.padEnd(9)}${details.name}`),
);

await runProgram(async () => {
  if (process.argv.includes('--fresh')) await forgetStack(DATABASE);
  const metroUrl = `http://localhost:${await freePort(METRO_PORT)}`;
  const stack = await startStack({ name: DATABASE, firstPort: FIRST_PORT, app: { url: metroUrl } });

  const metro = startNode([EXPO_CLI, 'start', '--localhost', '--port', String(METRO_PORT)], {
    cwd: join(ROOT, 'dev'),
    env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  onShutdown(() => Promise.all([metro.stop(), stack.stop()]));
  await untilAnswering(`${metroUrl}/status`, metro);

  console.log(`
  App      ${stack.appUrl}
  Mailbox  ${stack.appUrl}/mailbox
  API      ${stack.apiUrl}  (described at /openapi.json)

  Test logins, all with the password ${TEST_PASSWORD}
${logins.join('\n')}

  Ctrl-C stops everything. "npm run dev -- --fresh" starts again from a new sample network.
`);
  if (process.stdout.isTTY) await open(stack.appUrl);
});
