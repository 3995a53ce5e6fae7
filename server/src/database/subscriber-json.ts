import { subscriberSchema } from "@dawnstand/contract";

const FIELDS = Object.keys(subscriberSchema.shape).map((name) => `'${name}', subscriber.${name}`);

/** The wire subscriber, for a query that gives the table the alias `subscriber`. */
export const SUBSCRIBER_JSON = `json_build_object(${FIELDS.join(", ")})`;
