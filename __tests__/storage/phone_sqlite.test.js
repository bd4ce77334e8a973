// The other tests use sql.js, which is the phone's version of SQLite but not its build.
import {execFileSync, spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {join} from 'node:path';
import {query, reinstall} from '../support/phone';
import Database from '../../src/api/archive/Database';
import Repository from '../../src/api/archive/Repository';
import {scratchFolder} from '../native/support';
import {archivePath, installFixture} from './support';

const SOURCE = 'node_modules/react-native-quick-sqlite/cpp';
const runner = join(scratchFolder(), 'run_sql');
const testWithCompiler =
  spawnSync('cc', ['--version']).status === 0 ? test : test.skip;

const literalOf = value =>
  typeof value === 'string'
    ? `'${value.replaceAll("'", "''")}'`
    : String(value ?? null);

function withValues([statement, params]) {
  let next = 0;
  return statement.replace(/\?(\d*)/g, (_, number) =>
    literalOf(params[number ? number - 1 : next++]),
  );
}

const allTables = () => [
  query(
    'SELECT * FROM pragma_user_version, pragma_page_size, pragma_integrity_check',
  ),
  ...query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  ).map(({name}) => query(`SELECT * FROM ${name}`)),
];

testWithCompiler(
  'every migration, and the wipe, do the same on quick-sqlite’s own SQLite',
  async () => {
    const sources = [join(__dirname, 'run_sql.c'), `${SOURCE}/sqlite3.c`];
    execFileSync('cc', [
      '-w',
      `-I${SOURCE}`,
      ...sources,
      '-o',
      runner,
      '-lpthread',
      '-ldl',
    ]);

    installFixture('version_1');
    const execute = jest.spyOn(Database, 'execute');
    await Repository.open();
    await Repository.wipeErasedText();
    const input = execute.mock.calls.map(withValues).join(';\n');
    const expected = allTables();
    expect(expected[0]).toMatchObject([
      {user_version: fs.readdirSync('src/api/archive/versions').length},
    ]);

    reinstall();
    installFixture('version_1');
    execFileSync(runner, [archivePath('archive.sqlite')], {input});
    await Database.close();
    await Database.open();
    expect(allTables()).toEqual(expected);
  },
  300000,
);
