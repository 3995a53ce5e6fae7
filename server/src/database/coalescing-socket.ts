import { Socket } from "node:net";

/**
 * pg corks its socket while it writes a statement. Uncorking a tick later sends the statements of a
 * pipeline with one system call, which wakes PostgreSQL once.
 */
export class CoalescingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
