book: Ezekiel
introduction: >-
  Ezekiel holds the visions and messages of a priest who was deported to Babylon in 597 BC and prophesied there from about 593 to 571. Most scholars trace the bulk of the book to him, with some later editing. His fellow exiles expected to go home soon, and he had to tell them, often by strange acted signs, that Jerusalem would fall. Chapters 1 to 24 give that warning and show God's glory leaving the temple; some of their images are violent and sexually explicit. Chapters 25 to 32 address other nations. Once the city has fallen, his message turns to hope: a true shepherd, a new heart, dry bones brought to life and a temple to which the glory returns. Throughout, God acts so that people will know who he is.
references: [Ezekiel 36:26-27, Ezekiel 37:4-5, Ezekiel 34:15-16]
chapters:
  - chapter: 1
    summary: >-
      Among the exiles by the Kebar, or Chebar, river in Babylon, Ezekiel sees a fiery storm. In it are four winged creatures with the faces of a man, lion, ox and eagle, beside wheels within wheels full of eyes. Above them is a sapphire throne and the rainbow-bright glory of the Lord.
    sections:
      - { verse: 1, title: The four living creatures, aliases: [Ezekiel's vision] }
      - { verse: 15, title: A wheel within a wheel, aliases: [Ezekiel's wheel] }
      - { verse: 22, title: The sapphire throne }
  - chapter: 2
    summary: >-
      God calls Ezekiel son of man, and the Spirit sets him on his feet. He is sent to rebellious Israel and must speak without fear whether they listen or not. A hand holds out a scroll covered with words of mourning.
    sections:
      - { verse: 1, title: The call of Ezekiel }
      - { verse: 8, title: A scroll of sorrows }
  - chapter: 3
    summary: >-
      Ezekiel eats the scroll, which tastes as sweet as honey, then sits stunned among the exiles for seven days. God makes him a watchman, responsible for giving warning. He will be unable to speak except when God gives him a message.
    sections:
      - { verse: 1, title: Ezekiel eats the scroll }
      - { verse: 16, title: The watchman }
      - { verse: 22, title: Shut in and silent }
  - chapter: 4
    summary: >-
      Ezekiel draws Jerusalem on a clay brick and acts out a siege against it. He must lie on his left side for 390 days for Israel and on his right for forty for Judah. He lives on rationed water and mixed-grain bread baked over dung.
    sections:
      - { verse: 1, title: The model siege }
      - { verse: 4, title: Ezekiel lies on his side }
      - { verse: 9, title: Siege rations, aliases: [Ezekiel bread] }
  - chapter: 5
    summary: >-
      Ezekiel shaves his head and beard with a sword, burns a third of the hair, strikes a third and scatters a third. A few strands are tucked into his robe. So Jerusalem, worse than the nations around it, will suffer famine, war and exile.
    sections:
      - { verse: 1, title: The razor and the hair }
      - { verse: 5, title: This is Jerusalem }
  - chapter: 6
    summary: >-
      Ezekiel prophesies to the mountains of Israel, where the idol shrines stand. Their altars will be smashed and their worshippers killed. Survivors in exile will remember God and how their unfaithfulness grieved him.
    sections:
      - { verse: 1, title: The high places will fall }
      - { verse: 8, title: Survivors will remember }
  - chapter: 7
    summary: >-
      The end has come for the land of Israel. Buying and selling no longer matter, and people throw their useless silver into the streets. Prophet, priest and king will have no answer.
    sections:
      - { verse: 1, title: The end has come }
      - { verse: 14, title: Silver in the streets }
      - { verse: 23, title: No word and no peace }
  - chapter: 8
    summary: >-
      In a vision Ezekiel is carried by his hair to the temple in Jerusalem. He sees an idol at the gate, seventy elders worshipping images in a secret room, and women weeping for the god Tammuz. Twenty-five men bow to the sun with their backs to the sanctuary.
    sections:
      - { verse: 1, title: An idol at the temple gate }
      - { verse: 7, title: The secret room }
      - { verse: 14, title: Tammuz and the sun }
  - chapter: 9
    summary: >-
      A man in linen with a writing kit marks the foreheads of all who grieve over the city's sins. Six executioners kill the rest, starting at the sanctuary. Ezekiel falls on his face and pleads for what is left of Israel.
    sections:
      - { verse: 1, title: The mark on the forehead }
      - { verse: 5, title: Judgement begins at the sanctuary }
  - chapter: 10
    summary: >-
      The man in linen takes burning coals from among the cherubim to scatter over Jerusalem. Ezekiel recognises the creatures and wheels he saw by the river. The Lord's glory leaves the temple doorway and moves to the east gate.
    sections:
      - { verse: 1, title: Coals over the city }
      - { verse: 9, title: The cherubim and the wheels }
      - { verse: 18, title: The glory leaves the temple }
  - chapter: 11
    summary: >-
      Jerusalem's leaders think they are as safe as meat in a pot, and one of them, Pelatiah, dies as Ezekiel prophesies. God promises to be a sanctuary for the exiles and to give them a heart of flesh. His glory leaves the city for the mountain to its east.
    sections:
      - { verse: 1, title: Meat in the pot }
      - { verse: 14, title: A sanctuary in exile }
      - { verse: 22, title: The glory leaves the city }
  - chapter: 12
    summary: >-
      Ezekiel packs a bag and digs through a wall at dusk, showing how Jerusalem's prince will be taken to Babylon yet never see it. He trembles as he eats. People say that his visions are for the distant future, but God will delay no longer.
    sections:
      - { verse: 1, title: Packed for exile }
      - { verse: 17, title: Eating in fear }
      - { verse: 21, title: No more delay }
  - chapter: 13
    summary: >-
      Prophets who invent messages of peace are like men whitewashing a flimsy wall that a storm will flatten. Women who sell magic charms are trapping people's lives for scraps of bread. God will free his people from both.
    sections:
      - { verse: 1, title: The whitewashed wall }
      - { verse: 17, title: Sellers of charms }
  - chapter: 14
    summary: >-
      Elders come to consult God with idols set up in their hearts, and are told to turn back. Even Noah, Daniel and Job could save only themselves in such a land. Sword, famine, wild animals and plague are coming, though some will survive.
    sections:
      - { verse: 1, title: Idols in the heart }
      - { verse: 12, title: "Noah, Daniel and Job" }
  - chapter: 15
    summary: >-
      The wood of a vine is no good even for making a peg, and less so once it is charred. Jerusalem is like that wood. Because of its unfaithfulness it will go from one fire into another.
    sections:
      - { verse: 1, title: Vine wood for the fire }
  - chapter: 16
    summary: >-
      Jerusalem is pictured as an abandoned baby whom God rescued, married and made a queen, and who then gave herself to every passer-by. She is worse than her sisters Samaria and Sodom, whose sin was pride, plenty and neglect of the poor. After severe judgement God will forgive her and make an everlasting covenant.
    sections:
      - { verse: 1, title: The abandoned baby }
      - { verse: 15, title: The unfaithful queen }
      - { verse: 44, title: Her sisters Samaria and Sodom, aliases: [the sin of Sodom] }
      - { verse: 60, title: A covenant remembered }
  - chapter: 17
    summary: >-
      A riddle about two eagles and a vine describes how King Zedekiah broke his oath to Babylon by turning to Egypt. He will die in Babylon for it. God will plant a tender cedar shoot of his own, where every kind of bird will nest.
    sections:
      - { verse: 1, title: The eagles and the vine }
      - { verse: 11, title: A broken oath }
      - { verse: 22, title: The tender cedar shoot }
  - chapter: 18
    summary: >-
      The exiles say that they are suffering for their parents' sins, but God judges each person for their own life. A wicked person who turns will live, and a good one who turns to evil will die. He takes no pleasure in anyone's death and urges them to turn.
    sections:
      - { verse: 1, title: Sour grapes, aliases: [the soul that sins shall die] }
      - { verse: 5, title: "Father, son and grandson" }
      - { verse: 21, title: Turn and live }
  - chapter: 19
    summary: >-
      Ezekiel sings a funeral song for Judah's kings. A lioness rears two cubs, and one is dragged to Egypt and the other caged and taken to Babylon. Their mother is also a vine, now uprooted, with no branch left for a sceptre.
    sections:
      - { verse: 1, title: The lioness and her cubs }
      - { verse: 10, title: The uprooted vine }
  - chapter: 20
    summary: >-
      God retells Israel's history as repeated rebellion in Egypt, in the desert and in the land. Each time he held back for the sake of his name. He will lead them through a new exodus and purify them, but first a fire will sweep the south.
    sections:
      - { verse: 1, title: A history of rebellion }
      - { verse: 27, title: Idols in the promised land }
      - { verse: 33, title: A new exodus }
      - { verse: 45, title: Fire in the southern forest }
  - chapter: 21
    summary: >-
      God's sword is sharpened and drawn against Jerusalem. At a fork in the road the king of Babylon consults his omens and chooses that city. The crown will be removed until its rightful owner comes, and Ammon too will be judged.
    sections:
      - { verse: 1, title: The drawn sword }
      - { verse: 18, title: The king at the crossroads }
      - { verse: 28, title: A sword for Ammon }
  - chapter: 22
    summary: >-
      Jerusalem is charged with bloodshed, bribery, sexual abuse and cheating foreigners, orphans and widows. It will be melted like scrap in a furnace. God looked among its princes, priests, prophets and people for someone to stand in the gap, and found no one.
    sections:
      - { verse: 1, title: The city of blood }
      - { verse: 17, title: Dross in the furnace }
      - { verse: 23, title: Standing in the gap }
  - chapter: 23
    summary: >-
      In a deliberately shocking story, Samaria and Jerusalem are two sisters, Oholah and Oholibah, who lust after Assyria, Babylon and Egypt. Their affairs stand for foreign alliances and idol worship. Their lovers turn on them, and the younger must drink her sister's cup.
    sections:
      - { verse: 1, title: Oholah and Oholibah, aliases: [Aholah and Aholibah] }
      - { verse: 22, title: Her sister's cup }
      - { verse: 36, title: Both sisters judged }
  - chapter: 24
    summary: >-
      On the day the siege of Jerusalem begins, Ezekiel compares the city to a corroded pot on the fire. His wife, the delight of his eyes, dies, and he is told not to mourn openly. The exiles will be just as stunned when the temple falls.
    sections:
      - { verse: 1, title: The rusty cooking pot }
      - { verse: 15, title: The death of Ezekiel's wife }
  - chapter: 25
    summary: >-
      Ammon cheered when the temple was ruined, and Moab sneered that Judah was like any other nation. Edom and the Philistines took revenge. All four neighbours will be judged and will know that God is the Lord.
    sections:
      - { verse: 1, title: Ammon's gloating }
      - { verse: 8, title: Moab's sneer }
      - { verse: 12, title: Edom's revenge }
      - { verse: 15, title: The Philistines' old hatred }
  - chapter: 26
    summary: >-
      Tyre hopes to profit from Jerusalem's fall, so nations will come against it like waves. Nebuchadnezzar will besiege it, and it will become a bare rock for drying nets. The rulers of the coast will tremble and mourn.
    sections:
      - { verse: 1, title: "Tyre, a bare rock" }
      - { verse: 7, title: Nebuchadnezzar's siege }
      - { verse: 15, title: The coastlands tremble }
  - chapter: 27
    summary: >-
      Tyre is pictured as a magnificent ship built from the finest materials. Its trading partners and cargoes are listed, from Tarshish to Sheba. An east wind wrecks it on the open sea, and sailors weep on the shore.
    sections:
      - { verse: 1, title: The good ship Tyre }
      - { verse: 12, title: Her trade and cargo }
      - { verse: 26, title: Wrecked by the east wind }
  - chapter: 28
    summary: >-
      The ruler of Tyre claims to be a god and will die like a man. He is mourned as a perfect cherub in Eden cast out for pride, words that many Christians also apply to Satan. Sidon will be judged, and Israel will live in safety.
    sections:
      - { verse: 1, title: The prince who played god }
      - { verse: 11, title: The king of Tyre in Eden, aliases: [the anointed cherub] }
      - { verse: 20, title: Sidon judged and Israel safe }
  - chapter: 29
    summary: >-
      Pharaoh is a river monster who boasts that he made the Nile, and God will haul him out with hooks. Egypt will lie waste for forty years and return as a minor kingdom. Nebuchadnezzar will have it as wages for his unrewarded siege of Tyre.
    sections:
      - { verse: 1, title: The monster in the Nile }
      - { verse: 13, title: A lowly kingdom }
      - { verse: 17, title: Wages for Babylon's army }
  - chapter: 30
    summary: >-
      A day of clouds is coming for Egypt and its allies. Its idols and great cities, including Memphis and Thebes, will fall. God will break Pharaoh's arms and put his own sword in the king of Babylon's hand.
    sections:
      - { verse: 1, title: Egypt's day of clouds }
      - { verse: 13, title: City after city }
      - { verse: 20, title: Pharaoh's broken arms }
  - chapter: 31
    summary: >-
      Pharaoh is told to consider Assyria, once a cedar so tall that the trees of Eden envied it. It grew proud, was cut down and sank to the world of the dead. The same will happen to him.
    sections:
      - { verse: 1, title: The great cedar }
      - { verse: 10, title: The cedar felled }
  - chapter: 32
    summary: >-
      Ezekiel sings a lament for Pharaoh, a sea monster caught in God's net as the sky goes dark. Egypt goes down to the grave. There lie Assyria, Elam, Meshech, Tubal and Edom, all of whom once spread terror.
    sections:
      - { verse: 1, title: The monster in the net }
      - { verse: 17, title: Empires in the grave }
  - chapter: 33
    summary: >-
      Ezekiel is again made a watchman, for God wants the wicked to turn and live. A survivor brings news that Jerusalem has fallen, and the prophet's speech is restored. People enjoy listening to him as they would a singer, but do nothing.
    sections:
      - { verse: 1, title: The watchman's trumpet }
      - { verse: 10, title: No pleasure in their death }
      - { verse: 21, title: News of Jerusalem's fall }
      - { verse: 30, title: Only a lovely song }
  - chapter: 34
    summary: >-
      Israel's shepherds have fed themselves and neglected the flock. God himself will search for the lost, bind up the injured and protect the weak from the strong. He will give them one shepherd, his servant David, and showers of blessing.
    sections:
      - { verse: 1, title: Shepherds who feed themselves }
      - { verse: 11, title: God seeks his sheep }
      - { verse: 17, title: Fat sheep and thin }
      - { verse: 23, title: Showers of blessing }
  - chapter: 35
    summary: >-
      Mount Seir, which is Edom, nursed an old hatred and attacked Israel in its disaster. It planned to seize the land and rejoiced at its ruin. God heard the boasting and will make Edom desolate in turn.
    sections:
      - { verse: 1, title: Mount Seir's old hatred }
      - { verse: 10, title: God heard the boasting }
  - chapter: 36
    summary: >-
      The mountains of Israel will be farmed and lived in again. For the sake of his holy name God will gather his people, wash them, replace their heart of stone with a heart of flesh and put his Spirit in them. The ruined land will become like Eden.
    sections:
      - { verse: 1, title: Good news for the mountains }
      - { verse: 16, title: For my holy name }
      - { verse: 25, title: A new heart and spirit, aliases: [a heart of stone] }
      - { verse: 33, title: Like the garden of Eden }
  - chapter: 37
    summary: >-
      Ezekiel prophesies to a valley of dry bones, which come together, receive breath and stand up as a vast army. So God will bring hopeless Israel back to life and home. Two sticks joined in his hand show Judah and Israel united under one king.
    sections:
      - { verse: 1, title: The valley of dry bones }
      - { verse: 15, title: The two sticks }
  - chapter: 38
    summary: >-
      In a distant time Gog, of the land of Magog, will lead many nations from the north against a peaceful Israel. God will meet him with earthquake, hail and fire. Christians differ over whether this is a particular future war or a picture of evil's last defeat.
    sections:
      - { verse: 1, title: Gog and Magog }
      - { verse: 14, title: A cloud over the land }
      - { verse: 18, title: God fights for Israel }
  - chapter: 39
    summary: >-
      Gog's army falls on the mountains of Israel. Its weapons provide firewood for seven years, burying the dead takes seven months, and birds feast on the fallen. God will pour out his Spirit on his people and never hide his face again.
    sections:
      - { verse: 1, title: The defeat of Gog }
      - { verse: 9, title: Cleansing the land }
      - { verse: 17, title: The feast of the birds }
      - { verse: 21, title: No longer hidden }
  - chapter: 40
    summary: >-
      In the twenty-fifth year of exile Ezekiel is taken in a vision to a high mountain in Israel. A man shining like bronze measures a new temple with a rod. They go through its gates, outer and inner courts and rooms for the priests.
    sections:
      - { verse: 1, title: The man with the measuring rod, aliases: [Ezekiel's temple] }
      - { verse: 17, title: The outer court }
      - { verse: 28, title: The inner court }
      - { verse: 48, title: The temple porch }
  - chapter: 41
    summary: >-
      The man measures the main hall and the Most Holy Place. Three storeys of side rooms surround the building. Its walls and doors are carved with cherubim and palm trees, and a wooden altar stands before the Lord.
    sections:
      - { verse: 1, title: The Most Holy Place }
      - { verse: 5, title: The side rooms }
      - { verse: 16, title: Cherubim and palm trees }
  - chapter: 42
    summary: >-
      Ezekiel is shown rooms to the north and south where priests eat the offerings and leave their holy clothes. The whole site is then measured as a great square. Its wall separates the holy from the ordinary.
    sections:
      - { verse: 1, title: The priests' rooms }
      - { verse: 15, title: The wall around }
  - chapter: 43
    summary: >-
      The glory of God returns from the east and fills the temple, and he says that he will live there for ever. Ezekiel is to describe the plan to the people. The altar's measurements and its seven-day dedication are given.
    sections:
      - { verse: 1, title: The glory returns }
      - { verse: 10, title: Show them the plan }
      - { verse: 13, title: The altar }
  - chapter: 44
    summary: >-
      The east gate must stay shut because the Lord has entered through it. Levites who went after idols are given lesser duties, while Zadok's descendants serve at the altar. The priests have rules for dress, marriage and teaching, and God himself is their inheritance.
    sections:
      - { verse: 1, title: The shut east gate }
      - { verse: 4, title: Who may serve }
      - { verse: 15, title: The sons of Zadok }
  - chapter: 45
    summary: >-
      A holy district is set aside for the temple, priests and Levites, with land for the city and the prince. Princes must stop evicting people and use honest weights. Offerings are laid down for Passover and other festivals.
    sections:
      - { verse: 1, title: The holy district }
      - { verse: 9, title: Honest princes and honest scales }
      - { verse: 13, title: Offerings and festivals }
  - chapter: 46
    summary: >-
      The prince worships at the inner east gate on Sabbaths and new moons, and comes and goes among the people. A lamb is offered every morning. He may not seize anyone's land, and Ezekiel is shown the temple kitchens.
    sections:
      - { verse: 1, title: Sabbaths and new moons }
      - { verse: 16, title: The prince's land }
      - { verse: 19, title: The temple kitchens }
  - chapter: 47
    summary: >-
      Water trickles from the temple and becomes ankle-deep, knee-deep, waist-deep and then a river to swim in. It turns the Dead Sea fresh, and trees on its banks bear fruit monthly and have healing leaves. The land's borders are set, and resident foreigners receive a share.
    sections:
      - { verse: 1, title: The river from the temple }
      - { verse: 13, title: The borders of the land }
      - { verse: 21, title: A share for the foreigner }
  - chapter: 48
    summary: >-
      The twelve tribes each receive a strip of land, with the holy district between Judah and Benjamin. The city has twelve gates named after the tribes. Its name from then on is The Lord Is There.
    sections:
      - { verse: 1, title: The northern tribes }
      - { verse: 8, title: The sacred portion }
      - { verse: 23, title: The southern tribes }
      - { verse: 30, title: The Lord is there, aliases: [Jehovah Shammah] }
