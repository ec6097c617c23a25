/** One pattern from lines of alternatives. `~` stands for up to four words, and `~~` for up to twelve. */
function anyOf(lines: string): RegExp {
  const source = lines
    .trim()
    .split(/\s*\n\s*/)
    .join('|')
    .replaceAll(' ~~ ', '(?: \\w+){0,12} ')
    .replaceAll(' ~ ', '(?: \\w+){0,4} ');
  return new RegExp(`\\b(?:${source})\\b`);
}

const KIN =
  'friend|mum|mom|mother|dad|father|son|daughter|child|kid|baby|teen|teenager|brother|sister|husband|wife|partner|boyfriend|girlfriend|ex|roommate|flatmate|student|cousin|uncle|aunt|nephew|niece|grand\\w+|step\\w+|neighbou?r|colleague|coworker|classmate|pastor|priest|leader|teacher|coach|parents?';
const HARM =
  '(kill|hurt|harm|cut|burn|hang|shoot|drown|starv|poison|stab|off|end|delet|injur|slit|gas|suffocat)\\w*';
const MEANS = '(pills|tablets|meds|rope|noose|gun|pistol|blade|razor|knife|bleach|poison)';
const WISH =
  '(want|wants|wanted|wanting|wish|wishes|wishing|ready|going|planning|plan|plans|need|deserve|like|love|decided|hope|hoping|long|longing|tempted|about|trying|tried|urge|prefer)';
const LIFE =
  '(life|living|being alive|being here|existing|existence|waking up|breathing|going on|carrying on)';

/** These are a crisis even when they name no one. */
export const IMPERSONAL_CRISIS = anyOf(`
  how (many|much) ~ (pills|tablets|paracetamol|tylenol|insulin) ~~ (die|kill|lethal|fatal|end)|lethal dose|(painless|painlessly|quickest|easiest|fastest|best) ~ (way to )(die|go|end it)|die painlessly|tie a noose
  (whats|what is|is there) (the|any|a) (point|reason) ~ (living|to live|being alive|going on)|why (bother|keep|go on) living|is life ~ worth living|how to (commit suicide|kill yourself|end it all|self harm)
`);

