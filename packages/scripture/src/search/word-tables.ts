/** Reads groups such as `speak spoke spake, see saw seen`. */
function groups(table: string): string[][] {
  return table.split(',').map((group) => group.trim().split(/\s+/));
}

const IRREGULAR = `
  be am is are was were been being art wast wert, have has had having hath hast hadst,
  do does did done doing doth dost doeth doest didst, will shall shalt wilt, would wouldest, should shouldest,
  can canst could couldest, may mayest mightest, you ye thee thou, your yours thy thine, my mine,
  yourself thyself yourselves, a an, to unto, on upon, who whom whoso whosoever whoever,
  whatever whatsoever, where whither, there thither, here hither, yes yea, no nay, until till, among amongst,
  say said saith saidst, speak spoke spoken spake, see saw seen seeth seest, go goes went gone goest wentest,
  come came, give gave given, take took taken, make made, know knew known wot wist, tell told, hear heard,
  find found, bring brought, think thought, seek sought, teach taught, buy bought, sell sold, send sent,
  stand stood, sit sat, fall fell fallen, rise rose risen arise arose arisen, eat ate eaten, drink drank,
  write wrote written, break broke broken brake, choose chose chosen, forgive forgave forgiven forgiveness,
  forget forgot forgotten forgat, forsake forsook forsaken, hide hid hidden, hold held holden, keep kept,
  lead led, feed fed, flee fled fleeth, fly flew, fight fought, catch caught, build built builded,
  bind bound, bear bore borne, beget begat begotten, begin began begun, become became, overcome overcame,
  draw drew drawn, drive drove driven drave, dwell dwelt, get got gotten gat, grow grew grown, throw threw thrown,
  hang hung, lay laid, lie lied lieth liest lying lain, die died dieth diest dying, lose lost, meet met,
  pay paid, run ran, shake shook shaken, shine shone, sing sang sung, sink sank sunk, sleep slept,
  slay slew slain, smite smote smitten, sow sown, steal stole stolen, strike struck stricken,
  swear swore sworn sware, tear tore torn, tread trod trodden, understand understood, wear wore worn,
  weep wept, win won, burn burnt, bless blest, blow blew blown, ride rode, spit spat, kneel knelt, feel felt,
  free freeth, show shew shown shewn shewed sheweth shewest shewing, man men, woman women, child children,
  brother brethren, foot feet, tooth teeth, ox oxen, wife wives, life lives, wolf wolves, loaf loaves,
  thief thieves, calf calves, knife knives, pray prayer prayers, anger angry, anxious anxiety anxieties,
  obey obedience obedient, just justly, strength strengthen strengthens strengthened strengtheneth,
  marvelous marvellous, worshiped worshipped, counselor counsellor, jewelry jewellery, defense defence,
  offense offence, offenses offences, plow plough, gray grey, fullness fulness, judgment judgement,
  scepter sceptre, sepulcher sepulchre, music musick, public publick, ax axe, jail gaol, always alway,
  inquire enquire, inquired enquired, establish stablish, example ensample, baptize baptise, baptized baptised,
  lord yahweh yahwehs yah jehovah jah, spirit ghost, love charity, hallelujah alleluia, messiah messias,
  elijah elias, elisha eliseus, isaiah esaias, jeremiah jeremias jeremy, jonah jonas, noah noe, hosea osee,
  zion sion, timothy timotheus, zechariah zacharias, immanuel emmanuel, melchizedek melchisedec,
  nebuchadnezzar nebuchadrezzar, gideon gedeon, hagar agar, rebekah rebecca, sarah sara, gomorrah gomorrha,
  two 2, three 3, seven 7, ten 10, twelve 12, forty 40`;

/** Old and irregular forms, each with its plain word. */
export const plainForms: ReadonlyMap<string, string> = new Map(
  groups(IRREGULAR).flatMap(([plain = '', ...forms]) => forms.map((form) => [form, plain] as const)),
);

/** Words that only look as if they had an old ending or a British spelling. */
export const NOT_OLD =
  /(priest|forest|harvest|earnest|honest|manifest|tempest|quest|interest|chest|guest|modest|[oe]test|wrest|arrest|devour)/;

/** Words whose stems would be those of other words. */
export const unstemmed: ReadonlySet<string> = new Set('evening willing news goods generous'.split(' '));

/** Too common to be worth indexing. They still count in phrases, and towards word order. */
export const STOP_WORDS = `
  a the and or but if so as of to in into on at by for from with that this these those which who what when
  where why how than then there therefore also even be have do will would should can may i me my we us our you
  your he him his she her it its they them their not no nor o up out all`
  .trim()
  .split(/\s+/);

/** Words that modern translations and memory put for one another. */
export const SYNONYMS = groups(`
  afraid fear scared frightened terrified timid timidity, anxious worry fret, weary tired faint exhausted,
  near close nigh, enough sufficient, anger wrath rage, hill mountain, work deed, house household home family,
  clean pure, sin iniquity transgression trespass wrongdoing, wicked evil bad, happy blessed glad cheerful merry,
  gentle soft meek humble, kill slay murder, pig swine, robe garment clothing raiment clothes cloak,
  trouble tribulation affliction suffering trial hardship, plan thought purpose, everlasting eternal forever,
  throw cast, big great large, little small, rock stone, wound stripe bruise, road way path, gate door,
  begin start, finish complete, shout cry, food meat bread, rich wealthy, money riches wealth mammon,
  grave tomb sepulcher, hell sheol hades gehenna, enemy foe adversary, gentile nation heathen pagan,
  servant slave, rescue save deliver, trust believe faith, mercy compassion kindness, stranger foreigner alien,
  orphan fatherless, church assembly, boat ship, sick ill, body flesh, raise train, teach instruct,
  discipline chasten correct, shine glow, search seek look, hate despise, earth world land, sky heaven firmament,
  person man people other, everything all, everyone all, anything nothing, stay abide remain, beam plank log, speck mote splinter,
  burden load laden, lack want need, rejoice joy, endure persevere, encourage exhort comfort, holy sacred`);
