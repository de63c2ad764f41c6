/** The work that a server has taken on and cannot start yet, mostly for want of a database connection. */
export class Backlog {
  private readonly waiting = new Set<{ since: number }>();

  /** Counts one piece of work until `turn` settles. */
  async waitFor<Result>(turn: Promise<Result>): Promise<Result> {
    const work = { since: performance.now() };
    this.waiting.add(work);
    try {
      return await turn;
    } finally {
      this.waiting.delete(work);
    }
  }

  get length(): number {
    return this.waiting.size;
  }

  get longestWaitMs(): number {
    const [first] = this.waiting;
    return first ? performance.now() - first.since : 0;
  }
}
