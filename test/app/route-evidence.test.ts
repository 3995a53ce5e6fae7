import { describe, expect, it } from "vitest";
import { getRouteEvidence } from "@/src/utils/complaints/get-route-evidence";
import { createStop } from "../support/create-stop.ts";

const TODAY = "2027-01-07";
const DELIVERED_AT = "2027-01-07T05:42:00Z";
const complaint = { subscriber_id: "okafor", product_id: "courier", issue_date: TODAY };
const matchingStop = createStop();
const otherStop = { ...matchingStop, subscriber_id: "moreno" };
const markDelivered = (stop) => ({ ...stop, delivered: true, delivered_at: DELIVERED_AT });

describe("getRouteEvidence", () => {
  it("returns the time at which the stop was marked", () => {
    expect(getRouteEvidence(complaint, [markDelivered(matchingStop)], TODAY)).toEqual({
      kind: "delivered",
      deliveredAt: DELIVERED_AT,
    });
  });

  it("counts only the undelivered stops before today's stop", () => {
    const stops = [markDelivered(otherStop), ...Array(12).fill(otherStop), matchingStop, otherStop];

    expect(getRouteEvidence(complaint, stops, TODAY)).toEqual({
      kind: "upcoming",
      precedingStopCount: 12,
    });
  });

  it("reports an undelivered stop of a past day as not marked", () => {
    expect(getRouteEvidence(complaint, [matchingStop], "2027-01-08").kind).toBe("not_marked");
  });

  it("reports a stop of a future day as scheduled", () => {
    expect(getRouteEvidence(complaint, [matchingStop], "2027-01-06").kind).toBe("scheduled");
  });

  it("reports a subscriber without a stop as not on the route", () => {
    expect(getRouteEvidence(complaint, [otherStop], TODAY).kind).toBe("not_on_route");
  });

  it("does not take the delivery of another product as evidence", () => {
    const stops = [markDelivered({ ...matchingStop, product_ids: ["garden"] })];

    expect(getRouteEvidence(complaint, stops, TODAY).kind).toBe("not_on_route");
  });

  it("reports a title that was added after the mark as still owed", () => {
    const stop = createStop({
      product_ids: ["garden", "courier"],
      counted_product_ids: ["garden"],
    });

    expect(getRouteEvidence(complaint, [stop], TODAY).kind).toBe("owed");
  });

  it("reports a marked copy as delivered, though the stop no longer lists it", () => {
    const mark = { counted_product_ids: ["courier"], counted_at: DELIVERED_AT };
    const stop = createStop({ product_ids: ["garden"], ...mark });

    expect(getRouteEvidence(complaint, [stop], TODAY).deliveredAt).toBe(DELIVERED_AT);
  });

  it("returns the time of the trip that brought the copy", () => {
    const firstTripAt = "2027-01-07T04:50:00Z";
    const stop = markDelivered(createStop({ earlier_times: { courier: firstTripAt } }));

    expect(getRouteEvidence(complaint, [stop], TODAY).deliveredAt).toBe(firstTripAt);
  });

  it("prefers the undelivered one of two matching stops", () => {
    const stops = [markDelivered(matchingStop), matchingStop];

    expect(getRouteEvidence(complaint, stops, TODAY).kind).toBe("upcoming");
  });
});
