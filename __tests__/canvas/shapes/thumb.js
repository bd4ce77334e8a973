// Strokes as a thumb makes them. A figure is a list of [x, y] in screen px.
import {seededRandom} from '../../../bench/support/random.mjs';
import {addSample, createTrace} from '../../../src/canvas/tools/smoothing';

const TURN = 2 * Math.PI;

/** `between(least, most)`, `oneOf(list)` and `chance(share)` for a seed. */
export function diceOf(seed) {
  const random = seededRandom(1 + ((seed * 2654435761) % 2147483646));
  return {
    between: (least, most) => least + (most - least) * random(),
    oneOf: list => list[Math.floor(random() * list.length)],
    chance: share => random() < share,
  };
}

export const curveOf = (count, at) =>
  Array.from({length: count + 1}, (_, step) => at(step / count));

export const rotated = (figure, angle) =>
  figure.map(([x, y]) => [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ]);

/** The same line with a point at every px. */
export function densely(figure) {
  const points = [];
  let along = 0;
  figure.slice(1).forEach(([x, y], at) => {
    const [fromX, fromY] = figure[at];
    const length = Math.hypot(x - fromX, y - fromY);
    for (; along < length; along++) {
      const share = along / length;
      points.push([fromX + (x - fromX) * share, fromY + (y - fromY) * share]);
    }
    along -= length;
  });
  return [...points, figure.at(-1)];
}

const withRoundCorners = (points, reachPx) =>
  points.map((_, at) => {
    const reach = Math.min(Math.round(reachPx), at, points.length - 1 - at);
    const near = points.slice(at - reach, at + reach + 1);
    return [0, 1].map(
      axis => near.reduce((sum, point) => sum + point[axis], 0) / near.length,
    );
  });

function wobbleOf({between}) {
  const waves = [
    [between(0, 4), between(250, 600), between(0, TURN)],
    [between(0, 1.6), between(60, 140), between(0, TURN)],
  ];
  const tremor = between(0.2, 1.5);
  return along =>
    waves.reduce(
      (sum, [height, length, phase]) =>
        sum + height * Math.sin((TURN * along) / length + phase),
      between(-tremor, tremor),
    );
}

/** The touches of a thumb that follows a figure, slowing down where it bends. */
export function touchesOf({figure, roundingPx = 4, fastestPx = 24}, dice) {
  const points = withRoundCorners(densely(figure), dice.between(0, roundingPx));
  const last = points.length - 1;
  const wobbles = [wobbleOf(dice), wobbleOf(dice)];
  const touchAt = at =>
    points[at].map((value, axis) => value + wobbles[axis](at));
  const pace = dice.between(1.5, fastestPx);
  const slowest = dice.between(0.2, 0.7);
  const touches = [];
  for (let at = 0; at < last;) {
    touches.push(touchAt(at));
    const ahead = Math.min(at + Math.ceil(pace), last);
    const chord = Math.hypot(
      ...points[ahead].map((value, axis) => value - points[at][axis]),
    );
    at += Math.ceil(pace * Math.max((chord / (ahead - at)) ** 8, slowest));
  }
  const resting = Array.from({length: dice.oneOf([1, 12])}, () =>
    touchAt(last),
  );
  return [...touches, ...resting];
}

/** The x, y pairs that the pen makes of touches. */
export function strokeOf(touches, px = 1) {
  const trace = createTrace(px);
  touches.forEach(([x, y]) => addSample(trace, {x: x * px, y: y * px}));
  return trace.points;
}
