import path from 'node:path';

import { InvalidArgumentError } from 'commander';

/** npm runs a script in the package root, and leaves the caller's directory in INIT_CWD. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

export function parsePositiveInteger(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

export function exitWithError(error: Error): never {
  console.error(`error: ${error.message}`);
  process.exit(1);
}
