book: Genesis
introduction: >-
  Genesis is the Bible's book of beginnings: the world, the human race, sin, and God's promise to put
  things right. Chapters 1 to 11 tell of creation, Eden, the flood and Babel. The rest follows one
  family through Abraham and Sarah, Isaac and Rebekah, Jacob, and Joseph in Egypt. They lie, quarrel
  and play favourites, and God keeps his promise to bless all nations through them. Jewish and
  Christian tradition credits Moses with the Bible's first five books, called the Torah or Pentateuch;
  many scholars think they were woven from several sources and completed around the exile in Babylon or
  later. Christians differ over how literally to read the early chapters, while agreeing that God made
  everything and made people in his image.
references: [Genesis 1:1, Genesis 12:1-3, Genesis 50:20]
chapters:
  - chapter: 1
    summary: >-
      God creates the world in six days: light, sky, land and plants, the sun, moon and stars, fish and
      birds, then land animals. Last he makes human beings, male and female, in his own image, and puts the
      earth in their care. He sees that it is all very good.
    sections:
      - { verse: 1, title: The creation of the world, aliases: [the six days of creation, in the beginning, let there be light] }
      - { verse: 14, title: 'Sun, moon and stars' }
      - { verse: 20, title: 'Fish, birds and animals' }
      - { verse: 26, title: Made in the image of God, aliases: [imago Dei] }
  - chapter: 2
    summary: >-
      God rests on the seventh day and makes it holy. He forms the first man, Adam, from dust and puts him
      in the garden of Eden, forbidding only the tree of the knowledge of good and evil. Adam names the
      animals, and God makes the first woman from his rib.
    sections:
      - { verse: 1, title: God rests on the seventh day }
      - { verse: 4, title: The garden of Eden, aliases: [the creation of Adam] }
      - { verse: 18, title: Adam and Eve, aliases: [the creation of Eve, Adam's rib, the first marriage] }
  - chapter: 3
    summary: >-
      The serpent tempts Eve to eat the forbidden fruit, and Adam eats too. Ashamed, they cover themselves
      with fig leaves, hide and pass the blame. God tells of pain, toil and death to come, promises that
      the woman's offspring will crush the snake, clothes them and sends them out of Eden.
    sections:
      - { verse: 1, title: The fall, aliases: [the forbidden fruit, the serpent tempts Eve, original sin] }
      - { verse: 8, title: Hiding from God }
      - { verse: 14, title: The curse and the first promise, aliases: [the protoevangelium] }
      - { verse: 20, title: Driven out of Eden }
  - chapter: 4
    summary: >-
      Cain, a farmer, murders his brother Abel, a shepherd, after God accepts Abel's offering and refuses
      his. God puts a protecting mark on Cain, who goes to the land of Nod, east of Eden. His descendants
      begin cities, music and metalwork, and Eve has another son, Seth.
    sections:
      - { verse: 1, title: Cain and Abel, aliases: [the first murder, my brother's keeper] }
      - { verse: 11, title: The mark of Cain }
      - { verse: 17, title: Cain's descendants and Lamech's boast }
      - { verse: 25, title: Seth is born }
  - chapter: 5
    summary: >-
      A family tree runs through ten generations from Adam, who lives 930 years, to Noah. Enoch walks with
      God and is taken without dying. His son Methuselah lives 969 years, the oldest person in the Bible.
    sections:
      - { verse: 1, title: Adam's family tree }
      - { verse: 21, title: Enoch walks with God }
      - { verse: 25, title: 'Methuselah, Lamech and Noah' }
  - chapter: 6
    summary: >-
      In the days of the Nephilim, or giants, the earth fills with violence and God grieves that he made
      people. He tells Noah to build an ark of gopher wood, 300 cubits long, to carry his family and pairs
      of every animal through a flood.
    sections:
      - { verse: 1, title: The sons of God and the Nephilim, aliases: [the giants] }
      - { verse: 5, title: God grieves over human evil }
      - { verse: 9, title: Noah's ark, aliases: [Noah builds the ark] }
  - chapter: 7
    summary: >-
      Noah, aged 600, enters the ark with his wife, his sons Shem, Ham and Japheth, their wives and the
      animals. Rain falls for forty days and forty nights, and everything on dry land dies. The water
      covers the earth for 150 days.
    sections:
      - { verse: 1, title: The animals go in two by two }
      - { verse: 11, title: The great flood, aliases: [Noah's flood, the deluge] }
  - chapter: 8
    summary: >-
      The flood goes down and the ark comes to rest on the mountains of Ararat. Noah sends out a raven and
      then a dove, which returns with an olive leaf. He leaves the ark and builds an altar, and God
      promises that seedtime and harvest will continue.
    sections:
      - { verse: 1, title: The ark rests on Ararat }
      - { verse: 6, title: The raven and the dove, aliases: [the olive branch] }
      - { verse: 13, title: Leaving the ark }
      - { verse: 20, title: Noah's altar }
  - chapter: 9
    summary: >-
      God blesses Noah's family, allows them to eat meat and forbids murder. He gives the rainbow as the
      sign of his covenant, or binding promise, never to flood the whole earth again. Later Noah gets
      drunk, is shamed by Ham and curses Ham's son Canaan.
    sections:
      - { verse: 1, title: A new start for humanity }
      - { verse: 8, title: The rainbow, aliases: [God's covenant with Noah] }
      - { verse: 18, title: Noah's drunkenness, aliases: [the curse of Canaan, the curse of Ham] }
  - chapter: 10
    summary: >-
      The peoples of the known world are traced to Noah's sons Japheth, Ham and Shem. Among them is Nimrod,
      a mighty hunter whose kingdom begins at Babel.
    sections:
      - { verse: 1, title: The table of nations }
      - { verse: 6, title: Ham's descendants and Nimrod }
      - { verse: 21, title: Shem's descendants }
  - chapter: 11
    summary: >-
      People who share one language build a city and a tower to make a name for themselves, so God confuses
      their speech and scatters them from Babel. Shem's line leads to Terah, who takes his son Abram, Sarai
      and Lot from Ur to Haran.
    sections:
      - { verse: 1, title: The tower of Babel, aliases: [the confusion of languages] }
      - { verse: 10, title: Shem's line }
      - { verse: 27, title: Terah's family leaves Ur }
  - chapter: 12
    summary: >-
      God calls Abram, later named Abraham, to leave his country, promising to make him a great nation and
      bless all peoples through him. At seventy-five he sets out for Canaan with Sarai and Lot. A famine
      drives him to Egypt, where he tells Pharaoh that his wife is his sister.
    sections:
      - { verse: 1, title: The call of Abraham, aliases: [the call of Abram] }
      - { verse: 10, title: Abram and Sarai in Egypt }
  - chapter: 13
    summary: >-
      Abram and his nephew Lot part because their herdsmen quarrel over grazing. Lot chooses the
      well-watered Jordan plain near Sodom. God promises Abram all the land he can see, and he settles at
      Hebron.
    sections:
      - { verse: 1, title: Abram and Lot part ways }
      - { verse: 14, title: All the land you can see }
  - chapter: 14
    summary: >-
      Four eastern kings defeat five local kings and carry Lot off from Sodom. Abram rescues him with 318
      men. Melchizedek, priest and king of Salem, brings bread and wine and blesses Abram, who gives him a
      tenth of everything.
    sections:
      - { verse: 1, title: The war of the kings }
      - { verse: 13, title: Abram rescues Lot }
      - { verse: 17, title: Melchizedek blesses Abram, aliases: [the first tithe] }
  - chapter: 15
    summary: >-
      God promises childless Abram descendants as many as the stars; he believes, and God counts it as
      righteousness. God foretells four hundred years of oppression in a foreign land. A smoking pot and a
      flaming torch pass between divided animals to seal the covenant.
    sections:
      - { verse: 1, title: Count the stars }
      - { verse: 7, title: God's covenant with Abraham, aliases: [the covenant of the pieces, the Abrahamic covenant] }
  - chapter: 16
    summary: >-
      Unable to conceive, Sarai gives her Egyptian slave Hagar to Abram, then treats her so harshly that
      she runs away. The angel of the Lord finds Hagar at a desert spring, and she names God as the one who
      sees her. She returns and gives birth to Ishmael.
    sections:
      - { verse: 1, title: Sarai and Hagar }
      - { verse: 7, title: The God who sees me, aliases: [El Roi] }
      - { verse: 15, title: Ishmael is born }
  - chapter: 17
    summary: >-
      God changes Abram's name to Abraham and Sarai's to Sarah, and gives circumcision as the sign of his
      covenant. Abraham, aged ninety-nine, laughs at the promise of a son called Isaac. God promises to
      bless Ishmael too.
    sections:
      - { verse: 1, title: Abram becomes Abraham }
      - { verse: 9, title: The sign of circumcision }
      - { verse: 15, title: Sarai becomes Sarah }
      - { verse: 23, title: Abraham's household is circumcised }
  - chapter: 18
    summary: >-
      Abraham welcomes three visitors at the oaks of Mamre, and Sarah laughs on hearing that she will have
      a son in old age. Abraham then bargains with the Lord, who agrees to spare Sodom if ten righteous
      people live there.
    sections:
      - { verse: 1, title: Abraham's three visitors, aliases: [the hospitality of Abraham] }
      - { verse: 9, title: Sarah laughs }
      - { verse: 16, title: Abraham bargains for Sodom }
  - chapter: 19
    summary: >-
      The men of Sodom try to rape two angels staying with Lot. The angels pull his family out before fire
      and sulphur destroy Sodom and Gomorrah, but Lot's wife looks back and becomes a pillar of salt. His
      daughters get him drunk and bear his sons, the ancestors of Moab and Ammon.
    sections:
      - { verse: 1, title: Two angels visit Lot }
      - { verse: 12, title: Sodom and Gomorrah, aliases: [fire and brimstone] }
      - { verse: 26, title: Lot's wife, aliases: [the pillar of salt] }
      - { verse: 30, title: Lot and his daughters }
  - chapter: 20
    summary: >-
      In Gerar, Abraham again says that Sarah is his sister, and King Abimelech takes her. Warned by God in
      a dream, Abimelech returns her untouched, and Abraham prays for his household to be healed.
    sections:
      - { verse: 1, title: Abraham deceives Abimelech }
      - { verse: 8, title: Sarah is returned }
  - chapter: 21
    summary: >-
      Sarah gives birth to Isaac, whose name means laughter, when Abraham is a hundred. Hagar and Ishmael
      are sent into the desert, where God hears the boy crying and shows her a well. Abraham and Abimelech
      make a treaty at Beersheba.
    sections:
      - { verse: 1, title: The birth of Isaac }
      - { verse: 8, title: Hagar and Ishmael in the desert }
      - { verse: 22, title: The well of Beersheba }
  - chapter: 22
    summary: >-
      God tests Abraham by telling him to sacrifice his son Isaac on a mountain in Moriah. An angel stops
      him as he takes the knife, and a ram caught in a thicket is offered instead. Abraham names the place
      for the Lord who provides.
    sections:
      - { verse: 1, title: Abraham and Isaac, aliases: [the binding of Isaac, the sacrifice of Isaac, the Akedah] }
      - { verse: 13, title: The ram in the thicket, aliases: [Jehovah Jireh] }
      - { verse: 20, title: Nahor's children }
  - chapter: 23
    summary: >-
      Sarah dies at Hebron, aged 127. Abraham buys the cave of Machpelah from Ephron the Hittite for four
      hundred shekels of silver and buries her there.
    sections:
      - { verse: 1, title: Abraham mourns Sarah }
      - { verse: 3, title: The cave of Machpelah, aliases: [the tomb of the patriarchs] }
  - chapter: 24
    summary: >-
      Abraham sends his servant back to his relatives to find a wife for Isaac. The servant prays for a
      sign, and Rebekah (Rebecca) comes to the well and waters his camels. She agrees to go, and Isaac
      marries her and loves her.
    sections:
      - { verse: 1, title: A wife for Isaac }
      - { verse: 10, title: Rebekah at the well }
      - { verse: 29, title: The servant in Laban's house }
      - { verse: 62, title: Isaac and Rebekah }
  - chapter: 25
    summary: >-
      Abraham marries Keturah, dies at 175 and is buried by Isaac and Ishmael. Rebekah has twins, Esau and
      Jacob. Esau comes home hungry and sells his birthright, the eldest son's share, for a bowl of lentil
      stew.
    sections:
      - { verse: 1, title: Abraham's last years }
      - { verse: 12, title: Ishmael's twelve sons }
      - { verse: 19, title: The twins Jacob and Esau }
      - { verse: 29, title: Esau sells his birthright, aliases: [a mess of pottage] }
  - chapter: 26
    summary: >-
      God repeats Abraham's promise to Isaac, who passes Rebekah off as his sister in Gerar. He grows rich,
      reopens his father's wells and moves on from each quarrel until he finds room at Rehoboth. Abimelech
      makes peace with him at Beersheba.
    sections:
      - { verse: 1, title: Isaac in Gerar }
      - { verse: 12, title: Isaac's wells }
      - { verse: 26, title: Peace with Abimelech }
      - { verse: 34, title: Esau's Hittite wives }
  - chapter: 27
    summary: >-
      Coached by Rebekah, Jacob wears goatskins and Esau's clothes to trick his blind father Isaac into
      blessing him. Esau weeps bitterly and plans to kill him, so Rebekah tells Jacob to flee to her
      brother Laban.
    sections:
      - { verse: 1, title: Jacob steals Esau's blessing, aliases: [Jacob deceives Isaac] }
      - { verse: 30, title: Esau's bitter cry }
      - { verse: 41, title: Esau plans revenge }
  - chapter: 28
    summary: >-
      Isaac sends Jacob to Laban to find a wife. Sleeping with a stone for a pillow, Jacob dreams of a
      ladder to heaven with angels going up and down, and God promises to stay with him. He names the place
      Bethel and vows to give God a tenth.
    sections:
      - { verse: 1, title: Jacob is sent away }
      - { verse: 10, title: Jacob's ladder, aliases: [Jacob's dream at Bethel, the stairway to heaven] }
      - { verse: 18, title: Jacob's vow }
  - chapter: 29
    summary: >-
      Jacob meets Rachel at a well and works seven years to marry her, but Laban swaps in her older sister
      Leah on the wedding night. He marries Rachel too, for seven more years of work. Unloved Leah bears
      Reuben, Simeon, Levi and Judah.
    sections:
      - { verse: 1, title: Jacob meets Rachel }
      - { verse: 15, title: Laban tricks Jacob, aliases: [Rachel and Leah] }
      - { verse: 31, title: Leah's first four sons }
  - chapter: 30
    summary: >-
      Rachel and Leah compete for children, drawing in their servants Bilhah and Zilpah. Dan, Naphtali,
      Gad, Asher, Issachar, Zebulun and Dinah are born, and at last Rachel has Joseph. Jacob outwits Laban
      by breeding speckled and spotted flocks.
    sections:
      - { verse: 1, title: The rival sisters }
      - { verse: 14, title: The mandrakes }
      - { verse: 22, title: Joseph is born }
      - { verse: 25, title: Jacob's speckled flocks }
  - chapter: 31
    summary: >-
      After twenty years Jacob secretly leaves Laban, and Rachel steals her father's household gods. Laban
      catches up but fails to find the idols, which she is sitting on. The two men set up a heap of stones
      at Mizpah as a boundary and witness.
    sections:
      - { verse: 1, title: Jacob runs from Laban }
      - { verse: 22, title: The stolen household gods }
      - { verse: 43, title: The Mizpah covenant }
  - chapter: 32
    summary: >-
      Hearing that Esau is coming with four hundred men, Jacob prays and sends gifts ahead. By the Jabbok
      river he wrestles all night with a mysterious man, who injures his hip, blesses him and renames him
      Israel. He calls the place Peniel, because he has seen God face to face.
    sections:
      - { verse: 1, title: Jacob fears Esau }
      - { verse: 9, title: A prayer and a present }
      - { verse: 22, title: Jacob wrestles with God, aliases: [Jacob wrestles the angel, Jacob becomes Israel] }
  - chapter: 33
    summary: >-
      Jacob bows seven times, but Esau runs to embrace him and the brothers weep. Esau returns to Seir, and
      Jacob buys land near Shechem and builds an altar.
    sections:
      - { verse: 1, title: Jacob and Esau are reconciled }
      - { verse: 17, title: Jacob settles at Shechem }
  - chapter: 34
    summary: >-
      Shechem, a local prince, rapes Jacob's daughter Dinah and then asks to marry her. Her brothers trick
      the men of the town into being circumcised, and Simeon and Levi kill them while they are recovering.
    sections:
      - { verse: 1, title: The rape of Dinah }
      - { verse: 13, title: The brothers' false bargain }
      - { verse: 25, title: Simeon and Levi take revenge }
  - chapter: 35
    summary: >-
      Jacob buries his household's idols and returns to Bethel, where God confirms his name Israel. Rachel
      dies giving birth to Benjamin near Bethlehem. Jacob's twelve sons are listed, and Isaac dies at 180.
    sections:
      - { verse: 1, title: Back to Bethel }
      - { verse: 16, title: Rachel dies as Benjamin is born }
      - { verse: 23, title: The twelve sons of Jacob }
      - { verse: 27, title: Isaac dies }
  - chapter: 36
    summary: >-
      Esau moves his family and herds to the hill country of Seir and becomes the ancestor of the Edomites.
      His descendants are listed, with the chiefs and kings of Edom.
    sections:
      - { verse: 1, title: Esau's family }
      - { verse: 20, title: The Horites of Seir }
      - { verse: 31, title: Edom's kings and chiefs }
  - chapter: 37
    summary: >-
      Jacob gives his favourite son Joseph a coat of many colours, and Joseph dreams that his family will
      bow to him. His jealous brothers throw him in a pit and sell him to traders for twenty pieces of
      silver. They dip the coat in goat's blood so that Jacob thinks he is dead.
    sections:
      - { verse: 1, title: Joseph's coat of many colours }
      - { verse: 5, title: Joseph's dreams }
      - { verse: 12, title: Joseph is sold into slavery }
      - { verse: 29, title: The bloodstained coat }
  - chapter: 38
    summary: >-
      Tamar is widowed by Judah's sons Er and Onan, and Judah withholds his third son from her. She
      disguises herself as a prostitute and becomes pregnant by Judah, who admits that she is more in the
      right than he is. She bears twins, Perez and Zerah.
    sections:
      - { verse: 1, title: Er and Onan }
      - { verse: 12, title: Judah and Tamar }
      - { verse: 27, title: Perez and Zerah }
  - chapter: 39
    summary: >-
      As a slave in Egypt, Joseph is put in charge of the house of Potiphar, captain of the guard.
      Potiphar's wife tries to seduce him and falsely accuses him when he runs away. He is jailed, and the
      Lord is with him there too.
    sections:
      - { verse: 1, title: Joseph serves Potiphar }
      - { verse: 7, title: Joseph and Potiphar's wife }
      - { verse: 20, title: Joseph in prison }
  - chapter: 40
    summary: >-
      In prison Joseph interprets the dreams of Pharaoh's cupbearer and baker. Three days later the
      cupbearer is restored and the baker executed, as he said. The cupbearer forgets him.
    sections:
      - { verse: 1, title: The cupbearer and the baker, aliases: [the butler and the baker] }
      - { verse: 20, title: Joseph is forgotten }
  - chapter: 41
    summary: >-
      Pharaoh dreams of seven fat cows eaten by seven thin ones, and of good and withered ears of grain.
      Joseph explains that seven years of plenty will be followed by seven of famine, and at thirty is made
      second in command of Egypt. He stores grain, marries Asenath and has two sons, Manasseh and Ephraim.
    sections:
      - { verse: 1, title: Pharaoh's dreams, aliases: [seven fat cows and seven thin cows] }
      - { verse: 14, title: Joseph explains the dreams }
      - { verse: 37, title: Joseph becomes ruler of Egypt }
      - { verse: 53, title: The famine begins }
  - chapter: 42
    summary: >-
      Ten of Joseph's brothers come to Egypt for grain and bow without recognising him. He calls them
      spies, keeps Simeon and demands to see Benjamin. They are terrified to find their money back in their
      sacks.
    sections:
      - { verse: 1, title: Joseph's brothers come for grain }
      - { verse: 25, title: The money in the sacks }
  - chapter: 43
    summary: >-
      Judah guarantees Benjamin's safety, and Jacob at last lets him go to Egypt. Joseph weeps in private
      at the sight of his younger brother, then gives a feast at which Benjamin gets five times as much as
      the rest.
    sections:
      - { verse: 1, title: Jacob lets Benjamin go }
      - { verse: 16, title: Dinner at Joseph's house }
  - chapter: 44
    summary: >-
      Joseph tests his brothers by hiding his silver cup in Benjamin's sack. When it is found, Judah offers
      to become a slave in Benjamin's place to spare their father the grief.
    sections:
      - { verse: 1, title: The silver cup }
      - { verse: 18, title: Judah pleads for Benjamin }
  - chapter: 45
    summary: >-
      Weeping aloud, Joseph tells his brothers who he is and says that God sent him ahead to save lives.
      Pharaoh invites the whole family to Egypt, and Jacob can hardly believe that his son is alive.
    sections:
      - { verse: 1, title: Joseph reveals himself to his brothers }
      - { verse: 16, title: Pharaoh's invitation }
      - { verse: 25, title: Jacob hears the news }
  - chapter: 46
    summary: >-
      At Beersheba God tells Jacob not to fear going down to Egypt. His family, seventy in all, is listed,
      and he is reunited with Joseph in Goshen.
    sections:
      - { verse: 1, title: Jacob moves to Egypt }
      - { verse: 8, title: The family of seventy }
      - { verse: 28, title: Jacob and Joseph are reunited }
  - chapter: 47
    summary: >-
      Jacob blesses Pharaoh, and the family settles in Goshen. As the famine deepens, Joseph takes the
      Egyptians' money, livestock, land and freedom for Pharaoh in exchange for grain. Jacob makes Joseph
      swear to bury him in Canaan.
    sections:
      - { verse: 1, title: Jacob meets Pharaoh }
      - { verse: 13, title: Joseph buys Egypt for Pharaoh }
      - { verse: 27, title: Jacob's last wish }
  - chapter: 48
    summary: >-
      The dying Jacob adopts Joseph's two sons as his own. He crosses his hands to give the greater
      blessing to Ephraim, the younger, ahead of Manasseh.
    sections:
      - { verse: 1, title: Jacob adopts Joseph's sons }
      - { verse: 8, title: The blessing of Ephraim and Manasseh }
  - chapter: 49
    summary: >-
      Jacob speaks over each of his twelve sons, the ancestors of the twelve tribes of Israel. Judah is a
      lion from whom the sceptre will not depart, and Joseph a fruitful branch. Jacob asks to be buried at
      Machpelah, and dies.
    sections:
      - { verse: 1, title: Jacob blesses his twelve sons }
      - { verse: 8, title: The lion of Judah }
      - { verse: 13, title: Words for the other sons }
      - { verse: 29, title: Jacob dies }
  - chapter: 50
    summary: >-
      Joseph has Jacob embalmed and buries him in Canaan. He reassures his frightened brothers that God
      intended for good what they intended for harm. He dies at 110, asking that his bones be carried to
      the promised land.
    sections:
      - { verse: 1, title: Jacob's funeral }
      - { verse: 15, title: Joseph forgives his brothers, aliases: [God meant it for good] }
      - { verse: 22, title: Joseph dies }
