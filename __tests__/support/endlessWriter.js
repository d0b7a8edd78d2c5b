import { writeSync } from 'node:fs';
import { memoryDriver } from './memoryDriver';
import { openEmptyWorkspace } from './records';
import { actionAt, perform } from './userActions';

// Acts on a database file from a given step on, and prints each finished step.
async function writeUntilKilled(file, firstStep) {
  await openEmptyWorkspace(memoryDriver(file));
  for (let step = Number(firstStep); ; step++) {
    await perform(actionAt(step));
    writeSync(1, `${step}\n`);
  }
}

writeUntilKilled(...process.argv.slice(2));
