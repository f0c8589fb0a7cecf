import { SIGNAL_CHANNEL, type Signal } from '../protocol';

/** Returns the function that stops listening. */
export function onSignal(signal: Signal, listener: () => void): () => void {
  const channel = new BroadcastChannel(SIGNAL_CHANNEL);
  channel.addEventListener('message', ({ data }) => {
    if (data === signal) listener();
  });
  return () => channel.close();
}
