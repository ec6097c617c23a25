import { describe, expect, test } from 'vitest';
import {
  checkBookNotes,
  checkDevotional,
  checkGlossaryEntry,
  checkLesson,
  checkPath,
  checkStudyNote,
} from './checks';
import type { Finding } from './checks';
import { chapter, devotional, jude, lesson, note, path, quiz, words } from './testing/pieces';

const lines = async (findings: Promise<Finding[]>) =>
  (await findings).map(
    ({ blocking, path, message }) => `${blocking ? 'blocks' : 'advises'} ${path.join('.')}: ${message}`,
  );
const only = (finding: string) => [expect.stringContaining(finding)];
const entry = { word: 'conversation', meaning: 'Conduct.', only: ['1 Peter 1:15'] };

test('sound pieces have no findings', async () => {
  const context = 'They are "new every morning", and “Great is thy … faithfulness” (Lamentations 3:23).';
  const findings = await Promise.all([
    checkDevotional({ ...devotional(), context, date: '2028-02-29' }),
    checkLesson(lesson()),
    checkPath(path),
    checkStudyNote(note),
    checkBookNotes(jude),
    checkGlossaryEntry(entry),
  ]);
  expect(findings.flat()).toEqual([]);
});

describe('a devotional', () => {
  test.each([
    [{ title: '  ' }, 'blocks title: This is required'],
    [{ question: undefined }, 'blocks question: This is required'],
    [{ passage: 'John 3:37' }, 'blocks passage: John 3 ends at verse 36'],
    [{ further: 'Hezekiah 3:1' }, 'blocks further: “Hezekiah”'],
    [{ date: '2027-02-29' }, 'blocks date: Use a real date'],
    [{ day: '02-30' }, 'blocks day: Use a real day'],
    [{ daysFromEaster: 300 }, 'blocks daysFromEaster'],
    [{ slug: 'New Morning' }, 'blocks slug'],
    [{ passage: 'John 3:16' }, 'advises passage: The number of verses is 1'],
    [{ body: words(301) }, 'advises body: The number of words is 301'],
    [{ prayer: '' }, 'advises prayer: Add a short prayer'],
    [{ context: 'His mercies are "fresh every morning".' }, 'advises context: “fresh every morning” is not'],
    [{ context: 'Paul says, "Love is patient".' }, 'advises context: “Love is patient” is not'],
    [{ context: 'He says, "Don\'t interpretations belong to God?"' }, 'is not the wording of the KJV'],
    [{ context: 'They are "new every morning.' }, 'advises context: A double quotation mark has no partner'],
    [{ context: 'They are *new*.' }, 'advises context: This is shown as plain text'],
    [{ context: 'Compare 1 Chronicles 48:13.' }, 'advises context: 1 Chronicles 48:13 does not exist'],
  ])('%j', async (change, finding) => {
    expect(await lines(checkDevotional({ ...devotional(), ...change }))).toEqual(only(finding));
  });

  test('that is half written still gets advice, and one that is no object is only incomplete', async () => {
    expect(await lines(checkDevotional({ body: 'Short.' }))).toContainEqual(
      expect.stringContaining('advises body'),
    );
    expect(await lines(checkDevotional(null))).toContain('blocks title: This is required.');
  });
});

describe('a lesson', () => {
  const withSection = (index: number, section: unknown) => ({
    ...lesson(),
    sections: lesson().sections.map((old, place) => (place === index ? section : old)),
  });

  test.each([
    [
      withSection(1, { type: 'verse', content: 'Luke 25:1' }),
      'blocks sections.1.content: Luke has 24 chapters',
    ],
    [withSection(3, { type: 'video', content: 'x' }), 'blocks sections.3.type'],
    [withSection(2, { ...quiz, answerIndex: 2 }), 'blocks sections.2.answerIndex: The answer is not one'],
    [withSection(2, { ...quiz, answerIndex: null }), 'blocks sections.2.answerIndex: Say which'],
    [
      withSection(2, { ...quiz, choices: ['Yes'], answerIndex: 0 }),
      'blocks sections.2.choices: A quiz needs',
    ],
    [withSection(2, { ...quiz, choices: ['Yes', 'yes'] }), 'blocks sections.2.choices: Two choices'],
    [{ ...lesson(), sections: [] }, 'blocks sections: A lesson needs sections'],
    [withSection(2, { ...quiz, choices: ['No', words(8)] }), 'advises sections.2.choices'],
    [withSection(2, { ...quiz, choices: ['"Be nice"', 'Other'] }), 'advises sections.2.choices.0: “Be nice”'],
    [withSection(2, { ...quiz, explanation: null }), 'advises sections.2.explanation'],
    [withSection(2, { type: 'text', content: 'x' }), 'advises sections: Add a second quiz'],
    [withSection(1, { type: 'text', content: 'x' }), 'advises sections: Add a verse section'],
    [withSection(0, { type: 'text', content: 'x' }), 'advises sections: The number of words'],
    [
      { ...lesson(), sections: lesson().sections.filter((_, place) => place !== 3) },
      'number of sections is 6',
    ],
  ])('%#', async (input, finding) => {
    expect(await lines(checkLesson(input))).toEqual(only(finding));
  });
});

const withSections = (...verses: number[]) => ({
  ...jude,
  chapters: [{ ...chapter, sections: verses.map((verse) => ({ verse, title: 'Title' })) }],
});

test.each([
  ['blocks level', checkPath, { ...path, level: 'expert' }],
  ['advises description', checkPath, { ...path, description: '"Pray a lot"' }],
  ['blocks references: Give at least one', checkStudyNote, { ...note, references: [] }],
  ['blocks references.0: Jude ends at verse 25', checkStudyNote, { ...note, references: ['Jude 26'] }],
  ['advises text', checkStudyNote, { ...note, text: '"Hope springs eternal"' }],
  ['blocks chapters: Ruth has 4 chapters', checkBookNotes, { ...jude, book: 'Ruth' }],
  ['blocks chapters.0.chapter', checkBookNotes, { ...jude, chapters: [{ ...chapter, chapter: 2 }] }],
  ['sections.0.verse: The first section', checkBookNotes, withSections(2)],
  ['sections.2.verse: A section starts after', checkBookNotes, withSections(1, 9, 9)],
  ['sections.1.verse: Jude 1 has no verse 26', checkBookNotes, withSections(1, 26)],
  ['advises introduction', checkBookNotes, { ...jude, introduction: 'See Jude 1:30.' }],
  ['advises word: The KJV never uses', checkGlossaryEntry, { word: 'forsooth', meaning: 'Indeed.' }],
  ['advises only.0: John 3:16 does not use', checkGlossaryEntry, { ...entry, only: ['John 3:16'] }],
])('%s', async (finding, check, input) => {
  expect(await lines(check(input))).toEqual(only(finding));
});
