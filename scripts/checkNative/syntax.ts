import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { globSync } from 'tinyglobby';

const SOURCE_GLOBS = {
  swift: ['ios/Snapsprig/*.swift', 'modules/*/ios/*.swift'],
  kotlin: ['android/app/src/**/*.kt', 'modules/*/android/src/**/*.kt'],
};

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node, or by inserting a token without text. */
function findErrorNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

export function checkSyntax(language: keyof typeof SOURCE_GLOBS) {
  const filePaths = globSync(SOURCE_GLOBS[language]);
  assert.ok(filePaths.length > 0, `No ${language} file was found.`);

  const errorLocations = filePaths.flatMap(filePath =>
    findErrorNodes(parse(language, readFileSync(filePath, 'utf8')).root()).map(
      node => `${filePath}:${node.range().start.line + 1}`,
    ),
  );
  assert.deepEqual(errorLocations, []);
}
