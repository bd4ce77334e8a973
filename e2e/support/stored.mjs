// Reads and spoils what the app has stored, as a failing disk would.

// The browser's SQLite keeps its own 4,096-byte header before each file.
const DATABASE_START = 4096;

/** Leaves the app for a blank page of its origin, and returns the way back. */
export async function quit({page}) {
  const home = page.url();
  const blank = new URL('blank', home).href;
  await page.route(blank, route => route.fulfill({contentType: 'text/html'}));
  await page.goto(blank);
  await page.evaluate(() =>
    navigator.locks.request('archive.sqlite', () => {}),
  );
  return () => page.goto(home);
}

/** The database's bytes, after writing `patch` into it if one is given. */
export async function database({page}, patch) {
  const bytes = await page.evaluate(
    async ([start, change]) => {
      let folder = await navigator.storage.getDirectory();
      for (const name of ['archive', 'database', '.opaque']) {
        folder = await folder.getDirectoryHandle(name);
      }
      for await (const handle of folder.values()) {
        const header = await (await handle.getFile()).slice(0, 16).text();
        if (header === '/archive.sqlite\0') {
          if (change) {
            const file = await handle.createWritable({keepExistingData: true});
            await file.seek(start + change.at);
            await file.write(Uint8Array.from(change.bytes));
            await file.close();
          }
          const file = (await handle.getFile()).slice(start);
          return new Uint8Array(await file.arrayBuffer());
        }
      }
    },
    [DATABASE_START, patch],
  );
  return Buffer.from(bytes);
}

/** Gives a stored image's file one of the commands that a writable stream takes. */
const changeFile = ({page}, name, change) =>
  page.evaluate(
    async ([fileName, command]) => {
      const root = await navigator.storage.getDirectory();
      const archive = await root.getDirectoryHandle('archive');
      const images = await archive.getDirectoryHandle('images');
      const handle = await images.getFileHandle(fileName);
      const file = await handle.createWritable({keepExistingData: true});
      await file.write(command);
      await file.close();
    },
    [name, change],
  );

/** Cuts a stored image's file down to `size` bytes. */
export const spoilFile = (app, name, size = 0) =>
  changeFile(app, name, {type: 'truncate', size});

/** Writes `length` zeros into it, that far from its start. */
export const zeroInside = (app, name, length) =>
  changeFile(app, name, {
    type: 'write',
    position: length,
    data: '\0'.repeat(length),
  });
