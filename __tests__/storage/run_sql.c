// run_sql <database>: runs the SQL on standard input, and stops at an error.
#include <stdio.h>
#include "sqlite3.h"

static char script[1 << 22];

int main(int count, char **arguments) {
  sqlite3 *database;
  fread(script, 1, sizeof script - 1, stdin);
  if (sqlite3_open(arguments[1], &database) ||
      sqlite3_exec(database, script, NULL, NULL, NULL)) {
    fputs(sqlite3_errmsg(database), stderr);
    return 1;
  }
  return sqlite3_close(database);
}
