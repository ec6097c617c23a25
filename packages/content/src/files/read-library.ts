import { existsSync, readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { z } from 'zod';
import { blocker, schemaFindings, type FieldPath, type Finding } from '../checks/finding';
import { daysFromEasterSchema, libraryDevotionalSchema, type LibraryDevotional } from '../schemas/devotional';
import { referenceSchema, slugSchema } from '../schemas/fields';
import { lessonTextSchema, pathTextSchema, type LibraryLesson, type PathText } from '../schemas/lesson';
import { bookNotesSchema, glossaryEntrySchema, studyNoteKinds, studyNoteTextSchema } from '../schemas/notes';
import type { BookNotes, GlossaryEntry, StudyNote } from '../schemas/notes';
import { readSourceFile, type LibraryFinding, type SourceFile } from './source-file';

/** A piece that fits its schema, and the way back to where it was written. */
export interface Piece<Value> {
  value: Value;
  file: string;
  place: (finding: Finding) => LibraryFinding;
}

export interface LibrarySource {
  files: string[];
  devotionals: Piece<LibraryDevotional>[];
  paths: Piece<PathText & { id: string }>[];
  lessons: Piece<LibraryLesson>[];
  studyNotes: Piece<StudyNote>[];
  bookNotes: Piece<BookNotes>[];
  glossary: Piece<GlossaryEntry>[];
  /** Why the pieces that are left out could not be read. */
  findings: LibraryFinding[];
}

const datedSchema = libraryDevotionalSchema.extend({
  daysFromEaster: z.null('Only a feast has this.').default(null),
});
const feastSchema = libraryDevotionalSchema.extend({ daysFromEaster: daysFromEasterSchema });
const noteSchema = studyNoteTextSchema.extend({ id: slugSchema });
const passageNoteSchema = noteSchema.extend({ passage: referenceSchema });

function readInto(library: LibrarySource, file: SourceFile): void {
  function add<Schema extends z.ZodObject, Value>(
    pieces: Piece<Value>[],
    schema: Schema,
    complete: (fields: z.output<Schema>) => Value,
    data: unknown = file.data,
    at: FieldPath = [],
  ): void {
    const place = (finding: Finding): LibraryFinding =>
      file.place({ ...finding, path: [...at, ...finding.path] });
    const { data: fields, error } = schema.strict().safeParse(data);
    if (error) library.findings.push(...schemaFindings(error).map(place));
    else pieces.push({ value: complete(fields as z.output<Schema>), file: file.name, place });
  }

  function eachEntry(read: (data: unknown, at: FieldPath) => void): void {
    if (Array.isArray(file.data)) file.data.forEach((data: unknown, index) => read(data, [index]));
    else library.findings.push(file.place(blocker([], 'This file must be a list.')));
  }

  const [, area, group = '', name = ''] = /^([^/]+)\/([a-z0-9-]+)\/([a-z0-9-]+)\.yaml$/.exec(file.name) ?? [];
  const [, order, lesson] = /^(\d+)-(.+)$/.exec(name) ?? [];
  const kind = studyNoteKinds.find((noteKind) => noteKind === group);

  if (area === 'devotionals' && group === 'calendar') {
    add(library.devotionals, datedSchema, (fields) => fields, Object.assign({}, file.data, { day: name }));
  } else if (area === 'devotionals' && group === 'feasts') {
    add(library.devotionals, feastSchema.omit({ day: true }), (fields) => ({ ...fields, day: null }));
  } else if (area === 'paths' && name === 'path') {
    add(library.paths, pathTextSchema, (fields) => ({ id: group, ...fields }));
  } else if (area === 'paths' && lesson) {
    const identity = { id: `${group}.${lesson}`, pathId: group, order: Number(order) };
    add(library.lessons, lessonTextSchema, (fields) => ({ ...identity, ...fields }));
  } else if (area === 'notes' && group === 'books') {
    add(library.bookNotes, bookNotesSchema, (fields) => fields);
  } else if (area === 'notes' && kind) {
    const schema = kind === 'passages' ? passageNoteSchema : noteSchema;
    eachEntry((data, at) =>
      add(
        library.studyNotes,
        schema,
        (fields) => ({ ...fields, id: `${kind}.${fields.id}`, kind }),
        data,
        at,
      ),
    );
  } else if (file.name === 'glossary.yaml') {
    eachEntry((data, at) => add(library.glossary, glossaryEntrySchema, (fields) => fields, data, at));
  } else if (file.name !== 'plans.yaml') {
    // The plans have no prose to check, and the build reads them.
    library.findings.push(file.place(blocker([], 'The library has no place for a file of this name.')));
  }
}

export function readLibrary(folder: string): LibrarySource {
  if (!existsSync(folder)) throw new Error(`There is no library at ${folder}.`);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.ya?ml$/i.test(name))
    .map((name) => name.replaceAll(sep, '/'))
    .sort();
  const library: LibrarySource = {
    files,
    devotionals: [],
    paths: [],
    lessons: [],
    studyNotes: [],
    bookNotes: [],
    glossary: [],
    findings: [],
  };
  for (const name of files) {
    const file = readSourceFile(folder, name);
    if (file.syntaxErrors.length > 0) library.findings.push(...file.syntaxErrors);
    else readInto(library, file);
  }
  return library;
}
