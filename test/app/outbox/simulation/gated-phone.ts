import { expect } from "vitest";
import { pollChanges } from "@/src/store/live/poll-changes";
import { waitForNextAttempt } from "@/src/store/outbox/drainer";
import { handleWrites } from "../../../support/fault-proxy.ts";
import { launchPhone } from "../../../support/test-phone.ts";

/** A phone whose writes wait in the proxy, so that the test decides the order and the faults. */
export class GatedPhone {
  /** The `TestPhone`. */
  app;
  /** An API client with the phone's token, which bypasses the proxy. */
  client;
  releaseWrite;

  /** `world` is `{server, backOffice, round, pointsOfSale, model}`. */
  constructor(
    readonly world,
    readonly index,
  ) {}

  async launch() {
    const { server, round, pointsOfSale } = this.world;
    const app = await launchPhone(server);
    this.app = app;
    this.client = await app.signIn(round.vendor);
    await app.dispatch(pollChanges());
    await Promise.all([app.fetchRoute(), ...pointsOfSale.map((stand) => app.fetchLog(stand))]);
    await app.flushStorage();
    app.handleRequest = handleWrites(
      (request) =>
        new Promise((resolve) => (this.releaseWrite = (handler) => resolve(handler(request)))),
    );
  }

  hasWaitingWrite() {
    return this.world.model.queues[this.index].length > 0;
  }

  /** Dispatches `thunk` on the phone, and queues `write` in the model. */
  async queueWrite(thunk, write) {
    expect(await this.app.dispatch(thunk)).toBe(true);
    this.world.model.queueWrite(this.index, write);
  }

  /** Passes the next attempt at the oldest write to `handler`. */
  async attemptWrite(handler) {
    const attempt = this.app.dispatch(waitForNextAttempt());
    const release = await this.app.waitUntil(() => this.releaseWrite);
    this.releaseWrite = undefined;
    release(handler);
    await attempt;
  }

  async restart() {
    this.releaseWrite = undefined;
    await this.app.restart();
  }
}
