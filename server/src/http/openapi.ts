import { errorBodySchema } from "@dawnstand/contract";
import {
  applyDecorators,
  Header,
  HttpCode,
  HttpStatus,
  type INestApplication,
} from "@nestjs/common";
import { ApiResponse, DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import type { z } from "zod";

/** Sets a route's status and documents its JSON body. The body is not validated at run time. */
export function RespondsWith(schema: z.ZodType, status: HttpStatus = HttpStatus.OK) {
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }));
}

/** For a route that returns its JSON body already serialised. */
export function RespondsWithJsonText(schema: z.ZodType) {
  return applyDecorators(
    RespondsWith(schema),
    Header("content-type", "application/json; charset=utf-8"),
  );
}

export function RespondsWithPdf() {
  return ApiResponse({
    status: HttpStatus.OK,
    content: { "application/pdf": { schema: { type: "string", format: "binary" } } },
  });
}

export function RespondsWithCsv() {
  return ApiResponse({
    status: HttpStatus.OK,
    content: { "text/csv": { schema: { type: "string" } } },
  });
}

export function RespondsWithNoContent(status: HttpStatus = HttpStatus.NO_CONTENT) {
  return applyDecorators(HttpCode(status), ApiResponse({ status }));
}

export function publishOpenApiDocument(app: INestApplication): void {
  const config = new DocumentBuilder()
    .setTitle("Dawnstand API")
    .setVersion("1.0.0")
    .addBearerAuth({ type: "http", bearerFormat: "opaque" })
    .addSecurityRequirements("bearer")
    .addGlobalParameters({
      in: "header",
      name: "Idempotency-Key",
      description: "On a vendor's write, makes a repeat succeed without changing anything.",
      schema: { type: "string", format: "uuid" },
    })
    .addGlobalResponse({
      status: "default",
      description: "An error",
      standardSchema: errorBodySchema,
    })
    .build();
  SwaggerModule.setup("openapi", app, () => SwaggerModule.createDocument(app, config), {
    ui: false,
    raw: ["json"],
    jsonDocumentUrl: "openapi.json",
  });
}
