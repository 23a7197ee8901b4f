/**
 * Gives every test of the calling file fake timers. A list, an animation or a query then updates only while Testing
 * Library advances them inside `act`, and never between two steps of a test.
 */
export function setUpFakeTimers(): void {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
  afterAll(() => jest.useRealTimers());
}

/** Lets every pending promise of the in-memory device and the mock API settle. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
