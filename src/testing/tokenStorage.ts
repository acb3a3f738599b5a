/** Pass the same instance to a second `renderApp` to simulate a restart. */
export function createTestTokenStorage(initialText: string | null = null) {
  let storedText = initialText;
  return {
    read: jest.fn(async () => storedText),
    write: jest.fn(async (text: string) => {
      storedText = text;
    }),
  };
}
