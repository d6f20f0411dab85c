import { format } from "node:util";

// A warning or error that a test logs fails that test. A test that expects one spies on `console`.
let loggedMessages = [];

beforeEach(() => {
  loggedMessages = [];
  for (const method of ["warn", "error"]) {
    console[method] = (...values) => loggedMessages.push(format(...values));
  }
});

afterEach(() => {
  if (loggedMessages.length > 0)
    throw new Error(`Unexpected console output:\n${loggedMessages[0]}`);
});