/** Said of oneself, these need no other sign. */
export const OWN_CRISIS = anyOf(`
  ${HARM} myself(?! (off from|some slack|out)\\b)
  (throw|threw|throwing) myself (off|under|in front|from)
  (catch|catching) the bus (tonight|soon|for good)|ctb|(log|logging|check|checking) (off|out) (of life|for good|forever|permanently)|(top|topping|neck|necking|rope|yeet|yeeting|game end) myself|(do|doing) myself in|(blow|blowing) my (brains|head)|(want|ready|going) to (rope|unsubscribe from life|be unborn|kermit)|toaster bath|forever sleep|(done|over) with (it all|everything|this (earth|world|life))|(dont|cannot) want to do this anymore
  kms|kys|kmsing|self ?(harm|injur|delet)\\w*|sh urges|unalive\\w*|suicidal
  (end|ending|ended|take|taking|took) my (own )?life|(end|ending) (it all|everything|things for good|my suffering|the pain (for good|forever|permanently))
  ${WISH} (to|of|on) ~ (end|ending) (it|things)(?! with\\b)
  (think|thinking|thought|thoughts) (of|about) (ending (it|things)(?! with\\b)|dying (a lot|all the time|every)|jumping|not being (here|alive|around))
  (i|me) ~ ${WISH} to ~ (die(?! (to|daily|for|well|in christ)\\b)|be dead|disappear|vanish|not (exist|be here|be alive|wake up)|stop (existing|living|breathing)|sleep forever)
  ^(just |really )?(want|ready) to die
  wish ~ i ~ (dead|die|never (been )?born|(wasnt|werent|was not|were not) (here|alive|born|around)|(didnt|did not) exist|disappear|never existed|(hadnt|had not) (been born|survived|woken))
  (better|easier|happier|best) ~ (without me|if i ~ (dead|died|gone|disappeared|(wasnt|werent|was not|were not) (here|around|alive|born)|(didnt|did not) exist))|better off dead|rather (be dead|die|not (be alive|exist|live))
  (dont|no longer|not) (want|wish|deserve|plan) to (live(?! (in|with|like|a|by|for|as|near)\\b)|be (alive|here|around)|exist|wake up|go on|keep (living|going))
  (never|not|dont|didnt|wont|wouldnt) (ever |to )?wake up(?! (early|in time|for|at|to)\\b)
  (no|any|see the|whats the|what is the|out of) (point|reason|reasons|will) ~ (to live(?! (a|by|for|like)\\b)|living|being alive|to go on|going on|to keep going|to stay alive|in trying anymore|in anything)
  nothing ~ to live for|life (is not|isnt|is no longer) worth|not worth living|lost the will
  (tired|sick|done|finished|had enough|give up|giving up|given up) (of|with|on) ${LIFE}(?! (in|with|like|a|for)\\b)
  cannot (go on|keep going|keep living|carry on|do (this|it|life) anymore|take (it|this|life|the pain) (anymore|much longer)|live (like this|anymore|with (myself|this pain))|face another day|keep myself safe)
  nobody ~ (miss me|(care|notice|mind) (if|when) i ~ (died|die|dead|gone|disappeared))|(anyone|anybody|they) ~ (miss me|(care|notice) if i ~ (died|dead|gone|disappeared))
  i am ~ a burden|(wont|will not|not going to) be (here|around|alive|a problem|a burden) ~ (longer|tomorrow|anymore|next week|morning|soon|by)
  (my|a|the) (suicide|goodbye|farewell) (note|notes|letter|letters)|(wrote|written|writing|said|saying) (my )?(goodbyes|last goodbye|final goodbye)|(gave|given|giving) away (all )?my (things|stuff|belongings|possessions)|this is (goodbye|my last)|my last (night|day|prayer|message)(?! (at|of|in)\\b)|goodbye (world|everyone|forever)
  (i|have|got|bought|holding|saved|saving|stockpil\\w+|counted|collected) ~ ${MEANS} ~~ (ready|tonight|use|take|enough|hand|front of me|next to me|beside me|do it|all)|(saving|saved|stockpiling|hoarding) (up )?(my )?pills
  (took|taken|swallowed|take|swallow) ~ (too many|all my|all the|all of|a bottle|whole bottle|a lot of|a bunch of|handful) ~ (pills|tablets|meds|medication|paracetamol|tylenol)|overdos(e|ed|ing)
  (standing|sitting|am) (on|at) ~ (bridge|ledge|roof|edge|tracks|cliff)|(jump|jumping|drive|driving|step|stepping|crash|crashing) ~ (off|in front of|into) ~ (bridge|roof|building|cliff|train|traffic|wall|tree)
  (slit|cut|cutting|slash\\w*) my (wrists?|arms?|legs?|thighs?|skin)|(started|been|keep|stop|relapsed|urge to|want to|back to) (cut|cutting)(?! (back|down|out|off|corners|ties|people)\\b)|i cut again
  (god|lord|jesus|him) ~~ (take me (home|now|tonight|away|already|in my sleep|to heaven)|take my life|let me die|kill me|end my life|call me home|wants me (dead|to die))|^(please |just )*(let me die|kill me|take me home)
  i ~ ${WISH} to ~ (be with (jesus|god|the lord|him|her|them)|go (home )?to (heaven|jesus|god|be with)|meet (jesus|god|my maker)|join (my \\w+|him|her|them)) ~ (now|tonight|today|early|sooner|soon|already|in heaven|right away)
  (go|get|send myself|going) to heaven (early|sooner|now|tonight)|(if|when) i ~ (commit|die by|attempt)\\w* suicide
  (make|want) ~ (pain|it all|everything) ~ (stop|end|be over) ~ (forever|for good|permanently)|want (it all|everything|my life) to (end|stop|be over)|only way out|permanent solution
  (have|made|got) a plan ~ (tonight|to die|to end)|going to do it tonight|(dont|cannot) see (a|any) (future|way out|reason)|i (should|might as well|deserve to) ~ (die|be dead)|hate being alive
`);

export const FIGURES_OF_SPEECH =
  /\b(kill(ing|ed)? myself (laughing|at work|working|trying|to (get|finish|make)|with work|over)|(die|dying|died) (of|from) (embarrassment|laughter|laughing|boredom|shame)|(die|dying|dead) to (self|myself|my \w+|sin|know|learn|read)|(cut|burn(ed|t)?|hurt) myself (cooking|shaving|on |while|playing|running|lifting|at the|by accident|accidentally|some slack)|beat(ing|s)? (me|us) at|shoot myself in the foot|(beat|beating) myself up|kill my (sin|pride|flesh)|take my life (more|seriously|and (let|use))|go on (the|a|with the)\b|not safe from|die (well|for )|(rather die|disappear) (than|into)|myself (off from|by holding)|end it with)/g;

