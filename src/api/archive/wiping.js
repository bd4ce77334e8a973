// `secure_delete` clears a row where it stands. But when SQLite moves rows
// between pages it can leave copies in a page's unused middle, and about one
// deleted row in a thousand survives so. This writes zeros over those middles.
// SQLite never reads them, so stopping at any point harms nothing.
//
// The layout is that of https://sqlite.org/fileformat2.html, 1.6 and 1.8.
import {createQueue} from '../../utils/queue';
import Database from './Database';
import {transactToDelete, withLock} from './connection';
import {PAGE_BYTES} from './layout';
import {applyPageFormat} from './schema';

// Any other task waits for one such batch at most.
const PAGES_AT_ONCE = 16;

// By a page's first byte. Other pages are full, or were zeroed when freed.
const HEADER_BYTES = {2: 12, 5: 12, 10: 8, 13: 8};
// These hold no text, but can start with the same byte as a page of rows.
const isPointerMap = number =>
  (number - 2) % (Math.floor(PAGE_BYTES / 5) + 1) === 0;

/** The unused middle of a page of rows as `{page, start, end}`, unless it is blank. */
function leftoversIn(bytes, page) {
  const numberAt = at => bytes.charCodeAt(at) * 256 + bytes.charCodeAt(at + 1);
  const headerBytes = HEADER_BYTES[bytes.charCodeAt(0)];
  if (!headerBytes || isPointerMap(page)) {
    return [];
  }
  const start = headerBytes + 2 * numberAt(3);
  const end = numberAt(5);
  return end <= PAGE_BYTES && /[^\0]/.test(bytes.slice(start, end))
    ? [{page, start, end}]
    : [];
}

/** Resolves to whether the database has any page from `first` on. */
async function wipePages(sql, first) {
  const [{page_count: total}] = await sql('PRAGMA page_count');
  if (first > total) {
    return false;
  }
  const pages = await Database.readPages(
    first,
    Math.min(PAGES_AT_ONCE, total - first + 1),
  );
  const ranges = pages.flatMap((bytes, index) =>
    leftoversIn(bytes, first + index),
  );
  if (ranges.length > 0) {
    // Or SQLite would write the leftovers back from its cache.
    await sql('PRAGMA shrink_memory');
    await Database.writeZeros(ranges);
  }
  return true;
}

/** The count of changes so far if a wipe is due, and else null. */
async function beginPass(sql) {
  await applyPageFormat(sql);
  const [due] = await sql(
    'SELECT total_changes() AS changes FROM Upkeep WHERE needsWipe',
  );
  return due?.changes ?? null;
}

async function wipe() {
  for (let changes; (changes = await withLock(beginPass)) !== null;) {
    let first = 1;
    while (await withLock(sql => wipePages(sql, first))) {
      first += PAGES_AT_ONCE;
    }
    // A change meanwhile may have moved a page to a place that was done.
    await withLock(() =>
      transactToDelete(sql =>
        sql('UPDATE Upkeep SET needsWipe = FALSE WHERE total_changes() = ?', [
          changes,
        ]),
      ),
    );
  }
}

const enqueue = createQueue();

/** Does nothing unless text was erased since the last time. */
export const wipeErasedText = () => enqueue(wipe);
