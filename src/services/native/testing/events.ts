/** Calls every listener that was registered through a mocked `addEventListener`. */
export function emitEvent(source: { addEventListener: unknown }, event: unknown): void {
  (source.addEventListener as jest.Mock).mock.calls.forEach(([, listener]) => listener(event));
}

export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
