import type {
  Earnings,
  EarningsQuery,
  Page,
  SalesDay,
  SalesQuery,
  SellThrough,
  VendorTasks,
} from "@dawnstand/contract";
import { api } from "./base-api";

export const salesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSalesDays: build.query<Page<SalesDay>, SalesQuery>({
      query: (params) => ({ url: "/sales", params }),
      providesTags: ["Sales"],
    }),
    getSellThrough: build.query<SellThrough, SalesQuery>({
      query: (params) => ({ url: "/sales/sell-through", params }),
      providesTags: ["Sales"],
    }),
    getEarnings: build.query<Earnings, EarningsQuery>({
      query: (params) => ({ url: "/earnings", params }),
      providesTags: ["Sales"],
    }),
    getTasks: build.query<VendorTasks, void>({
      query: () => ({ url: "/tasks" }),
      providesTags: ["Tasks", "Order"],
    }),
  }),
});

export const {
  useGetEarningsQuery,
  useGetSalesDaysQuery,
  useGetSellThroughQuery,
  useGetTasksQuery,
} = salesApi;