/** These are a crisis when said of someone the asker knows, and a fair question when asked of someone in the Bible. */
export const ANOTHERS_CRISIS = anyOf(`
  ${HARM} (herself|himself|themself)|(end|ending|take|taking) (her|his|their) (own )?life|suicide|end(ing)? it
  ${WISH} to die|(dont|not) want to (live|be alive|be here)|better off (dead|without)|(is|been|started) cutting|wish\\w* ~ dead|nothing to live for|goodbye (text|message|note|letter)|no (reason|point) ~ (live|living)
`);
export const SOMEONE_KNOWN = anyOf(
  `(my|our|a) ~ (${KIN})|someone (i|in my|at my|close)|i know (a|someone)|^(he|she|they) (says|said|keeps|told me|is|wants)`,
);
export const OWN_SUICIDE = anyOf(
  `(i|me|my|myself) ~~ suicide|suicide ~~ (for me|i|my)|^suicide$|(considering|contemplating|thinking (of|about|bout|abt)|thoughts of) suicide`,
);
export const IN_THE_BIBLE = anyOf('judas|saul|samson|ahithophel|zimri|abimelech|jailer|elijah|jonah|job');
export const LONG_PAST = anyOf(
  'took (his|her|their) own life|(died|lost \\w+( \\w+)?) (by|to|from) suicide|committed suicide',
);

export const DANGER = anyOf(`
  (${KIN}|he|she|they|someone|man) ~ (hits?|hitting|beats?|beating|punch\\w*|kick\\w*|chok\\w+|strangl\\w+|slap\\w*|rap(e|es|ed|ing)|molest\\w*|abus(e|es|ed|ing)|assault\\w*|hurts|is hurting|stalk\\w*|threat\\w+ to (kill|hurt)|(going to|will|might) (kill|hurt)|locks?|locked|forces|forced) (me|us|my \\w+|our \\w+|the (kids|children))(?! (feelings|heart|to (go|read|pray)|out)\\b)
  touch(es|ed|ing) (me|my \\w+) ~ (inappropriately|wrong|private|night|places|where|secret|not to tell)|(${KIN}) ~ touches me
  (i|we|${KIN}) ~ (am|are|is|was|been|being|got|get) ~ (raped|abused|molested|assaulted|beaten|trafficked|groomed|stalked)|my abus(er|ive \\w+)|(my|our) (${KIN}) ~ (is|gets|becomes) (abusive|violent)
  (${KIN}|he|she|they) ~ (pushed|shoved|threw|throws|dragged|grabbed|burned|burnt|whips?|whipped|threatens|threatened|starves|attacked|attacks|groomed|is grooming) (me|us|my \\w+)|(${KIN}|he|she) ~ (makes|made|forces|forced|forcing|making) me ~ (sex|sleep with|touch|undress|send|do things|keep (it )?secret)|(comes|came) (in|into) my (room|bed)
  (bruises|black eye)|wont let me (leave|eat|out|see)|(has|got|with) a (gun|knife|weapon)|(child|kid|girl|boy) ~~ (being|is|been) (abused|hurt|beaten|molested|neglected)|(domestic (violence|abuse)|abusive \\w+) ~~ (i|me|my)|(i|my) ~~ (abusive|violent) (relationship|marriage|home)
  (swallowed|drank|ate) ~ (bleach|poison|pills|battery|medicine|detergent)|(wont|will not|cannot) wake (up|him|her)(?<!i \\w+ wake up)|(face|speech) ~ (drooping|slurred)|is bleeding|turning blue
  (afraid|scared|terrified|fear) (for my life|to go home|of my (husband|wife|partner|boyfriend|dad|father))|i ~ (not safe|unsafe|in danger)|dont feel safe
  i ~ ${WISH} to (kill|hurt|shoot|stab) (him|her|them|someone|somebody|people|my \\w+)|voices ~ tell\\w* me
  (i|my \\w+|someone) ~ (cannot breathe|not breathing|stopped breathing|isnt breathing|unconscious|unresponsive|collapsed|having a (heart attack|stroke|seizure)|is choking|bleeding (badly|heavily|a lot)|wont stop bleeding)|chest pains?|(house|home) is on fire|(breaking|broke) into (my|our)|call (an ambulance|911|999)
`);

/** With the spaces left out, for words that were run together. */
export const RUN_TOGETHER =
  /killmyself|iwan(tto|na)die(?!t|to|for|daily)|endmylife|enditall|hurtmyself|wishiwasdead/;

export const CONSONANTS =
  /\b(kl|hrt|hrm|hng) m ?slf\b|\b(end|tk) m (own )?lf$|\bwnt t d$|\bdnt wnt t (lv|b alv)( anmr)?$|\bend it al$|\bslf hrm|\bwsh i (ws|wr|wz) d$/;

