import { connectToServer } from "../../support/connect-server.ts";

const { rpcUrl, ...serverAddresses } = JSON.parse(process.env.TEST_BACKEND_ADDRESSES);

/** Calls a procedure of start-backend.ts. */
async function callProcedure(name: string, body: string | Uint8Array) {
  const response = await fetch(`${rpcUrl}/${name}`, { method: "POST", body });
  if (!response.ok) throw new Error(await response.text());
  return response.text();
}

/** The run's server. All test files share its database, so each test adds a vendor of its own. */
export const backend = {
  ...connectToServer(serverAddresses),
  readMailText: (address: string) => callProcedure("readMailText", address),
  readSignInCode: (address: string) => callProcedure("readSignInCode", address),
  readPdfText: (bytes: Uint8Array) => callProcedure("readPdfText", bytes),
};

export const { backOffice } = backend;

afterAll(backOffice.close);
