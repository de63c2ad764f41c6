/** Watches the queries that wait for a free connection, which is where a busy server's work piles up. */
export class ConnectionQueue {
  private readonly waiting = new Set<{ since: number }>();

  async watch<Connection>(connecting: Promise<Connection>): Promise<Connection> {
    const query = { since: performance.now() };
    this.waiting.add(query);
    try {
      return await connecting;
    } finally {
      this.waiting.delete(query);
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
