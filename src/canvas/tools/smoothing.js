'worklet';

// Calms a finger's tremor, as its samples arrive. Each point is a Gaussian mean
// of the samples along the line around it. A mean shrinks curves, so it is
// taken twice, and what the second pass loses is given back. The calming
// fades as the samples spread out, so a fast line passes through them.

const SIGMA_PX = 3.5;
const REACH_IN_SIGMAS = 2.5;
const SLOW_STEP_PX = 2.5;
const FAST_STEP_PX = 8;
// A closer sample adds no shape, and only stands in as the tip.
const LEAST_STEP_PX = 1;

/**
 * `px` is the length of a screen px in the units of the samples. The line goes
 * on from any `fixed` x, y pairs, which stay as they are.
 */
export function createTrace(px, fixed = []) {
  const count = fixed.length / 2;
  return {
    px,
    samples: [...fixed],
    /** How far along the line each sample is, from the last fixed point. */
    along: Array(count).fill(-Infinity).fill(0, -1),
    blurred: [...fixed],
    /** The result, as x, y pairs. The first `settled` never move again. */
    points: [...fixed],
    settled: count,
  };
}

/** Writes the mean of `from` around a sample into `to`. The ends stay put. */
function blur({along, px}, from, to, index) {
  const here = along[index];
  const pace = ((along[index + 1] ?? here) - (along[index - 1] ?? here)) / 2;
  const calm = (FAST_STEP_PX - pace / px) / (FAST_STEP_PX - SLOW_STEP_PX);
  const reach = Math.min(
    SIGMA_PX * REACH_IN_SIGMAS * px * Math.min(calm, 1),
    here,
    along[along.length - 1] - here,
  );
  let x = from[2 * index];
  let y = from[2 * index + 1];
  let total = 1;
  for (let way = -1; way <= 1; way += 2) {
    for (let at = index + way; Math.abs(along[at] - here) < reach; at += way) {
      const sigmas = ((along[at] - here) / reach) * REACH_IN_SIGMAS;
      const weight = Math.exp((-sigmas * sigmas) / 2);
      x += weight * from[2 * at];
      y += weight * from[2 * at + 1];
      total += weight;
    }
  }
  to[2 * index] = x / total;
  to[2 * index + 1] = y / total;
}

function append({samples, along, px}, {x, y}) {
  const last = along.length - 1;
  const replacesTip =
    last > 0 && along[last] - along[last - 1] < LEAST_STEP_PX * px;
  const at = replacesTip ? last : last + 1;
  samples[2 * at] = x;
  samples[2 * at + 1] = y;
  const step = Math.hypot(x - samples[2 * at - 2], y - samples[2 * at - 1]);
  along[at] = at === 0 ? 0 : along[at - 1] + step;
}

/** Ends the line at a new sample, and reworks the points that are near it. */
export function addSample(trace, sample) {
  append(trace, sample);
  const {samples, along, blurred, points, px} = trace;
  const count = along.length;
  for (let index = trace.settled; index < count; index++) {
    blur(trace, samples, blurred, index);
  }
  for (let index = trace.settled; index < count; index++) {
    blur(trace, blurred, points, index);
  }
  for (let at = 2 * trace.settled; at < 2 * count; at++) {
    points[at] = 2 * blurred[at] - points[at];
  }
  // The last sample may yet be replaced, so the one before it counts.
  const lag = 2 * SIGMA_PX * REACH_IN_SIGMAS * px;
  while (along[trace.settled] + lag <= along[count - 2]) {
    trace.settled++;
  }
}
