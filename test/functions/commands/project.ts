import { DEV_PROJECT } from '@/dev/addresses';
import { npmRun } from '@/test/support/commands';
import { readDatabase } from '@/test/support/database';

export const runOnProject = (script: string, ...args: string[]) =>
  npmRun(script, [...args, '--project', DEV_PROJECT]);

/** When each document was last written, so that even a write of the same values shows. */
export const writeTimes = () => readDatabase(({ updateTime }) => updateTime.valueOf());
