import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isNode, LineCounter, parseDocument } from 'yaml';
import type { FieldPath, Finding } from '../checks/finding';

export interface LibraryFinding extends Finding {
  /** From the library's folder, with forward slashes. */
  file: string;
  /** Null when the fault is that something is missing from the folder. */
  line: number | null;
}

export interface SourceFile {
  name: string;
  data: unknown;
  syntaxErrors: LibraryFinding[];
  /** Gives a finding its file and line. A missing field takes the line of whatever should hold it. */
  place: (finding: Finding) => LibraryFinding;
}

export function readSourceFile(folder: string, name: string): SourceFile {
  const lineCounter = new LineCounter();
  const document = parseDocument(readFileSync(join(folder, name), 'utf8'), {
    lineCounter,
    prettyErrors: false,
  });

  function lineOf(path: FieldPath): number {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) return lineCounter.linePos(node.range[0]).line;
    return path.length === 0 ? 1 : lineOf(path.slice(0, -1));
  }

  return {
    name,
    data: document.errors.length === 0 ? document.toJS() : undefined,
    syntaxErrors: document.errors.slice(0, 1).map((error) => ({
      file: name,
      line: lineCounter.linePos(error.pos[0]).line,
      path: [],
      message: `This is not valid YAML: ${error.message}`,
      blocking: true,
    })),
    place: (finding) => ({ ...finding, file: name, line: lineOf(finding.path) }),
  };
}

/** One line for a terminal: `paths/psalms/2-lament.yaml:14: sections[2].content: …` */
export function describeFinding({ file, line, path, message }: LibraryFinding): string {
  const field = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
  return [line === null ? file : `${file}:${line}`, field.replace(/^\./, ''), message]
    .filter(Boolean)
    .join(': ');
}
