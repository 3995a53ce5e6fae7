import "reflect-metadata";
import compress from "@fastify/compress";
import { NestFactory } from "@nestjs/core";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { AppModule } from "./app.module.ts";
import { COMPRESSION_OPTIONS } from "./http/compression.ts";
import { ErrorFilter } from "./http/error.filter.ts";
import { createFastifyAdapter } from "./http/fastify-adapter.ts";
import { createNestLogger } from "./http/logging.ts";
import { publishOpenApiDocument } from "./http/openapi.ts";
import { SchemaValidationPipe } from "./http/validation.ts";
import type { Settings } from "./settings.ts";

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
