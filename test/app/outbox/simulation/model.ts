/**
 * What the database must hold, given each phone's writes and which requests reached the server.
 * Neither it nor a subject's rules share code with the app, the server or the contract.
 *
 * A write is `{apply(state), onAnswer(result), isRefused}`; only `apply` is required. It changes
 * `state` as the server must, and `onAnswer` gets its result when the response reaches the phone.
 */
export class OutboxModel {
  /** Plain data, to which each subject adds its own keys. */
  state = {};
  /** Each phone's unanswered writes, oldest first. */
  queues = [[], []];
  refusedCounts = [0, 0];

  queueWrite(phoneIndex, write) {
    this.queues[phoneIndex].push({ ...write, isReceived: false });
  }

  /** The server receives the phone's oldest write. */
  receiveRequest(phoneIndex) {
    const [write] = this.queues[phoneIndex];
    if (!write.isReceived && !write.isRefused) write.result = write.apply(this.state);
    write.isReceived = true;
  }

  /** The phone receives the response to its oldest write. */
  receiveResponse(phoneIndex) {
    const write = this.queues[phoneIndex].shift();
    if (write.isRefused) this.refusedCounts[phoneIndex] += 1;
    else write.onAnswer?.(write.result);
  }

  /** Returns the state that the phone's remaining writes would lead to. */
  predictState(phoneIndex) {
    const state = structuredClone(this.state);
    for (const write of this.queues[phoneIndex]) {
      if (!write.isReceived && !write.isRefused) write.apply(state);
    }
    return state;
  }
}
