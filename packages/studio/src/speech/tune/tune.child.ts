import { tuneModel } from './tune.ts';

const [original = '', graphPath = '', weightsPath = ''] = process.argv.slice(2);
try {
  tuneModel(original, graphPath, weightsPath);
} catch (error) {
  process.exitCode = 1;
  process.send?.(String(error));
}
