// Removes two costs that every render has under Jest and not on a phone.

// React's scheduler keeps this object, whose `now` the preset mocks with a function that records
// each call. A constant also ends React's capture of a stack trace for each element, which is
// limited to 10,000 a second. Fake timers give the app a `performance` of their own.
performance.now = () => 0;

// Each export of React Native is a getter that calls `require`, which Jest resolves on every call.
const reactNative = require("react-native");
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}
