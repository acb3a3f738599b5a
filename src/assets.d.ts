/// <reference types="expo/types" />

// Metro turns an imported asset into the id that expo-asset resolves.
declare module '*.db' {
  const assetId: number;
  export default assetId;
}

declare module '*.html' {
  const assetId: number;
  export default assetId;
}
