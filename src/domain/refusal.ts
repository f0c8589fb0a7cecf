/** What the user reads when something fails: a short message, with the cause under it. */
export interface Problem {
  readonly message: string;
  readonly detail: string;
}

/** A failure that the app expects, in words meant for the user. */
export class Refusal extends Error implements Problem {
  readonly detail: string;

  constructor(message: string, detail: string, options?: ErrorOptions) {
    super(message, options);
    this.detail = detail;
  }
}

export class DiskFull extends Refusal {
  constructor(options?: ErrorOptions) {
    super('Storage is full', 'Free up some space on this device, then try again.', options);
  }
}

/** A refusal speaks for itself; any other error becomes the cause under `message`. */
export function problemOf(error: unknown, message: string): Problem {
  if (error instanceof Refusal) return { message: error.message, detail: error.detail };
  return { message, detail: error instanceof Error ? error.message : String(error) };
}
