import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the Expo CLI offline with `args`. Rejects on a non-zero exit code. */
export async function runExpo(args: readonly string[], env: Record<string, string> = {}): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    // Redirect stdout to stderr so that `bench --json` prints only JSON.
    stdio: ['ignore', process.stderr, process.stderr],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Lazy bundles cannot resolve files outside dev/.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
  });
  process.once('exit', () => expo.kill());
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} exited with code ${code}`);
}
