import "reflect-metadata";
import compress from "@fastify/compress";
import { NestFactory } from "@nestjs/core";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { AppModule } from "./app.module.ts";
import { ErrorFilter } from "./http/error.filter.ts";
import { createFastifyAdapter } from "./http/fastify-adapter.ts";
import { createNestLogger } from "./http/logging.ts";
import { publishOpenApiDocument } from "./http/openapi.ts";
import { SchemaValidationPipe } from "./http/validation.ts";
import type { Settings } from "./settings.ts";

/** Both phone platforms accept gzip. An answer under the threshold fits one packet as it is. */
const COMPRESSION_OPTIONS = {
  encodings: ["gzip" as const],
  threshold: 1024,
  // For a page, setting up a stream costs more than the compression.
  syncThreshold: 65_536,
  // On a page of search results, level 6 takes twice the CPU time to save 5% of the bytes.
  zlibOptions: { level: 1 },
  globalDecompression: false,
};

export async function startServer(settings: Settings): Promise<NestFastifyApplication> {
  const adapter = createFastifyAdapter(settings);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(settings),
    adapter,
    { logger: createNestLogger(adapter.getInstance().log), bodyParser: false, abortOnError: false },
  );
  await app.register(compress, COMPRESSION_OPTIONS);
  app.useGlobalPipes(new SchemaValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  publishOpenApiDocument(app);
  await app.listen(settings.port, settings.host);
  return app;
}
