import { execFileSync } from 'node:child_process';

/** Runs one of the project's own tools, offline, and returns what it printed. */
export function run(tool: string, args: string[], cwd = '.'): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync('npx', ['--no', '--', tool, ...args], { cwd, env, encoding: 'utf8' });
}
