/** Turns pushed values into an async iterable with one consumer. */
export class AsyncQueue<Value> implements AsyncIterable<Value> {
  private values: Value[] = [];
  private isClosed = false;
  private error: Error | null = null;
  private resumeConsumer: (() => void) | null = null;

  /** A push beyond `capacity` drops the oldest value. */
  constructor(private readonly capacity = Infinity) {}

  push(value: Value): void {
    if (this.values.length >= this.capacity) this.values.shift();
    this.values.push(value);
    this.resumeConsumer?.();
  }

  /** Iteration ends after the queued values. */
  close(): void {
    this.isClosed = true;
    this.resumeConsumer?.();
  }

  /** Iteration ends at once, by throwing `error` if there is one. Returns the queued values. */
  abort(error: Error | null = null): Value[] {
    const queuedValues = this.values;
    this.values = [];
    this.error = error;
    this.close();
    return queuedValues;
  }

  async *[Symbol.asyncIterator](): AsyncIterator<Value> {
    while (this.values.length > 0 || !this.isClosed) {
      if (this.values.length > 0) yield this.values.shift() as Value;
      else await new Promise<void>((resolve) => (this.resumeConsumer = resolve));
    }
    if (this.error) throw this.error;
  }
}
