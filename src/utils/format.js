import dayjs from 'dayjs';

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

export const formatDate = time => dayjs(time).format('D MMM YYYY');

export const formatMoment = time => dayjs(time).format('D MMM YYYY, HH:mm');

/** Whether `text` is only what `formatMoment` gives, numbered or not. */
export const isMoment = text =>
  /^\d\d? [A-Z][a-z]{2} \d{4}, \d\d:\d\d( \(\d+\))?$/.test(text);

export const formatSize = ({width, height}) => `${width} × ${height} px`;

export const formatNumber = number =>
  String(number).replace(/\B(?=(\d{3})+$)/g, ',');

export const countOf = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** "A, B and C". */
export const listOf = names =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');

/** In powers of 1,000, as phones count their storage. */
export function formatBytes(bytes) {
  if (bytes < 1000) {
    return countOf(bytes, 'byte');
  }
  let amount = bytes / 1000;
  let unit = 0;
  while (Math.round(amount) >= 1000) {
    amount /= 1000;
    unit++;
  }
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${BYTE_UNITS[unit]}`;
}
