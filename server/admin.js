import { runDailyEverywhere } from './platform/daily.js';
import { reactionQueue } from './platform/events.js';
import { migrate } from './platform/migrate.js';
import { runProgram } from './platform/program.js';
import { drain } from './platform/queues.js';
import { readSettings, SetupError } from './platform/settings.js';
import { closeServices, offered, openServices } from './services.js';

const daily = {
  name: 'daily',
  operands: [],
  summary: 'Runs the daily job for every agency now',
  async run(services, operands, print) {
    const { agencies, failed } = await runDailyEverywhere(services);
    await drain(services, [reactionQueue]);
    if (failed > 0) throw new SetupError(`The daily job failed for ${failed} of ${agencies} agencies: see the log.`);
    print(`The daily job ran for every agency (${agencies}).`);
  },
};

const COMMANDS = [daily, ...offered('commands')];
const usageOf = ({ name, operands, summary }) => `  ${[name, ...operands].join(' ').padEnd(28)} ${summary}`;

await runProgram(async () => {
  const [name, ...operands] = process.argv.slice(2);
  const command = COMMANDS.find(
    (candidate) => candidate.name === name && candidate.operands.length === operands.length,
  );
  if (!command) throw new SetupError(['Usage: npm run admin -- COMMAND', ...COMMANDS.map(usageOf)].join('\n'));

  const services = await openServices(readSettings(process.env));
  if (!command.unmigrated) await migrate(services);
  await command.run(services, operands, console.log);
  await closeServices(services);
});
