import { makeAutoObservable } from 'mobx';
import type { CurveChannel } from '../../../../domain/recipe/recipe';
import { perEditor } from '../../tool';

export const channelNames: Record<CurveChannel, string> = { luma: 'Luma', r: 'R', g: 'G', b: 'B' };

/** The channel on show, and the point of it that was touched last. */
class CurveChoice {
  channel: CurveChannel = 'luma';
  point: number | null = null;

  constructor() {
    makeAutoObservable(this);
  }

  get path(): `curves.${CurveChannel}` {
    return `curves.${this.channel}`;
  }

  showChannel(channel: CurveChannel): void {
    this.channel = channel;
    this.point = null;
  }

  choosePoint(point: number | null): void {
    this.point = point;
  }
}

export const curveChoiceOf = perEditor(() => new CurveChoice());
