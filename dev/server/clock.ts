export interface DevClock {
  now: () => Date;
  /** Null lets the clock run again. */
  stopAt: (instant: Date | null) => void;
}

export function createDevClock(): DevClock {
  let stoppedAt: Date | null = null;
  return {
    now: () => stoppedAt ?? new Date(),
    stopAt(instant) {
      stoppedAt = instant;
    },
  };
}
