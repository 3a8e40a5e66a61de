export class Aborted extends Error {
  override name = 'Aborted';
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(abortSignal: AbortSignal | undefined): void {
  if (abortSignal?.aborted) throw new Aborted('abortSignal was aborted');
}
