// Usage: parse.mjs <language> <file>...  Prints the files that do not parse.
// A program of its own, because tree-sitter mistakes Jest for a browser.
import {readFileSync} from 'node:fs';
import Parser from 'web-tree-sitter';

const [language, ...files] = process.argv.slice(2);
const grammar = `node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`;

await Parser.init();
const parser = new Parser();
parser.setLanguage(await Parser.Language.load(grammar));

const isBroken = file =>
  parser.parse(readFileSync(file, 'utf8')).rootNode.hasError;
process.stdout.write(files.filter(isBroken).join('\n'));
