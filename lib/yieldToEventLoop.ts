/** Resolves in a later task of the event loop, so that the screen can draw and handle a tap. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
