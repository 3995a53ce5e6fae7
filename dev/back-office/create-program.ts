import { Command } from "commander";
import { assertSampleDatabase } from "../dev-database.ts";
import { withTransaction } from "../postgres.ts";
import { MAIN_VENDOR } from "../sample-data/accounts.ts";
import { postMovement } from "./account.ts";
import {
  addSubscriberComplaint,
  addSubscriberMessage,
  answerOrderComplaint,
} from "./complaints.ts";
import { createBackOfficeContext, type BackOfficeContext } from "./context.ts";
import { publishNews } from "./news.ts";
import { advanceOrder, allocateCopies } from "./orders.ts";
import { checkReturn, creditReturn, publishReturnForm } from "./returns.ts";
import { allocateStandingOrders, answerStandingOrders } from "./standing-orders.ts";

/** Returns the command line of the simulator, for the dev database at `databaseUrl`. */
export function createProgram(databaseUrl: string): Command {
  const program = new Command()
    .name("npm run back-office --")
    .description("Runs the recipes of docs/back-office.md on the dev database")
    .option("--vendor <email>", "the vendor to act on", MAIN_VENDOR.email);

  /** Returns a command action that runs `verb` in one transaction and prints its summary. */
  function createAction<Options>(
    verb: (context: BackOfficeContext, options: Options) => Promise<string>,
  ) {
    return async (options: Options) => {
      await assertSampleDatabase(databaseUrl);
      const { vendor } = program.opts<{ vendor: string }>();
      const summary = await withTransaction(databaseUrl, async (client) =>
        verb(await createBackOfficeContext(client, vendor), options),
      );
      console.log(summary);
    };
  }

  program
    .command("advance-order")
    .description("move an order to its next state")
    .option("--order <number>", "default: the latest order under way")
    .option("--short <copies>", "copies missing from the first line on delivery", "0")
    .action(createAction(advanceOrder));

  program
    .command("allocate")
    .description("deliver copies that the vendor did not order")
    .option("--title <title>", "the publication", "Morning Courier")
    .option("--copies <count>", "the number of copies", "20")
    .action(createAction(allocateCopies));

  program
    .command("answer-standing-orders")
    .description("confirm the vendor's waiting standing orders")
    .option("--decline", "decline them instead")
    .option("--note <text>", "a note for the vendor")
    .action(createAction(answerStandingOrders));

  program
    .command("allocate-standing-orders")
    .description("dispatch the copies of the confirmed standing orders")
    .option("--date <date>", "the editions' date (default: tomorrow)")
    .action(createAction(allocateStandingOrders));

  program
    .command("answer-complaint")
    .description("answer the latest open order complaint")
    .option("--text <text>", "the answer", "We are looking into it.")
    .action(
      createAction((context, { text }: { text: string }) =>
        answerOrderComplaint(context, { text, state: "in_review" }),
      ),
    );

  program
    .command("close-complaint")
    .description("resolve the latest open order complaint")
    .option("--text <text>", "the closing message", "We have finished our checks.")
    .option("--reject", "reject it instead")
    .action(
      createAction((context, { text, reject }: { text: string; reject?: boolean }) =>
        answerOrderComplaint(context, { text, state: reject ? "rejected" : "resolved" }),
      ),
    );

  program
    .command("add-complaint")
    .description("add a complaint from a subscriber on today's route")
    .option("--text <text>", "the subscriber's message", "No paper this morning.")
    .action(createAction(addSubscriberComplaint));

  program
    .command("add-message")
    .description("add a subscriber's message to the latest subscriber complaint")
    .option("--text <text>", "the subscriber's message", "Still nothing here.")
    .action(createAction(addSubscriberMessage));

  program
    .command("publish-news")
    .description("publish a news item")
    .requiredOption("--title <title>", "the headline")
    .option("--body <text>", "the text", "")
    .option("--topic <topic>", "product or delivery", "delivery")
    .action(createAction(publishNews));

  program
    .command("publish-form")
    .description("publish a return form for the editions of the last 7 days")
    .option("--hours <hours>", "hours until the deadline", "6")
    .action(createAction(publishReturnForm));

  program
    .command("check-return")
    .description("mark the latest submitted return as checked")
    .action(createAction(checkReturn));

  program
    .command("credit-return")
    .description("credit the latest checked return")
    .action(createAction(creditReturn));

  program
    .command("post-movement")
    .description("post an account movement")
    .requiredOption("--concept <text>", "the concept")
    .option("--debit <amount>", "the debit, such as 30.00", "0")
    .option("--credit <amount>", "the credit, such as 100.00", "0")
    .action(createAction(postMovement));

  return program;
}
