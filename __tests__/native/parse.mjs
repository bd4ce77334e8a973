// Usage: parse.mjs <language> <file>...  Prints the files that do not parse.
// A program of its own, because tree-sitter mistakes Jest for a browser.
import {readFileSync} from 'node:fs';
import Parser from 'web-tree-sitter';

const [language, ...files] = process.argv.slice(2);
const grammar = `node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`;

await Parser.init();
const parser = new Parser();
parser.setLanguage(await Parser.Language.load(grammar));

// The Objective-C grammar knows neither React Native's macros nor C++.
const plainObjectiveC = source =>
  source
    .replace(/__has_include\(.*?\)/g, '1')
    .replace(/^RCT_EXPORT_MODULE.*/gm, '')
    .replace(
      /^RCT_(?:EXPORT_METHOD\(|REMAP_METHOD\(\w+,)([^{]*)\)\s*{/gm,
      '- (void)$1 {',
    )
    .replace(
      /^RCT_EXPORT_SYNCHRONOUS_TYPED_METHOD\((.*?),(.*)\) {/gm,
      '- ($1)$2 {',
    )
    .replace(/^#ifdef RCT_NEW_ARCH_ENABLED[^]*?^#endif/gm, '');

// The Kotlin grammar takes a `when` branch in brackets for a call.
const plainKotlin = source => source.replace(/^ *\(([\w.]+)\) ->/gm, '$1 ->');

const SIMPLIFIERS = {objc: plainObjectiveC, kotlin: plainKotlin};

function isBroken(file) {
  const source = readFileSync(file, 'utf8');
  const text = SIMPLIFIERS[language]?.(source) ?? source;
  return parser.parse(text).rootNode.hasError;
}

process.stdout.write(files.filter(isBroken).join('\n'));
