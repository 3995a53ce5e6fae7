import { DEV_DATABASE_URL } from "../postgres.ts";
import { createProgram } from "./create-program.ts";

const program = createProgram(DEV_DATABASE_URL);
await program.parseAsync().catch((error: Error) => program.error(error.message));
