export function createTestDocuments() {
  return {
    readFont: jest.fn(async () => 'Zm9udA=='),
    saveDocument: jest.fn(async (_document) => 'saved'),
    shareDocument: jest.fn(async (_document) => {}),
    shareView: jest.fn(async (_share) => {}),
  };
}
