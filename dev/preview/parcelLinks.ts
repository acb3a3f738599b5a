/**
 * In a browser, expo-linking reports the page's address as a new link on every window message.
 * A message from a frame, such as the 3D scene's, therefore resets the address first. A message
 * from the page itself still stands in for a link that reaches the running app.
 */
export function ignoreFrameMessagesAsLinks(): void {
  window.addEventListener('message', (event) => {
    if (event.source !== window) history.replaceState(null, '', '/');
  });
}
