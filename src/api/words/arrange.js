// What is stored of a picture's lines: its text in reading order, where each
// letter is, and its headline.
import {centreOf} from '../../canvas/geometry/rect';

// Read well, a picture scores 0.98 or more. In an unknown script it scores about 0.9.
const CONFIDENT_SCORE = 0.955;
const LEAST_HEADLINE_SCORE = 0.9;
// Sizes are estimates, and those of one font differ by up to this much.
const SAME_SIZE = 1.2;
const MOST_HEADLINE_LINES = 3;
// In widths of the picture, from its top.
const STATUS_BAR_END = 0.12;
const FIRST_SCREEN_END = 2.2;

const HAN = /[\u3000-\u9fff\uff00-\uffef]/g;
const HYPHEN = /[\p{L}\p{N}]-$/u;
// Chinese breaks anywhere, and so does an address that is too long for a line.
const UNMARKED_BREAK = /([\u3000-\u9fff\uff00-\uffef]|\/\S{12,})$/;
const CLOCK = /\b\d\d?[:.]\d\d/;
const ADDRESS = /^(.{1,2} )?\S+\.[a-z]{2,}\S*( .{1,2})?$/i;
const WORD = /\p{L}{3}|[\u4e00-\u9fff]{2}/u;

/** A box's height depends on which letters it holds, so their spacing counts too. */
function sizeOf({text, box}) {
  const halfEms = text.length + (text.match(HAN)?.length ?? 0);
  return Math.sqrt((box.h * Math.max(box.w - box.h / 2, 1)) / halfEms);
}

const isSameSize = (a, b) => Math.max(a / b, b / a) < SAME_SIZE;

const isNextLine = (above, {box, size}) =>
  box.y > above.box.y + above.box.h / 2 &&
  box.y < above.box.y + above.box.h * 1.6 &&
  box.x < above.box.x + above.box.w &&
  above.box.x < box.x + box.w &&
  (isSameSize(above.size, size) || HYPHEN.test(above.text));

/** From the top down, each as its lines. Columns stay apart. */
function paragraphsOf(lines) {
  const paragraphs = [];
  let open = [];
  for (const line of lines) {
    open = open.filter(each => {
      const {y, h} = each.at(-1).box;
      return line.box.y < y + 2 * h;
    });
    const paragraph = open.find(each => isNextLine(each.at(-1), line));
    if (paragraph) {
      paragraph.push(line);
    } else {
      paragraphs.push([line]);
      open.push(paragraphs.at(-1));
    }
  }
  return paragraphs;
}

const mayGoOn = text => HYPHEN.test(text) || UNMARKED_BREAK.test(text);

/** Each line's text with what follows it: nothing where a word may go on. */
const endedLines = paragraph =>
  paragraph.map(({text}, index) =>
    index < paragraph.length - 1 && mayGoOn(text) ? text : `${text}\n`,
  );

/** The `key` of the middle letter of these lines, in order of that key. */
function typical(lines, key) {
  const sorted = [...lines].sort((a, b) => a[key] - b[key]);
  let rest = sorted.reduce((count, {text}) => count + text.length, 0) / 2;
  return sorted.find(({text}) => (rest -= text.length) <= 0)?.[key] ?? 0;
}

/** The largest text on the first screen, if it stands out and says something. */
function headlineOf(paragraphs, width) {
  const lines = paragraphs.flat();
  const clock = lines.find(
    ({text, box}) =>
      centreOf(box).y < STATUS_BAR_END * width && CLOCK.test(text),
  )?.box;
  const isContent = ({text, box}) =>
    centreOf(box).y > (clock ? clock.y + clock.h : 0) && !ADDRESS.test(text);
  const content = paragraphs
    .map(paragraph => paragraph.filter(isContent))
    .filter(paragraph => paragraph.length > 0);
  const [largest] = content
    .filter(([{box, text}]) => box.y < FIRST_SCREEN_END * width && text[2])
    .sort((a, b) => typical(b, 'size') - typical(a, 'size'));
  if (!largest) {
    return null;
  }
  const others = content.filter(each => each !== largest).flat();
  const headline = endedLines(largest).join('').replaceAll('\n', ' ').trim();
  const isFit =
    typical(content.flat(), 'score') >= CONFIDENT_SCORE &&
    typical(largest, 'size') >= SAME_SIZE * typical(others, 'size') &&
    largest.length <= (others.length > 0 ? MOST_HEADLINE_LINES : 1) &&
    largest.every(({score}) => score >= LEAST_HEADLINE_SCORE) &&
    WORD.test(headline);
  return isFit ? headline : null;
}

/**
 * {words, places, headline}. `places` has {start, y, h, centres} for each line,
 * where `start` is its offset in `words`.
 */
export function arrange(lines, {width}) {
  const paragraphs = paragraphsOf(
    lines
      .map(line => ({...line, size: sizeOf(line)}))
      .sort((a, b) => a.box.y - b.box.y),
  );
  const texts = paragraphs.flatMap(endedLines);
  let end = 0;
  const places = paragraphs.flat().map(({box: {y, h}, centres}, index) => {
    const start = end;
    end += texts[index].length;
    return {start, y, h, centres};
  });
  return {
    words: texts.join('').trimEnd(),
    places,
    headline: headlineOf(paragraphs, width),
  };
}
