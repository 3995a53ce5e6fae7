import { format } from "node:util";

let messages: string[];
let allowedPatterns: RegExp[];

/** For a test that causes a logged error on purpose. */
export function allowConsoleError(pattern: RegExp) {
  allowedPatterns.push(pattern);
}

beforeEach(() => {
  messages = [];
  allowedPatterns = [];
  jest.spyOn(console, "error").mockImplementation((...values) => messages.push(format(...values)));
});

afterEach(() => {
  const isAllowed = (message) => allowedPatterns.some((pattern) => pattern.test(message));
  const unexpectedMessage = messages.find((message) => !isAllowed(message));
  if (unexpectedMessage) throw new Error(`Unexpected console.error: ${unexpectedMessage}`);
});
