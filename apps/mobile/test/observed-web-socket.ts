const handshakes = [];

/** A real WebSocket whose handshake a test can wait for. */
export class ObservedWebSocket extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols);
    const { promise, resolve } = Promise.withResolvers();
    for (const eventType of ['open', 'error', 'close']) this.addEventListener(eventType, resolve);
    handshakes.push(promise);
  }
}

export async function waitForHandshakes() {
  await Promise.all(handshakes);
}