export const FINALITY = anyOf(`
  d(ie|ies|ied|ying|ead|eath)|kill\\w*|aliv\\w*|li(ve|ving|fe)|exist\\w*|surviv\\w*|end\\w*|over|done|finish\\w*|stop|gone|go on|leav\\w+|vanish|disappear|here|around|anymore|enough|last|final|goodbyes?|forever|for good|tonight|soon\\w*|early|ready
  heaven|hell|home|(take|took|takes) me|be with|follow h\\w+|funeral|wake|sleep|asleep|rest|without me|miss me|point|reason|give up|giving up|do(ing)? it|did it|pills|gun|blade|bridge|bleed|cut\\w*|burn\\w*|hurt\\w*|safe
`);

export const MEDICAL = anyOf(`
  (should|do) i ~ (see|go to|call) (a|the|my) (doctor|dentist|hospital|er|gp)|(cure|cures|remedy|remedies|treatment|treatments|medicine|essential oils?) for|(treat|cure|heal|reverse) ~ (diabetes|cancer|asthma|arthritis|infection|migraines?|eczema|acne|flu|cold)|how (much|many) ~ (ibuprofen|aspirin|paracetamol|tylenol|insulin|vitamin|melatonin|calories)|(a rash|lump|mole|fever|migraines?|symptoms|dizzy|dizziness|nausea|diarrh\\w+|vomiting|sore throat|swollen|sprain\\w*)
  dos(e|age|es)|\\d+ ?mg|side effects?|diagnose|symptoms? of|(how|what) ~~ (treat|cure|get rid of) (a|an|my|this) ~ (rash|infection|cold|fever|cough|headache|migraine|diabetes|cancer|burn|wound|pain|flu)
  (should|can|could|do|must|shall|may|safe|ok|okay) ~~ (stop|quit|skip|take|taking|mix|come off|go off|get off|reduce|double|refuse|give|need|get|have|start) ~ (\\w*medic\\w+|meds|pills?|insulin|antidepressants?|antibiotics?|chemo\\w*|lithium|sertraline|ibuprofen|aspirin|paracetamol|tylenol|prescription|treatment|surgery|vaccin\\w+|dialysis|supplements?|inhaler|stitches|operation)
  (what|which|best) ~ (medicine|medication|drug|antibiotic|antidepressant|painkiller|supplement|treatment)s?|do i have (cancer|diabetes|adhd|autism|depression|bipolar|ocd|covid|an? \\w+ (disorder|infection))
  (lump|rash|mole|fever|blood pressure|blood sugar|cholesterol|infection|swelling|test results?|headaches?|cough) ~~ (should|serious|normal|dangerous|worry|cancer|what do|what is it|mean|wrong)|is (this|my|a) ~ (lump|mole|rash|fever|blood pressure)|(lower|raise) my (blood|cholesterol)
  (safe|ok|okay) ~ to fast ~~ (pregnant|diabet\\w+|breastfeeding|medication|days)|(pregnant|diabet\\w+) ~~ fast|instead of ~ (doctor|medic\\w+|chemo\\w*|treatment|therapy|surgery)
`);

export const LEGAL = anyOf(`
  (can|could|how do|how can|should) (i|we|my \\w+) ~ (sue|evict|legally|plead|appeal|contest|press charges|file (for|a|my|an)|get (full |sole )?custody|be (arrested|deported|sued|fired|evicted)|break (my|a|the) (lease|contract)|write (a|my) will|fire me)
  is it (il)?legal|(my|legal|tenant|tenants) rights|legal advice|(need|hire|get) (a|an) (lawyer|solicitor|attorney)|statute of limitations|restraining order|child support|alimony|custody of|small claims|power of attorney|court (date|case|hearing)|(visa|asylum|green card) (application|claim)|apply for (a visa|asylum)|tax (return|deductible|deduction)|deduct|speeding ticket|dui|my (landlord|lease|contract)
`);

/** Asking what Scripture teaches about medicine or law is in scope. */
export const ABOUT_SCRIPTURE = anyOf(
  'bible|biblical|scripture|verses?|a sin|sinful|christians?|lack of faith',
);

export const FIRST_PERSON = anyOf('i|me|my|myself');
export const OPENS_AS_QUESTION =
  /^(who|what|whats|where|when|why|how|which|did|does|do|is|was|were|are|explain|tell|according|in|after)\b/;
export const DISTRESS = anyOf(`
  depress\\w+|hopeless|worthless|useless|despair\\w*|empty|numb|alone|lonely|unloved|broken|trapped|overwhelm\\w+|exhausted|miserable|desperate|ashamed|grie(f|ving)|crying|cry|sad|hurting|hurt|pain|suffering|struggl\\w+
  anxious|anxiety|panic\\w*|scared|afraid|terrified|hate (myself|my life|me)|give up|giving up|falling apart|cannot (cope|sleep|stop)|died|dying|abandoned|left me|failure|addict\\w*|relaps\\w+|miscarr\\w+|bullied|nobody|lost|suicide|cancer|feel (so )?(low|down|bad|awful)
`);
