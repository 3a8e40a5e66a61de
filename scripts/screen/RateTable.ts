/** Counts how many trials of each named measurement were positive. */
export class RateTable {
  private readonly rows = new Map<string, { positiveCount: number; trialCount: number }>();

  addTrial(name: string, isPositive: boolean): void {
    const { positiveCount = 0, trialCount = 0 } = this.rows.get(name) ?? {};
    this.rows.set(name, {
      positiveCount: positiveCount + Number(isPositive),
      trialCount: trialCount + 1,
    });
  }

  formatRows(): string {
    return [...this.rows]
      .sort(([first], [second]) => first.localeCompare(second))
      .map(([name, { positiveCount, trialCount }]) => {
        const percentage = ((100 * positiveCount) / trialCount).toFixed(1);
        return `${name.padEnd(56)} ${percentage.padStart(5)}%  ${positiveCount}/${trialCount}`;
      })
      .join('\n');
  }
}
