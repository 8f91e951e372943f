import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LANGUAGES_BY_EXTENSION: Record<string, string> = { '.swift': 'swift', '.kt': 'kotlin' };

registerDynamicLanguage({ swift, kotlin });

/** Parses the Swift and Kotlin files under `directory`. This does not check types. */
export function findSyntaxErrors(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).flatMap((name) => {
    const language = LANGUAGES_BY_EXTENSION[path.extname(name)];
    if (!language) return [];
    const filePath = path.join(directory, name);
    const root = parse(language, readFileSync(filePath, 'utf8')).root();
    return findInvalidNodes(root).map(
      (node) => `${filePath}:${node.range().start.line + 1} has a syntax error`,
    );
  });
}

/** The parser represents a missing token as an empty leaf. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findInvalidNodes);
}
