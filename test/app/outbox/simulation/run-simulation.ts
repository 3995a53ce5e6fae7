import fc from "fast-check";
import { addRound } from "../../../support/scenarios.ts";
import { GatedPhone } from "./gated-phone.ts";
import { OutboxModel } from "./model.ts";
import { adjustmentsSubject } from "./subjects/adjustments.ts";
import { checkInSubject } from "./subjects/check-in.ts";
import { figuresSubject } from "./subjects/figures.ts";
import { networkSubject } from "./subjects/network.ts";
import { reservationsSubject } from "./subjects/reservations.ts";
import { routeSubject } from "./subjects/route.ts";
import { stockSubject } from "./subjects/stock.ts";
import { storageSubject } from "./subjects/storage.ts";
import { totalsSubject } from "./subjects/totals.ts";

/**
 * A subject is `{commands, setUp(world), expectDatabase(world), expectScreen(phone),
 * finalCommands}`; only `commands` is required. Each phone ends its run with `finalCommands`.
 */
const SUBJECTS = [
  figuresSubject,
  totalsSubject,
  routeSubject,
  stockSubject,
  checkInSubject,
  adjustmentsSubject,
  reservationsSubject,
  networkSubject,
  storageSubject,
];
const COMMANDS = SUBJECTS.flatMap((subject) => subject.commands);

export const commandArbitrary = fc.oneof(
  ...COMMANDS.map(({ weight, arbitrary }) => ({ weight, arbitrary })),
);

async function runCommand(phone, command) {
  await COMMANDS.find(({ type }) => type === command.type).run(phone, command);
  await Promise.all(SUBJECTS.map((subject) => subject.expectDatabase?.(phone.world)));
  for (const subject of SUBJECTS) subject.expectScreen?.(phone);
}

async function drainOutbox(phone) {
  while (phone.hasWaitingWrite()) await runCommand(phone, { type: "deliverWrite" });
}

/** Runs `commands` on two phones of one vendor, then drains both. Checks after every step. */
export async function runSimulation(server, commands) {
  const { backOffice } = server;
  const round = await addRound(backOffice);
  const pointsOfSale = [round.kiosk, round.stall];
  const world = { server, backOffice, round, pointsOfSale, model: new OutboxModel() };
  for (const subject of SUBJECTS) await subject.setUp?.(world);
  const phones = [new GatedPhone(world, 0), new GatedPhone(world, 1)];
  for (const phone of phones) await phone.launch();

  for (const command of commands) await runCommand(phones[command.phoneIndex], command);
  for (const phone of phones) await drainOutbox(phone);
  for (const phone of phones) {
    for (const command of SUBJECTS.flatMap((subject) => subject.finalCommands ?? [])) {
      await runCommand(phone, command);
      await drainOutbox(phone);
    }
    phone.app.kill();
  }
}
