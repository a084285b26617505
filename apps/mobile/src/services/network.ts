export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Calls `listener` whenever connectivity changes. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
