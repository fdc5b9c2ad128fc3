// The echo socket server: it acknowledges each message and pushes it back. It speaks the real frames, in memory.
import { clientFrame } from '@lukoshko/core';

/** `store(frame)` returns `{ message, isNew }` or throws a Refusal. */
export function echoSocketServer(state, store) {
  const wires = new Set();
  const soon = (act) => void Promise.resolve().then(act);
  const tell = (wire, frame) => soon(() => wire.onmessage({ data: JSON.stringify(frame) }));

  function push(frame) {
    for (const wire of wires) {
      if (state.offline) wire.close();
      else tell(wire, frame);
    }
  }

  function answer(wire, input) {
    const { data: frame } = clientFrame.safeParse(input);
    if (frame?.type === 'ping') return tell(wire, { type: 'pong' });
    try {
      const { message, isNew } = store(frame);
      tell(wire, { type: 'ack', clientId: message.clientId, id: message.id });
      if (isNew) push({ type: 'message', message });
    } catch ({ reason, message }) {
      tell(wire, { type: 'error', clientId: input.clientId, reason, message });
    }
  }

  /** Takes the place of `new WebSocket(url)`. */
  function dial() {
    const wire = {
      send: (text) => (state.offline ? wire.close() : answer(wire, JSON.parse(text))),
      close() {
        wires.delete(wire);
        soon(() => wire.onclose());
      },
    };
    if (state.offline) wire.close();
    else soon(() => wires.add(wire) && wire.onopen());
    return wire;
  }

  return { dial, push, cut: () => wires.forEach((wire) => wire.close()) };
}
