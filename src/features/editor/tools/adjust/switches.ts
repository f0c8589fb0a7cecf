import { type } from 'arktype';
import { observable } from 'mobx';
import { defineSetting } from '../../../../state/settings/setting';
import { perEditor } from '../../tool';

export const histogramSetting = defineSetting('showsHistogram', type('boolean'), false);

/** On while the eyedropper waits for a touch on the photo. */
export const eyedropperOf = perEditor(() => observable.box(false));
