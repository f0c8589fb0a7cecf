import { problemOf } from '../domain/refusal';
import { Cancelled } from '../domain/work';

export interface Notice {
  readonly message: string;
  readonly detail?: string;
  readonly action?: { readonly label: string; readonly run: () => unknown };
  readonly isFailure?: boolean;
}

type Listener = (notice: Notice) => void;

/** Short messages for the user. Those raised before any screen is up wait for the first one. */
export class Notices {
  private listener: Listener | null = null;
  private readonly waiting: Notice[] = [];

  show(notice: Notice): void {
    if (this.listener) this.listener(notice);
    else this.waiting.push(notice);
  }

  /** Tells the user why something failed. Cancelling is no failure. */
  fail(error: unknown, message: string): void {
    if (!(error instanceof Cancelled)) this.show({ ...problemOf(error, message), isFailure: true });
  }

  /** Returns the function that stops listening. */
  listen(listener: Listener): () => void {
    this.listener = listener;
    this.waiting.splice(0).forEach(listener);
    return () => {
      this.listener = null;
    };
  }
}
