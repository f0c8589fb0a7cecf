import { useEffect, useState } from 'react';

interface Closable {
  close(): void;
}

export type Opened<Value> =
  | { readonly state: 'opening' }
  | { readonly state: 'open'; readonly value: Value }
  | { readonly state: 'failed'; readonly error: unknown; readonly retry: () => void };

/**
 * Keeps something open for as long as a screen shows it. When `open` changes, the old value stays
 * until the new one is ready, so that the screen does not blink.
 */
export function useOpened<Value extends Closable>(open: () => Promise<Value>): Opened<Value> {
  const [opened, setOpened] = useState<Opened<Value>>({ state: 'opening' });

  useEffect(() => {
    let isWanted = true;
    const attempt = (): void => {
      open().then(
        (value) => (isWanted ? setOpened({ state: 'open', value }) : value.close()),
        (error: unknown) => isWanted && setOpened({ state: 'failed', error, retry: attempt }),
      );
    };
    attempt();
    return () => {
      isWanted = false;
    };
  }, [open]);

  useEffect(() => (opened.state === 'open' ? () => opened.value.close() : undefined), [opened]);

  return opened;
}
