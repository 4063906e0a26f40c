// Fails every test during which console.warn or console.error is called. A test that expects such
// a call asserts on it, and then calls `mockClear`.
import { format } from 'node:util';

const METHOD_NAMES = ['warn', 'error'] as const;

// Installed before the test file's imports, so that a warning at import time fails its first test.
const spies = METHOD_NAMES.map((name) => jest.spyOn(console, name).mockImplementation());

function assertNoConsoleMessages() {
  const messages = spies.flatMap((spy) => spy.mock.calls.map((args) => format(...args)));
  spies.forEach((spy) => spy.mockClear());
  if (messages.length > 0) {
    throw new Error(`Unexpected console.warn or console.error:\n\n${messages.join('\n\n')}`);
  }
}

afterEach(assertNoConsoleMessages);
// Covers the unmount after the last test.
afterAll(assertNoConsoleMessages);
