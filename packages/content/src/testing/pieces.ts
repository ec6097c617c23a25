/** Filler of an exact length, which shares no sentence or opening with that of another word. */
export const words = (count: number, word = 'word') => Array(count).fill(word).join(' ');

export const devotional = (name = 'first') => ({
  slug: name,
  title: `The ${name} morning`,
  passage: 'Lamentations 3:21-26',
  context: 'A poem of grief.',
  body: words(250, name),
  question: 'What do you hope for?',
  prayer: 'Give me hope. Amen.',
  further: 'Psalm 130',
});

export const quiz = {
  type: 'quiz',
  content: 'Which?',
  choices: ['This one', 'That one'],
  answerIndex: 1,
  explanation: 'It is so.',
};

export const lesson = (name = 'lesson') => ({
  title: `The ${name}`,
  isIntro: true,
  sections: [
    { type: 'text', content: words(500, name) },
    { type: 'verse', content: 'Luke 24:27' },
    quiz,
    { type: 'text', content: 'More.' },
    quiz,
    { type: 'text', content: 'Last.' },
    { type: 'question', content: 'And you?' },
  ],
});

export const path = { title: 'Prayer', description: 'Learn to pray.', level: 'new', order: 1 };

export const note = { title: 'Hope', text: 'Hope waits for God.', references: ['Romans 15:13'] };

export const chapter = {
  chapter: 1,
  summary: 'A short letter.',
  sections: [{ verse: 1, title: 'Greeting' }],
};

export const jude = {
  book: 'Jude',
  introduction: 'A warning.',
  references: ['Jude 1:20'],
  chapters: [chapter],
};
