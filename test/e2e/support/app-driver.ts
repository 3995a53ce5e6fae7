import { expect, type Page } from "@playwright/test";
import type { Backend } from "./backend.ts";

/** Where dev/browser/token-vault.ts keeps the token. */
const TOKEN_STORAGE_KEY = "browser-token-vault";

/** The steps that many tests share. */
export function createAppDriver(page: Page, backend: Backend) {
  return {
    /** Creates a session, launches the app at `path` and returns a client with the same token. */
    async signIn(vendor, path = "/") {
      const client = await backend.signIn(vendor);
      await page.goto("/api/health");
      await page.evaluate(
        ([key, token]) => localStorage.setItem(key, token),
        [TOKEN_STORAGE_KEY, client.token],
      );
      await page.goto(path);
      return client;
    },

    /** Fills the open sign-in screen with `email` and the code from the mail. */
    async signInByEmail(email: string) {
      await page.getByTestId("sign-in-email").fill(email);
      await page.getByTestId("sign-in-send-code").click();
      await page.getByTestId("sign-in-code").fill(await backend.readSignInCode(email));
    },

    /** A cold start: memory is lost and storage is kept. */
    async restart(path = "/") {
      await page.goto(path);
    },

    /** Confirms the open date or time picker with `value`: `YYYY-MM-DD` or `HH:MM`. */
    async confirmPicker(value: string) {
      await page.getByTestId("picker-input").fill(value);
      await page.getByTestId("picker-confirm").click();
      await expect(page.getByTestId("picker-input")).toBeHidden();
    },

    /** Returns the URL (`tel:…` or `app-settings:`) that `action` hands to the system. */
    async captureOpenedUrl(action: () => Promise<unknown>) {
      const openedUrl = page.waitForEvent("dialog").then(async (dialog) => {
        await dialog.dismiss();
        return dialog.message();
      });
      await action();
      return openedUrl;
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
