import { enableCompileCache } from 'node:module';
import { MIN_LENGTH_MIN, PLAN_LIMITS, showFormatSchema, VOICE_IDS } from '@daybrief/contract';
import { Command, InvalidArgumentError, Option } from 'commander';

// Loading code is most of what a cached episode costs. Child processes find the same cache through the variable.
const { directory } = enableCompileCache();
if (directory) process.env.NODE_COMPILE_CACHE = directory;

// Each command imports its own code when it runs, so that none pays for loading the others.
const program = new Command('daybrief').description('A personal radio show from the feeds and newsletters you read.');

const collect = (value: string, values: string[]) => [...values, value];

function parseMinutes(text: string): number {
  const minutes = Number(text);
  const most = PLAN_LIMITS.paid.maxLengthMin;
  if (minutes >= MIN_LENGTH_MIN && minutes <= most) return minutes;
  throw new InvalidArgumentError(`An episode lasts from ${MIN_LENGTH_MIN} to ${most} minutes.`);
}

program
  .command('serve')
  .description('run the API, the web app, mail and jobs')
  .action(async () => (await import('./serve.ts')).serve());

program
  .command('worker')
  .description('run jobs only, beside a server on PostgreSQL')
  .action(async () => (await import('./serve.ts')).worker());

program
  .command('link')
  .description("print a new sign-in link for the running server's owner")
  .action(async () => (await import('./link.ts')).link());

program
  .command('deliveries')
  .description("print how late the running server's scheduled deliveries were")
  .option('--hours <n>', 'how far back to look', '24')
  .action(async (flags) => (await import('./deliveries.ts')).printDeliveries(flags));

program
  .command('feedback')
  .description("print listeners' feedback from the running server, newest first")
  .option('--count <n>', 'how many', '100')
  .action(async (flags) => (await import('./feedback.ts')).printFeedback(flags));

program
  .command('check-catalog')
  .description('fetch every feed of a catalog and say which cannot be read')
  .argument('[file]', 'a catalog file (default: the one that the server uses)')
  .action(async (file) => (await import('./check-catalog.ts')).checkCatalog(file));

program
  .command('models')
  .description('download every model ahead')
  .action(async () => (await import('./models.ts')).downloadModels());

program
  .command('episode')
  .description('make one episode from feeds')
  .argument('[feed...]', 'addresses or files')
  .requiredOption('--out <dir>', 'where to write episode.mp3 and episode.json')
  .option('--minutes <n>', 'its length', parseMinutes, 5)
  .addOption(new Option('--format <format>', 'who presents').choices(showFormatSchema.options).default('duo'))
  .addOption(new Option('--host <voice>', "the host's voice").choices(VOICE_IDS))
  .addOption(new Option('--partner <voice>', "the second host's or guest's voice").choices(VOICE_IDS))
  .option('--share <url>', 'an article to tell first; may be repeated', collect, [])
  .option('--mail <file>', 'a newsletter (.eml) to tell; may be repeated', collect, [])
  .option('--mute <words>', 'words, names or subjects to leave out, with commas between; may be repeated', collect, [])
  .option('--after <file>', "an earlier show's episode.json; leaves out what it told", collect, [])
  .option('--sample', 'use the made-up sample morning')
  .option('--script-only', 'write episode.json without audio; its times are estimates')
  .action(async (feeds, flags) => (await import('./episode.ts')).makeEpisode(feeds, flags));

const inspect = program.command('inspect').description('show what one step makes of an input');
for (const [name, argument, description] of [
  ['feed', '<file|url>', "a feed's title and items"],
  ['article', '<file|url>', "a page's title and text"],
  ['mail', '<file>', "a message's sender, code and text"],
  ['claims', '<file>', 'whether each line is supported by its source'],
] as const) {
  inspect
    .command(name)
    .description(description)
    .argument(argument)
    .action(async (input) => (await import('./inspect.ts'))[name](input));
}
inspect
  .command('speech')
  .description('the words as they will be spoken')
  .argument('<text>')
  .option('--phonemes', 'the American phonemes that the voice gets')
  .action(async (text, flags) => (await import('./inspect.ts')).speech(text, flags));
inspect
  .command('schedule')
  .description('the next delivery times, in UTC')
  .requiredOption('--zone <zone>', 'such as Europe/London')
  .requiredOption('--time <HH:mm>', 'the local delivery time')
  .requiredOption('--days <days>', 'such as 1,3,5; 0 is Sunday')
  .option('--from <time>', 'an ISO time (default: now)')
  .option('--count <n>', 'how many', '5')
  .action(async (flags) => (await import('./inspect.ts')).schedule(flags));

try {
  await program.parseAsync();
} catch (error) {
  console.error(`daybrief: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
