import { format } from 'node:util';

// Reanimated logs this for the hooks of bottom-sheet and zoom-toolkit, which also support the web.
const IGNORED_MESSAGE = 'Dependencies should only be used on the web';

const messages: string[] = [];

function recordMessage(...parameters: unknown[]): void {
  const message = format(...parameters);
  if (!message.includes(IGNORED_MESSAGE)) {
    messages.push(message);
  }
}

// A test that expects output replaces the method with `jest.spyOn(console, 'error')`.
console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n${unexpectedMessages.join('\n')}`);
  }
});
