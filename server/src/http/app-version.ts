import { APP_VERSION_HEADER, appVersionSchema, UPDATE_REQUIRED_HEADER } from "@dawnstand/contract";
import type { FastifyInstance } from "fastify";

const VERSION_COLLATOR = new Intl.Collator("en", { numeric: true });
const headerSchema = appVersionSchema.optional();

/** Marks each response to an app below `minVersion`. It refuses nothing, so an outbox still drains. */
export function registerAppVersionCheck(fastify: FastifyInstance, minVersion: string): void {
  fastify.addHook("onRequest", (request, reply, done) => {
    const version = headerSchema.safeParse(request.headers[APP_VERSION_HEADER]).data;
    if (version && VERSION_COLLATOR.compare(version, minVersion) < 0) {
      reply.header(UPDATE_REQUIRED_HEADER, "true");
    }
    done();
  });
}
