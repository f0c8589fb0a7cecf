import { mapRgb, toLinear } from '../../../domain/color/srgb';
import { straightCurve, type Curve, type Values } from '../../../domain/recipe/recipe';
import { curveAlong } from '../../curve-points';
import { curveAt, lightroomSpline, namedCurves } from '../point-curve';
import { amountAt, keysLike, textAt, type Settings } from '../settings';
import { gradingLuminance, gradingTint } from './extra-grading';
import { parametricCurve } from './parametric-curve';
import { fromWorkingSpace } from './working-space';

const CURVE_KEYS = /^(ToneCurve(PV|Name)2012|Parametric)/;
const FOLDED_GRADING_KEYS = /^ColorGrade(\w+Lum|(Midtone|Global)Sat)$/;

function lumaCurve(settings: Settings): Curve {
  const points =
    curveAt(settings, 'ToneCurvePV2012') ??
    namedCurves.get(textAt(settings, 'ToneCurveName2012')) ??
    straightCurve;
  const steps = [parametricCurve(settings), lightroomSpline(points), gradingLuminance(settings)];
  return curveAlong((input) => steps.reduce((tone, step) => step(tone), input), points);
}

/**
 * Lightroom's channel curves bend ProPhoto's primaries, which tints about twice as much as the same
 * points would in sRGB. Ours are drawn to give every gray the color that Lightroom gives it.
 */
function channelCurves(settings: Settings): Curve[] {
  const points = ['Red', 'Green', 'Blue'].map(
    (name) => curveAt(settings, `ToneCurvePV2012${name}`) ?? straightCurve,
  );
  const splines = points.map(lightroomSpline);
  return points.map((anchors, channel) => {
    const grade = gradingTint(settings, channel);
    return curveAlong((gray) => {
      const light = mapRgb([gray, gray, gray], (tone, each) => toLinear(splines[each](tone)));
      return grade(fromWorkingSpace(light)[channel]);
    }, anchors);
  });
}

/** The point curves, with the parametric curve and the grading that our wheels lack folded in. */
export function curveValues(settings: Settings): Values {
  const isGraded = keysLike(settings, FOLDED_GRADING_KEYS).some(
    (key) => amountAt(settings, key) !== 0,
  );
  if (!isGraded && keysLike(settings, CURVE_KEYS).length === 0) return {};
  const [r, g, b] = channelCurves(settings);
  return { 'curves.luma': lumaCurve(settings), 'curves.r': r, 'curves.g': g, 'curves.b': b };
}
