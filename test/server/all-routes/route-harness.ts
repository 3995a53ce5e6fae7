import { randomUUID } from "node:crypto";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import type { HttpClient } from "../../support/http-client.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import type { Account, RequestInput } from "./sample-requests.ts";
import { addVendorRecords } from "./vendor-records.ts";

function serializeParameter(value: unknown) {
  return typeof value === "object" ? JSON.stringify(value) : String(value);
}

/** Sends `input` to `route`, which is a method and a path pattern such as `GET /orders/:id`. */
export function sendRequest(
  client: HttpClient,
  route: string,
  input: RequestInput,
  idempotencyKey = randomUUID(),
) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(serializeParameter(input.path[name]).toWellFormed()),
  );
  // An array becomes a repeated parameter.
  const parameters = Object.entries(input.query ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((item) => [name, serializeParameter(item)]),
  );
  const url = `${path}?${new URLSearchParams(parameters)}`;
  return client.request(method, url, input.body, { idempotencyKey });
}

/** Starts the server, and reads its routes from the router and their schemas from OpenAPI. */
export async function setUpRouteHarness() {
  const routes: string[] = [];
  function collectRoutes({ fastify }) {
    fastify.addHook("onRoute", ({ method, url }) => {
      // Fastify derives a HEAD route from each GET route, with the same handler.
      if (method !== "HEAD") routes.push(`${method} ${url}`);
    });
  }
  subscribe("fastify.initialization", collectRoutes);
  const server = await setUpTestServer();
  unsubscribe("fastify.initialization", collectRoutes);
  const { body: document } = await server.anonymous.get("/openapi.json");

  function getOperation(route: string) {
    const [method, pattern] = route.split(" ");
    return document.paths[pattern.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()];
  }

  async function createAccount(): Promise<Account> {
    const { vendor, client } = await server.signInNewVendor();
    return { client, ...(await addVendorRecords(server, vendor)) };
  }

  return { server, routes, getOperation, createAccount };
}
