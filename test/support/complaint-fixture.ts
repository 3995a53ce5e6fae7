/** Signs in a new vendor that has one subscriber and one product to complain about. */
export async function createComplaintFixture(server, subscriberColumns = {}) {
  const { backOffice } = server;
  const { vendor, client } = await server.signInNewVendor();
  const subscriber = await backOffice.addSubscriber(vendor, subscriberColumns);
  const product = await backOffice.addProduct(vendor);
  return {
    vendor,
    client,
    subscriber,
    product,
    addComplaint: (columns = {}) => backOffice.addSubscriberComplaint(subscriber, product, columns),
    getList: async (query = "") => (await client.get(`/subscriber-complaints?${query}`)).body,
    getChanges: async (since) => (await client.get(`/subscriber-complaints?since=${since}`)).body,
    getState: async ({ id }) => (await client.get(`/subscriber-complaints/${id}`)).body.state,
    sendReply: ({ id }, body = "On my way.") =>
      client.post("/messages", { thread_type: "subscriber_complaint", thread_id: id, body }),
    resolveComplaint: ({ id }) => client.post(`/subscriber-complaints/${id}/resolve`),
  };
}

export const getItemIds = (page) => page.items.map((item) => item.id);
