import type { BrowserContext, Route } from "@playwright/test";

export const isApiUrl = (url: URL) => url.pathname.startsWith("/api/");

const isAppFileUrl = (url: URL) =>
  url.hostname === "localhost" && !isApiUrl(url) && !url.pathname.startsWith("/covers/");

/** Injects network faults. Each one lasts until `restore`. */
export function createNetwork(context: BrowserContext) {
  const hungRoutes: Route[] = [];

  /** `path` limits a fault to the API paths that start with it, such as "/orders". */
  const interceptApi = (path: string, handleRoute: (route: Route) => unknown) =>
    context.route((url) => url.pathname.startsWith(`/api${path}`), handleRoute);

  return {
    /** The phone reports a connection, but each request fails at once. */
    cutApi: (path = "/") => interceptApi(path, (route) => route.abort("connectionrefused")),

    /** The phone reports a connection, but no request is answered. */
    hangApi: (path = "/") => interceptApi(path, (route) => hungRoutes.push(route)),

    /** The server handles each request, but its response is lost. */
    dropResponses: (path = "/") =>
      interceptApi(path, async (route) => {
        await route.fetch();
        await route.abort("connectionreset");
      }),

    /** The phone reports no connection. The app's own files still load, so it can restart. */
    async enableAirplaneMode() {
      await context.route(isAppFileUrl, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await interceptApi("/", (route) => route.abort("internetdisconnected"));
      await context.setOffline(true);
    },

    async restore() {
      await Promise.all(hungRoutes.splice(0).map((route) => route.abort("timedout")));
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.setOffline(false);
    },
  };
}

export type Network = ReturnType<typeof createNetwork>;
