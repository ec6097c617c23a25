book: Exodus
introduction: >-
  Exodus tells how God freed the Israelites from slavery in Egypt and came to live among them. The
  first part runs from the birth of Moses through the ten plagues and the Passover to the Red Sea. At
  Mount Sinai God then makes a covenant, a binding relationship, with the people and gives the Ten
  Commandments. The last part describes the tabernacle, the tent where he will meet them, interrupted
  by the disaster of the golden calf. Tradition names Moses as the author, while many scholars see
  later sources brought together. Those who date the events usually choose the fifteenth or thirteenth
  century BC, and historians debate their scale. Jewish families retell the story each Passover, and
  the New Testament draws on it to explain the death of Jesus.
references: [Exodus 3:14, Exodus 20:2-3, Exodus 34:6-7]
chapters:
  - chapter: 1
    summary: >-
      A new Pharaoh who knows nothing of Joseph fears the growing Israelites and enslaves them. The
      midwives Shiphrah and Puah defy his order to kill the baby boys, so he commands that they be thrown
      into the Nile.
    sections:
      - { verse: 1, title: Slavery in Egypt }
      - { verse: 15, title: The Hebrew midwives, aliases: [Shiphrah and Puah] }
  - chapter: 2
    summary: >-
      Moses' mother hides him in a basket among the reeds of the Nile, where Pharaoh's daughter finds and
      adopts him. As a man he kills an Egyptian and flees to Midian, where he marries Zipporah. God hears
      the slaves groaning.
    sections:
      - { verse: 1, title: Baby Moses in the basket, aliases: [Moses in the bulrushes, the birth of Moses] }
      - { verse: 11, title: Moses kills an Egyptian }
      - { verse: 16, title: Moses and Zipporah }
      - { verse: 23, title: God hears Israel's cry }
  - chapter: 3
    summary: >-
      At Mount Horeb God speaks to Moses from a bush that burns without burning up, and tells him to take
      off his sandals on holy ground. He sends him to bring Israel out of Egypt to a land of milk and
      honey, and gives his name as I AM.
    sections:
      - { verse: 1, title: The burning bush, aliases: [the call of Moses] }
      - { verse: 13, title: God reveals his name, aliases: [I am who I am] }
  - chapter: 4
    summary: >-
      God gives Moses signs, including a staff that becomes a snake, and appoints Aaron as spokesman when
      Moses protests that he speaks badly. On the way to Egypt, Zipporah saves Moses' life by circumcising
      their son. Israel's elders believe the message.
    sections:
      - { verse: 1, title: Moses' staff becomes a snake }
      - { verse: 10, title: Slow of speech }
      - { verse: 18, title: The road back to Egypt }
      - { verse: 24, title: The bridegroom of blood }
      - { verse: 27, title: Aaron joins Moses }
  - chapter: 5
    summary: >-
      Moses and Aaron ask Pharaoh to let God's people go. He refuses and makes the slaves find their own
      straw for the same number of bricks. The foremen blame Moses, who complains to God.
    sections:
      - { verse: 1, title: Let my people go }
      - { verse: 6, title: Bricks without straw }
      - { verse: 20, title: Moses takes the blame }
  - chapter: 6
    summary: >-
      God repeats his promise to free Israel and make them his own, but they are too crushed to listen. A
      family record identifies Moses and Aaron as sons of Amram and Jochebed, of the tribe of Levi.
    sections:
      - { verse: 1, title: God repeats his promise }
      - { verse: 14, title: The family of Moses and Aaron }
      - { verse: 28, title: Moses doubts again }
  - chapter: 7
    summary: >-
      Moses, aged eighty, and Aaron face Pharaoh, and Aaron's staff becomes a snake that swallows those of
      the magicians. Pharaoh's heart stays hard. The first of the ten plagues turns the Nile to blood.
    sections:
      - { verse: 1, title: Sent again to Pharaoh }
      - { verse: 8, title: Aaron's staff and the magicians }
      - { verse: 14, title: The Nile turns to blood, aliases: [the first plague, the ten plagues of Egypt] }
  - chapter: 8
    summary: >-
      The second, third and fourth plagues fill Egypt with frogs, gnats and flies. The magicians admit that
      this is God's doing, but Pharaoh goes back on his word whenever relief comes.
    sections:
      - { verse: 1, title: Frogs, aliases: [the second plague] }
      - { verse: 16, title: Gnats, aliases: [the third plague, the plague of lice] }
      - { verse: 20, title: Flies, aliases: [the fourth plague] }
  - chapter: 9
    summary: >-
      The fifth, sixth and seventh plagues kill Egypt's livestock, cover people with boils and flatten the
      crops with hail. The Israelites in Goshen are spared. Pharaoh admits his sin, then hardens his heart
      again.
    sections:
      - { verse: 1, title: The livestock die, aliases: [the fifth plague] }
      - { verse: 8, title: Boils, aliases: [the sixth plague] }
      - { verse: 13, title: Hail, aliases: [the seventh plague] }
  - chapter: 10
    summary: >-
      In the eighth plague locusts eat whatever the hail has left, and in the ninth darkness covers Egypt
      for three days. Pharaoh tries to bargain, then orders Moses out of his sight.
    sections:
      - { verse: 1, title: Locusts, aliases: [the eighth plague] }
      - { verse: 21, title: Three days of darkness, aliases: [the ninth plague] }
  - chapter: 11
    summary: >-
      God tells the Israelites to ask their neighbours for silver and gold. Moses warns Pharaoh of the
      tenth and last plague: at midnight every firstborn in Egypt will die.
    sections:
      - { verse: 1, title: One more plague }
      - { verse: 4, title: Moses' last warning }
  - chapter: 12
    summary: >-
      Each Israelite household kills a lamb, marks its doorposts with the blood and eats the first Passover
      meal with unleavened bread. At midnight Egypt's firstborn die, and Pharaoh tells the people to go.
      They leave after 430 years.
    sections:
      - { verse: 1, title: The first Passover, aliases: [the Passover lamb] }
      - { verse: 21, title: Blood on the doorposts }
      - { verse: 29, title: The death of the firstborn, aliases: [the tenth plague, the angel of death] }
      - { verse: 33, title: The exodus from Egypt }
      - { verse: 43, title: Who may eat the Passover }
  - chapter: 13
    summary: >-
      Israel is to dedicate every firstborn to God and eat unleavened bread each year, telling the children
      why. Moses takes Joseph's bones along. The Lord leads the way in a pillar of cloud by day and of fire
      by night.
    sections:
      - { verse: 1, title: Remember this day }
      - { verse: 17, title: The pillar of cloud and fire }
  - chapter: 14
    summary: >-
      Pharaoh's chariots trap the Israelites beside the Red Sea. Moses stretches out his hand, God parts
      the water with a strong east wind, and the people cross on dry ground. The sea returns and drowns the
      Egyptian army.
    sections:
      - { verse: 1, title: Pharaoh gives chase }
      - { verse: 13, title: The parting of the Red Sea, aliases: [crossing the Red Sea] }
      - { verse: 23, title: The Egyptian army drowns }
  - chapter: 15
    summary: >-
      Moses and Israel sing of God's victory, and Miriam leads the women with tambourines and dancing. At
      Marah God makes bitter water sweet and calls himself their healer. They camp by the twelve springs of
      Elim.
    sections:
      - { verse: 1, title: The song of the sea, aliases: [the song of Moses] }
      - { verse: 20, title: Miriam's song }
      - { verse: 22, title: The bitter water of Marah, aliases: [Jehovah Rapha] }
  - chapter: 16
    summary: >-
      The hungry people grumble, and God sends quail in the evening and manna, bread from heaven, each
      morning. They gather enough for one day, and double before the Sabbath. They eat manna for forty
      years.
    sections:
      - { verse: 1, title: Manna and quail, aliases: [bread from heaven] }
      - { verse: 22, title: No manna on the Sabbath }
      - { verse: 31, title: A jar of manna }
  - chapter: 17
    summary: >-
      At Rephidim Moses strikes a rock and water flows for the quarrelling people. Joshua then fights the
      Amalekites, and wins as long as Moses' hands are raised, with Aaron and Hur holding them up.
    sections:
      - { verse: 1, title: Water from the rock, aliases: [Massah and Meribah] }
      - { verse: 8, title: Aaron and Hur hold up Moses' hands, aliases: [the battle with Amalek, Jehovah Nissi] }
  - chapter: 18
    summary: >-
      Moses' father-in-law Jethro brings Zipporah and her sons to the camp and praises God for the rescue.
      Seeing Moses worn out by hearing every dispute, he advises him to share the work with honest judges.
    sections:
      - { verse: 1, title: Jethro comes to the camp }
      - { verse: 13, title: Jethro's advice }
  - chapter: 19
    summary: >-
      At Mount Sinai God invites Israel to be his treasured people and a kingdom of priests. On the third
      day he comes down on the mountain in fire, with thunder, smoke and a trumpet blast.
    sections:
      - { verse: 1, title: On eagles' wings }
      - { verse: 10, title: The people get ready }
      - { verse: 16, title: God comes down on Mount Sinai }
  - chapter: 20
    summary: >-
      God gives the Ten Commandments: have no other gods, make no idols, do not misuse his name, keep the
      Sabbath, honour your parents, and do not murder, commit adultery, steal, give false witness or covet.
      The frightened people ask Moses to speak to God for them.
    sections:
      - { verse: 1, title: The Ten Commandments, aliases: [the Decalogue] }
      - { verse: 18, title: The people stand far off }
      - { verse: 22, title: An altar of earth }
  - chapter: 21
    summary: >-
      Hebrew slaves are to go free in the seventh year. Further laws cover murder, kidnapping, injuries and
      dangerous animals, and limit punishment to an eye for an eye.
    sections:
      - { verse: 1, title: Laws on slaves }
      - { verse: 12, title: Killing and injury }
      - { verse: 22, title: An eye for an eye }
      - { verse: 28, title: The goring ox and the open pit }
  - chapter: 22
    summary: >-
      Thieves and those who damage or lose property must pay it back. After laws on seduction, sorcery and
      idolatry, God forbids mistreating foreigners, widows and orphans or charging the poor interest.
    sections:
      - { verse: 1, title: Paying back what is lost }
      - { verse: 16, title: 'Seduction, sorcery and idolatry' }
      - { verse: 21, title: 'Foreigners, widows and the poor' }
      - { verse: 28, title: What is owed to God }
  - chapter: 23
    summary: >-
      Israel must refuse bribes and false reports and help even an enemy's donkey. Land rests in the
      seventh year and workers on the seventh day, and three festivals are kept each year. God promises an
      angel to lead them into Canaan.
    sections:
      - { verse: 1, title: Honest justice }
      - { verse: 10, title: Rest for land and workers }
      - { verse: 14, title: Three festivals a year }
      - { verse: 20, title: An angel to lead the way }
  - chapter: 24
    summary: >-
      The people promise to obey, and Moses seals the covenant by sprinkling them with blood. Seventy
      elders see God and eat in his presence. Moses goes up into the cloud on Sinai for forty days and
      nights.
    sections:
      - { verse: 1, title: The blood of the covenant }
      - { verse: 9, title: The elders see God }
      - { verse: 12, title: Forty days on the mountain }
  - chapter: 25
    summary: >-
      God asks for willing gifts to build a sanctuary so that he can live among his people. He gives the
      design for the ark of the covenant with its mercy seat and cherubim, a table for bread, and a gold
      lampstand with seven lamps.
    sections:
      - { verse: 1, title: Gifts for the sanctuary }
      - { verse: 10, title: The ark of the covenant, aliases: [the mercy seat] }
      - { verse: 23, title: The table of showbread, aliases: [the bread of the Presence] }
      - { verse: 31, title: The golden lampstand, aliases: [the menorah] }
  - chapter: 26
    summary: >-
      The tabernacle is to be a tent of embroidered linen and goat hair over gold-covered acacia frames. A
      veil will divide the Holy Place from the Most Holy Place, where the ark stands.
    sections:
      - { verse: 1, title: The tabernacle and its curtains }
      - { verse: 15, title: The frames }
      - { verse: 31, title: The veil, aliases: [the Holy of Holies] }
  - chapter: 27
    summary: >-
      God describes a bronze altar for sacrifices and a courtyard of linen hangings around the tabernacle.
      Pure olive oil is to keep the lamp burning from evening to morning.
    sections:
      - { verse: 1, title: The bronze altar }
      - { verse: 9, title: The courtyard }
      - { verse: 20, title: Oil for the lamp }
  - chapter: 28
    summary: >-
      Aaron and his sons are chosen as priests and given holy clothes. The high priest wears an ephod, a
      kind of apron, and a breastplate with twelve gems for the tribes, holding the Urim and Thummim. His
      blue robe is hemmed with bells and pomegranates.
    sections:
      - { verse: 1, title: The priests' clothes and the ephod }
      - { verse: 15, title: The high priest's breastplate, aliases: [Urim and Thummim] }
      - { verse: 31, title: The robe and the turban }
  - chapter: 29
    summary: >-
      Aaron and his sons are to be washed, dressed, anointed and ordained over seven days of sacrifices. A
      lamb is to be offered every morning and evening, and God promises to live among Israel.
    sections:
      - { verse: 1, title: How to ordain the priests }
      - { verse: 38, title: The morning and evening lambs }
  - chapter: 30
    summary: >-
      God gives directions for an incense altar and a bronze basin for washing, and recipes for holy oil
      and incense. Everyone counted in a census pays half a shekel, rich and poor alike.
    sections:
      - { verse: 1, title: The incense altar }
      - { verse: 11, title: The half-shekel }
      - { verse: 17, title: The bronze basin, aliases: [the laver] }
      - { verse: 22, title: Anointing oil and incense }
  - chapter: 31
    summary: >-
      God fills Bezalel with his Spirit for craftsmanship and gives him Oholiab as a helper. He makes the
      Sabbath a sign of the covenant and hands Moses two stone tablets written by his own finger.
    sections:
      - { verse: 1, title: Bezalel and Oholiab }
      - { verse: 12, title: The Sabbath as a sign }
      - { verse: 18, title: The two stone tablets }
  - chapter: 32
    summary: >-
      While Moses is on the mountain, Aaron makes a golden calf and the people worship it. Moses pleads for
      them, then smashes the tablets and grinds the idol to powder, and the Levites kill about three
      thousand. He offers to be blotted out of God's book if they cannot be forgiven.
    sections:
      - { verse: 1, title: The golden calf }
      - { verse: 7, title: Moses pleads for Israel }
      - { verse: 15, title: Moses breaks the tablets }
      - { verse: 30, title: Blot me out of your book }
  - chapter: 33
    summary: >-
      God says that he will not travel with the stubborn people, but Moses, who talks with him as a friend,
      begs for his presence. God agrees. Moses asks to see his glory and is told that he will be hidden in
      a cleft of the rock as it passes.
    sections:
      - { verse: 1, title: Israel mourns }
      - { verse: 7, title: Face to face in the tent of meeting }
      - { verse: 12, title: My presence will go with you }
      - { verse: 18, title: Show me your glory, aliases: [the cleft of the rock] }
  - chapter: 34
    summary: >-
      Moses takes two new tablets up Sinai, where the Lord proclaims himself merciful, gracious and slow to
      anger. The covenant is renewed. Moses comes down with his face shining and covers it with a veil.
    sections:
      - { verse: 1, title: The second tablets }
      - { verse: 5, title: The Lord proclaims his name }
      - { verse: 10, title: A covenant made again }
      - { verse: 29, title: Moses' shining face }
  - chapter: 35
    summary: >-
      Moses reminds the people of the Sabbath and invites gifts for the tabernacle. Men and women gladly
      bring jewellery, yarn and wood, and Bezalel and Oholiab are named to lead and teach the work.
    sections:
      - { verse: 1, title: Rest on the seventh day }
      - { verse: 4, title: Gifts from willing hearts }
      - { verse: 30, title: The chief craftsmen }
  - chapter: 36
    summary: >-
      The people bring so much that Moses has to tell them to stop giving. Skilled workers make the
      tabernacle's curtains, coverings, frames and veil.
    sections:
      - { verse: 1, title: More than enough }
      - { verse: 8, title: Making the tent }
  - chapter: 37
    summary: >-
      Bezalel makes the ark of the covenant from acacia wood and gold, with two cherubim on its lid. The
      table, lampstand, incense altar and holy oil follow.
    sections:
      - { verse: 1, title: Bezalel makes the ark }
      - { verse: 10, title: Making the table }
      - { verse: 17, title: Making the lampstand }
      - { verse: 25, title: Making the incense altar }
  - chapter: 38
    summary: >-
      The altar for burnt offerings and the courtyard are made, and a basin is cast from the serving
      women's bronze mirrors. An account records all the gold, silver and bronze used.
    sections:
      - { verse: 1, title: The altar and the basin }
      - { verse: 9, title: Making the courtyard }
      - { verse: 21, title: The accounts }
  - chapter: 39
    summary: >-
      The workers make the priests' ephod, breastplate, robes and gold headplate, just as the Lord
      commanded. Moses inspects everything and blesses them.
    sections:
      - { verse: 1, title: Making the priests' clothes }
      - { verse: 32, title: Moses blesses the finished work }
  - chapter: 40
    summary: >-
      Moses sets up the tabernacle on the first day of the second year after leaving Egypt. The cloud
      covers it and the glory of the Lord fills it, so that even Moses cannot enter.
    sections:
      - { verse: 1, title: The order to raise the tent }
      - { verse: 17, title: Moses sets up the tabernacle }
      - { verse: 34, title: God's glory fills the tabernacle }
