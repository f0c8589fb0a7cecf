import { type } from 'arktype';
import { action, makeObservable, observableRef } from 'mobx';
import type { Core } from '../core';
import { defineSetting } from '../settings/setting';

const HINT_TIME = 5000;

const hintTexts = {
  compare: 'Hold the photo to see the original',
  strength: 'Tap the preset again to set its strength',
  reset: 'Double-tap a slider to reset it',
  place: 'Drag the handle, or tap where it should go',
};

const seenHints = defineSetting('seenHints', type('string[]'), []);

/** Tells of each hidden gesture once, at the moment when it becomes useful. */
export class Hints {
  text: string | null = null;

  constructor(private readonly core: Pick<Core, 'services' | 'settings'>) {
    makeObservable<Hints, 'show'>(this, { text: observableRef, show: action });
  }

  /** Shows the first of these that is new. While another shows, they wait for the next occasion. */
  offer(...hints: readonly (keyof typeof hintTexts)[]): void {
    const { settings, services } = this.core;
    const seen = settings.get(seenHints);
    const hint = hints.find((name) => !seen.includes(name));
    if (!hint || this.text !== null) return;
    this.show(hintTexts[hint]);
    services.clock.after(HINT_TIME, () => this.show(null));
    // If this cannot be stored, the worst that follows is seeing the hint again.
    settings.set(seenHints, [...seen, hint]).catch(() => undefined);
  }

  private show(text: string | null): void {
    this.text = text;
  }
}
