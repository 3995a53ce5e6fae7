/**
 * What the database must hold, given each phone's writes and which requests reached the server.
 * It shares no code with the app, the server or the contract.
 */
export class OutboxModel {
  /** `[counter_sold, subscription_delivered]` by `${posId}/${productId}`. */
  figures = {};
  /** The id of the point of sale that each delivered stop counts toward, by stop id. */
  deliveries = {};
  /** Each phone's unanswered writes, oldest first. */
  queues = [[], []];
  refusedCounts = [0, 0];

  queueWrite(phoneIndex, write) {
    this.queues[phoneIndex].push({ ...write, isApplied: false });
  }

  /** The server receives the phone's oldest write. */
  receiveRequest(phoneIndex) {
    const [write] = this.queues[phoneIndex];
    if (!write.isApplied && !write.isLate) this.applyWrite(write);
    write.isApplied = true;
  }

  /** The phone receives the response to its oldest write. */
  receiveResponse(phoneIndex) {
    if (this.queues[phoneIndex].shift().isLate) this.refusedCounts[phoneIndex] += 1;
  }

  /** Returns the figures that the phone's remaining writes would lead to. */
  predictFigures(phoneIndex, posId, productId) {
    const future = Object.assign(new OutboxModel(), structuredClone({ ...this }));
    while (future.queues[phoneIndex].length > 0) {
      future.receiveRequest(phoneIndex);
      future.receiveResponse(phoneIndex);
    }
    return future.getFigures(posId, productId);
  }

  listNonZeroFigures() {
    const entries = Object.entries(this.figures);
    return Object.fromEntries(entries.filter(([, figures]) => figures.some(Boolean)));
  }

  getFigures(posId, productId) {
    return (this.figures[`${posId}/${productId}`] ??= [0, 0]);
  }

  addCopies(posId, productId, figureIndex, copyCount) {
    const figures = this.getFigures(posId, productId);
    figures[figureIndex] = Math.max(0, figures[figureIndex] + copyCount);
  }

  applyWrite({ type, posId, productId, figureIndex, count, stop, delivered }) {
    if (type === "save") this.getFigures(posId, productId)[figureIndex] = count;
    if (type === "sale") this.addCopies(posId, productId, 0, count);
    if (type === "toggle") this.applyToggle(stop, delivered, posId);
  }

  applyToggle(stop, delivered, posId) {
    const countedPosId = this.deliveries[stop.id];
    if (delivered && !countedPosId) {
      this.deliveries[stop.id] = posId;
      stop.product_ids.forEach((productId) => this.addCopies(posId, productId, 1, 1));
    } else if (!delivered && countedPosId) {
      delete this.deliveries[stop.id];
      stop.product_ids.forEach((productId) => this.addCopies(countedPosId, productId, 1, -1));
    }
  }
}
