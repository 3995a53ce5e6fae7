import {
  accountOverviewSchema,
  alertSchema,
  assortmentSchema,
  createPageSchema,
  dailyLogSchema,
  deliveryRouteSchema,
  earningsSchema,
  messageSchema,
  movementPageSchema,
  newsItemSchema,
  orderComplaintSchema,
  orderSchema,
  orderSummarySchema,
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
  passkeySchema,
  pointOfSaleSchema,
  productSchema,
  repeatOrderSchema,
  reservationListSchema,
  returnFormDetailSchema,
  returnFormSchema,
  returnSummarySchema,
  salesDaySchema,
  sellThroughSchema,
  sessionSchema,
  stockHistorySchema,
  standingOrderSchema,
  stockItemSchema,
  subscriberComplaintPageSchema,
  subscriberComplaintSchema,
  suggestionPageSchema,
  tokenGrantSchema,
  vendorReturnSchema,
  vendorTasksSchema,
} from "@dawnstand/contract";
import type { EndpointDefinitions, ResultTypeFrom } from "@reduxjs/toolkit/query/react";
import { z } from "zod";
import { noContentSchema } from "./http-client";

// Each endpoint's schema parses its responses and its stored results. The schemas are listed apart
// from the endpoints because the cache is restored before a screen has loaded its endpoint's file.

const snapshotShape = { includedEntryIds: z.array(z.string()) };

/** One page of each infinite query. */
const PAGE_SCHEMAS = {
  getMessages: createPageSchema(messageSchema),
  getMovements: movementPageSchema,
  getNews: createPageSchema(newsItemSchema),
  getOrderComplaints: createPageSchema(orderComplaintSchema),
  getOrders: createPageSchema(orderSummarySchema),
  getPasskeys: createPageSchema(passkeySchema),
  getReturnForms: createPageSchema(returnFormSchema),
  getReturns: createPageSchema(returnSummarySchema),
  getSessions: createPageSchema(sessionSchema),
  getStock: createPageSchema(stockItemSchema),
  getSubscriberComplaints: subscriberComplaintPageSchema,
  searchProducts: createPageSchema(productSchema),
};

/** The result of each other query and of each mutation. */
const RESULT_SCHEMAS = {
  createEnrolmentChallenge: passkeyCreationOptionsSchema,
  createPasskey: passkeySchema,
  createSignInChallenge: passkeyRequestOptionsSchema,
  getAccountOverview: accountOverviewSchema,
  getAlerts: createPageSchema(alertSchema),
  getAssortment: assortmentSchema,
  getCartProducts: createPageSchema(productSchema),
  getDailyLog: dailyLogSchema.extend(snapshotShape),
  getEarnings: earningsSchema,
  getNewsItem: newsItemSchema,
  getOrder: orderSchema,
  getOrderComplaint: orderComplaintSchema,
  getPointsOfSale: z.array(pointOfSaleSchema),
  getProductStock: z.array(stockItemSchema.omit({ product: true })),
  getRepeatOrder: repeatOrderSchema,
  getReservations: reservationListSchema.extend(snapshotShape),
  getReturn: vendorReturnSchema,
  getReturnForm: returnFormDetailSchema,
  getRoute: deliveryRouteSchema.extend(snapshotShape),
  getSalesDays: createPageSchema(salesDaySchema),
  getSellThrough: sellThroughSchema,
  getStockHistory: stockHistorySchema,
  getStandingOrders: createPageSchema(standingOrderSchema),
  getSubscriberComplaint: subscriberComplaintSchema,
  getSuggestions: suggestionPageSchema,
  getTasks: vendorTasksSchema,
  markAlertsRead: noContentSchema,
  markCheckRead: noContentSchema,
  requestCode: noContentSchema,
  verifyCode: tokenGrantSchema,
  verifyPasskey: tokenGrantSchema,
};

type SchemasFor<Definition> = Definition extends { infiniteQueryOptions: unknown }
  ? typeof PAGE_SCHEMAS
  : typeof RESULT_SCHEMAS;

/** Fails to compile, at the endpoint, unless a schema of its result type is listed above. */
export type WithResultSchemas<Definitions extends EndpointDefinitions> = {
  [Name in keyof Definitions]: SchemasFor<Definitions[Name]> extends Record<
    Name,
    z.ZodType<ResultTypeFrom<Definitions[Name]>>
  >
    ? unknown
    : "Add a schema of this endpoint's result type to src/api/result-schemas.ts";
};

const pageSchemas = new Map<string, z.ZodType>(Object.entries(PAGE_SCHEMAS));
const resultSchemas = new Map<string, z.ZodType>(Object.entries(RESULT_SCHEMAS));

/** The schema of an unknown `endpointName` rejects every value. */
export function getResponseSchema(endpointName: string): z.ZodType {
  return pageSchemas.get(endpointName) ?? resultSchemas.get(endpointName) ?? z.never();
}

/** Returns the schema of the `data` that RTK Query holds for `endpointName`. */
export function getQueryDataSchema(endpointName: string): z.ZodType {
  const schema = getResponseSchema(endpointName);
  if (!pageSchemas.has(endpointName)) return schema;
  return z.object({ pages: z.array(schema), pageParams: z.array(z.string().nullable()) });
}
