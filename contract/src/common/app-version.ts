import { z } from "zod";

/** The request header in which the app reports its version. */
export const APP_VERSION_HEADER = "app-version";
/** The response header that is `true` when that version is below `MIN_APP_VERSION`. */
export const UPDATE_REQUIRED_HEADER = "update-required";

export const appVersionSchema = z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/);
