// Usage: node checkSwiftSyntax.js FILE... .ci/check-native provides the parser through NODE_PATH.

const { readFileSync } = require('node:fs');

const Parser = require('tree-sitter');
const swiftGrammar = require('tree-sitter-swift');

function findFirstError(node) {
  const invalidChild = node.children.find((child) => child.hasError || child.isMissing);
  return invalidChild ? findFirstError(invalidChild) : node;
}

const parser = new Parser();
parser.setLanguage(swiftGrammar);

for (const path of process.argv.slice(2)) {
  const { rootNode } = parser.parse(readFileSync(path, 'utf8'));
  if (!rootNode.hasError) continue;
  const { row, column } = findFirstError(rootNode).startPosition;
  console.error(`${path}:${row + 1}:${column + 1}: syntax error`);
  process.exitCode = 1;
}
