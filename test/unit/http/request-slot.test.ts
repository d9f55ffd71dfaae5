import { createRequestSlot } from '@/core/http/request-slot';

describe('createRequestSlot', () => {
  it('aborts only the earlier of two requests', () => {
    const slot = createRequestSlot();

    const signals = [slot.startRequest(), slot.startRequest()];

    expect(signals.map((signal) => signal.aborted)).toEqual([true, false]);
  });
});
