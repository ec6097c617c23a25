import { foldText } from '@devotional/scripture/search';

/** Words that frame a question without being its subject. */
const FRAMES = [
  /\b(what|where|how) (does|do|did) (the )?(holy )?(bible|scriptures?|god|god'?s word|word of god) (really |actually )?(say|says|teach|tell us|think|feel|talk)( us)? (about|on|regarding|of|concerning)\b/g,
  /\b(according to|in|from|of) the (holy )?(bible|scriptures?)\b|\bin (bible|scripture)\b|\bbiblical(ly)?( view| perspective| teaching)?\b/g,
  /\b(give|show|find|send|need|want|are there|is there)?( me)?( an?| some| any)? ?(good |best )?(bible )?(verses?|scriptures?|passages?) (about|on|for|to help( me)? with|when)\b/g,
  /\bwhat happened (at|on|in|to|during)\b/g,
  /\b(can|could|would) you( please)?\b|\bplease\b|\b(tell|teach) me( more)?( about)?\b|\bexplain\b|\bi('d| would)? (want|like) to (know|understand|learn)( about)?\b/g,
  /\b(the )?(meaning|definition|story|significance|summary) of\b|\bmeans?\b(?! (people|to me))|\bin context\b|\bdefine\b|\bsummari[sz]e\b/g,
];

const FILLER = new Set(
  foldText(
    'about really actually just some any very much so get got thing something please ever still feel feeling am like kind',
  ),
);

export function withoutFrame(question: string): string {
  return FRAMES.reduce(
    (text, frame) => text.replace(frame, ' '),
    question.toLowerCase().replaceAll('’', "'"),
  );
}

/** The folded terms of a question or a name that say what it is about. */
export function subjectTerms(text: string): string[] {
  const terms = [...new Set(foldText(withoutFrame(text)))];
  return terms.filter((term) => !FILLER.has(term));
}

export const ASKS_FOR_TOPIC =
  /\b(say|says|teach|teaches|think|feel|talk)s? (about|on|regarding|of|concerning)\b|\b(verses?|scriptures?|passages?) (about|on|for|when|to)\b|\bbiblical\b/i;
export const PERSONAL = /\b(i|i'?m|i’m|me|my|myself)\b/i;
export const BOOK_WORDS =
  /\b(book|gospel|letter|epistle|wrote|written|author|summary|summari[sz]e|overview|main|themes?)\b/gi;
export const ASKS_ABOUT_BOOK = new RegExp(`${BOOK_WORDS.source}|\\bwhat('s| is) [\\w ]+ about\\b`, 'i');
export const ASKS_WHO_OR_WHAT =
  /^\W*(who|what|where)('s| is| was| were| are)\b|\b(mean|means|meaning|define)\b/i;
export const ASKS_OF_THE_PAST = /\b(did|was|were|had|would|happened|said|told)\b/i;
export const ASKS_FOR_MORE =
  /^\W*((can you |please )?(tell me|say|explain|give me|show me|any) )?(more|some more|go on|continue|keep going|what else|anything else|go deeper|(an)?other (one|verses?|passages?)|more (verses|passages|detail)|why|how so|what does (that|this|it) mean|explain( that| this| it)?|i don'?t understand)( about (that|this|it|him|her|them))?( please)?\W*$/i;
export const ASKS_WHAT_NEXT =
  /\b(what (happen(s|ed)|comes|came) (next|after( that)?)|next (chapter|part)|and then( what)?)\W*$/i;
export const NAMES_A_VERSE = /\b(?:verses?|vv?\.?) ?(\d{1,3})(?: ?(?:-|–|to|and) ?(\d{1,3}))?\b/i;
export const NAMES_A_CHAPTER = /\bchapter (\d{1,3})\b/i;
export const POINTS_BACK = /\b(he|him|his|she|her|they|them|their|it|that|there)\b/i;

/** Signs that a question with Bible-like words is about films, music, sport, recent history or chores. */
export const ANOTHER_WORLD =
  /\b(who (plays|played|sings|sang|voices|voiced|stars|starred|directed|won|invented|owns)|play(s|ed) the (role|part)|movies?|films?|tv|series|seasons? \d+|episodes?|netflix|actors?|actress|cast of|singer|band|albums?|lyrics|the song|soundtrack|novel|video ?games?|anime|comics?|musical|sitcom|come out|came out|released|filmed|nba|nfl|fifa|football|soccer|baseball|basketball|cricket|olympics?|world cup|super bowl|championship|league|president|prime minister|election|senate|congress|constitution|united states|population|capital of|zip code|located|airport|university|hospital|company|stock|bitcoin|crypto|recipe|weather|forecast|homework|essay|equation|python|javascript|code|iphone|restaurant|flights?|joke|translate|write (me )?an?|1[5-9]\d\d|20\d\d)\b/i;
export const NAMES_THE_BIBLE =
  /\b(bible|biblical|scriptures?|verses?|testament|christians?|christianity|a sin|sinful|pray|prayer)\b/i;

export const SMALL_TALK =
  /^\W*(hi|hello|hey|good (morning|evening|night)|thanks?( you)?|ok(ay)?|bye|amen)\W*$|\b(are you (an? )?(real|human|person|bot|ai|pastor)|who are you|what (are you|can you do))\b/i;
