export class DevClock {
  /** Null while the clock runs. */
  stoppedAt: Date | null = null;

  readonly now = (): Date => this.stoppedAt ?? new Date();
}
