// From pixels to lines of text. One model finds the lines, and another reads each.
// `infer(model, piece)` runs one on a piece of the page: see scripts/models.mjs.
import {
  centreOf,
  clamp,
  contains,
  inflate,
  intersection,
  overlaps,
  roundOut,
  union,
} from '../../canvas/geometry/rect';

// In px of what the detector sees. A phone's screenshot is one band.
const SHORT_SIDE = 448;
const MOST_WIDTH = 1536;
const BAND_PIXELS = 448 * 1024;
const BAND_OVERLAP = 96;
const SIDE_STEP = 32;
const LEAST_CORE = 3;
// The detector shrinks each line to a core, by this much of the core's thickness.
const GROWTHS = [0.5, 0.85];

// In px of what the recogniser sees.
const LINE_HEIGHT = 48;
const LINE_WIDTHS = [16, 3200];

const BULLET = /^[\s·•●▪。]*/;
// The recogniser lacks these two signs, and may take each for its likeness.
const POUND = /\bf(?=\d+[,.]?\d\d)/g;
const EURO = /∈/g;

const LEAST_SCORE = 0.6;
const SURE_SCORE = 0.9;
const MOST_UNSURE_SHARE = 0.2;

const scaleFor = ({w, h}, closeness) =>
  Math.min(1, (closeness * SHORT_SIDE) / Math.min(w, h), MOST_WIDTH / w);

/** Overlapping bands that cover `area`, so that memory does not grow with it. */
function bandsOver(area, scale) {
  const most = BAND_PIXELS / Math.max(area.w * scale, SIDE_STEP) / scale;
  const overlap = BAND_OVERLAP / scale;
  const count = Math.max(1, Math.ceil((area.h - overlap) / (most - overlap)));
  const step = (area.h - overlap) / count;
  return Array.from({length: count}, (_, index) => {
    const band = {...area, y: area.y + index * step, h: step + overlap};
    return intersection(roundOut(band), area);
  });
}

/** The rect around each patch of ones. It goes by runs, which `indexOf` finds natively. */
function coresIn(mask, width) {
  const cores = [];
  let reachable = [];
  for (let start = mask.indexOf(1); start >= 0;) {
    const y = Math.floor(start / width);
    const gap = mask.indexOf(0, start);
    const end = Math.min(gap < 0 ? Infinity : gap, (y + 1) * width);
    const x = start - y * width;
    const w = end - start;
    reachable = reachable.filter(core => core.y + core.h >= y);
    const above = reachable.find(core => core.x < x + w && x < core.x + core.w);
    if (above) {
      Object.assign(above, union(above, {x, y, w, h: 1}));
    } else {
      cores.push({x, y, w, h: 1});
      reachable.push(cores.at(-1));
    }
    start = mask.indexOf(1, end);
  }
  return cores.filter(({w, h}) => Math.min(w, h) >= LEAST_CORE);
}

/** A core's line. With some of the next line in its box, letters would be lost. */
function grown(core, _, cores) {
  const {x, y, w, h} = core;
  const gaps = cores
    .filter(other => other.x < x + w && x < other.x + other.w)
    .map(other => Math.max(other.y - y - h, y - other.y - other.h))
    .filter(gap => gap > 0);
  const [least, most] = GROWTHS.map(share => (share * w * h) / (w + h));
  return inflate(core, clamp(Math.min(...gaps) / 2, least, most));
}

/** Large words are found one by one, and a line in pieces where its top is uneven. */
function joinedInRows(boxes) {
  const rows = [];
  for (const box of boxes) {
    const index = rows.findIndex(
      row =>
        overlaps(row, box) &&
        intersection(row, box).h > 0.7 * union(row, box).h,
    );
    rows.push(index < 0 ? box : union(rows.splice(index, 1)[0], box));
  }
  return rows;
}

async function findBoxes(infer, area, scale) {
  const [width, height] = [area.w, area.h].map(
    side => Math.max(1, Math.round((side * scale) / SIDE_STEP)) * SIDE_STEP,
  );
  const piece = {area, width, height, scale};
  const {mask} = await infer('detector', piece);
  const cores = coresIn(mask, width).sort((a, b) => a.x - b.x);
  const [across, down] = [area.w / width, area.h / height];
  return joinedInRows(cores.map(grown)).map(({x, y, w, h}) =>
    roundOut({x: x * across, y: area.y + y * down, w: w * across, h: h * down}),
  );
}

/** {text, score, box, centres}, with the x of each of the text's code units. */
async function readLine(infer, box) {
  const scale = LINE_HEIGHT / box.h;
  const width = clamp(Math.round(box.w * scale), ...LINE_WIDTHS);
  const piece = {area: box, width, height: LINE_HEIGHT, scale};
  const {codes, scores} = await infer('recogniser', piece);
  const centres = [];
  let text = '';
  let total = 0;
  for (let step = 0; step < codes.length; step++) {
    // A letter may last for several steps, and a 0 parts two that are the same.
    if (codes[step] !== 0 && codes[step] !== codes[step - 1]) {
      text += String.fromCodePoint(codes[step]);
      while (centres.length < text.length) {
        centres.push(Math.round(box.x + ((step + 0.5) * box.w) / codes.length));
        total += scores[step];
      }
    }
  }
  const indent = text.match(BULLET)[0].length;
  return {
    text: text.slice(indent).trimEnd().replace(POUND, '£').replace(EURO, '€'),
    score: total / (text.length || 1),
    box,
    centres: centres.slice(indent, text.trimEnd().length),
  };
}

/** The lines in a band of `page`, but for those that it cuts or that are `known`. */
async function readBand(infer, page, {band, scale, known}) {
  const boxes = (await findBoxes(infer, band, scale))
    .map(box => intersection(box, page))
    .filter(box => contains(band, box) || box.h > BAND_OVERLAP / scale)
    .filter(box => !known.some(line => contains(line.box, centreOf(box))))
    // From the top, so that a page's parts are decoded in turn.
    .sort((a, b) => a.y - b.y);
  const lines = [];
  for (const box of boxes) {
    lines.push(await readLine(infer, box));
  }
  return lines;
}

function isUnsure(lines) {
  const widthOf = some => some.reduce((width, {box}) => width + box.w, 0);
  const unsure = lines.filter(({score}) => score < SURE_SCORE);
  return widthOf(unsure) > MOST_UNSURE_SHARE * widthOf(lines);
}

const isText = ({text, score}) =>
  score >= LEAST_SCORE && /[\p{L}\p{N}]/u.test(text);

/**
 * Adds to `done` the lines of each band of `page` that it lacks, so a reading
 * that was stopped can go on.
 */
export async function readBands(infer, page, done) {
  const [scale, closer] = [1, 2].map(closeness => scaleFor(page, closeness));
  for (const band of bandsOver(page, scale).slice(done.length)) {
    const known = done.at(-1) ?? [];
    let lines = await readBand(infer, page, {band, scale, known});
    // Small print runs together at the first scale, which is four times as quick.
    if (closer > scale && isUnsure(lines)) {
      lines = [];
      for (const part of bandsOver(band, closer)) {
        const look = {band: part, scale: closer, known: [...known, ...lines]};
        lines.push(...(await readBand(infer, page, look)));
      }
    }
    done.push(lines.filter(isText));
  }
}
