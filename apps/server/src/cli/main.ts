import { Command } from 'commander';

// Each command imports its own code when it runs, so that none pays for loading the others.
const program = new Command('daybrief').description('A personal radio show from the feeds and newsletters you read.');

try {
  await program.parseAsync();
} catch (error) {
  console.error(`daybrief: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
