import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const OUTPUT_DIRECTORY = 'build/phone';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves with the standard output. Rejects with the standard error if the exit code is not 0. */
export async function runCommand(file: string, args: string[], env: Record<string, string> = {}): Promise<string> {
  const options = { env: { ...process.env, ...env }, maxBuffer: MAX_OUTPUT_BYTES };
  return (await promisify(execFile)(file, args, options)).stdout;
}

export function runReactNative(args: string[], env?: Record<string, string>): Promise<string> {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args], env);
}
