/** Runs the contract suite against two server processes on one SeaweedFS. Needs `weed` on PATH. */
import { spawnSync } from 'node:child_process';
import which from 'which';
import { startSeaweed } from './support/startSeaweed';

void startSeaweed(which.sync('weed')).then(async (seaweed) => {
  const { status } = spawnSync('npx', ['jest', 'test/server/contract.test.ts'], {
    stdio: 'inherit',
    env: { ...process.env, CONTRACT_S3_SETTINGS: JSON.stringify(seaweed.settings) },
  });
  await seaweed.stop();
  process.exitCode = status ?? 1;
});
