/** For two versions of a record that differ, the list of the summary that names it. */
export function compareDates(theirs, mine) {
  if (theirs.updatedAt === mine.updatedAt) {
    return 'differing';
  }
  return theirs.updatedAt > mine.updatedAt ? 'newerThere' : 'newerHere';
}
