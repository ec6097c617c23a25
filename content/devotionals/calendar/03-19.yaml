slug: two-midwives
theme: Out of Egypt
title: Two midwives
passage: Exodus 1:15-21
context: >-
  The Israelites, also called Hebrews, have been enslaved in Egypt. The king, or Pharaoh, is afraid of how fast their numbers are growing.
body: |-
  Historians still argue about which Pharaoh this was, because Exodus never bothers to name him. He had his name carved in stone all over Egypt, and here he is just the king. But we know that the midwives were called Shiphrah and Puah.

  His plan depends on them. He wants the killing done out of sight, in the first minute of life, when it could pass for a stillbirth. Like most large evils, it needs the cooperation of ordinary staff. And two working women, summoned before the most powerful man they will ever see, go back to their rounds and carry on delivering live babies.

  They have had no burning bush. God has not yet spoken a word in this book. All we are told is that they "feared God", which means that when they stood in the throne room, Pharaoh was only the second most important person they had to answer to.

  Called in to explain, they tell him that Hebrew women are so vigorous that it is all over before help arrives. Readers have long debated the rights and wrongs of that answer. It works, perhaps, because he already thinks of these people as a different kind of creature.

  The rescue of Israel starts here, before Moses is born, with a refusal at work. Yours is unlikely to be a matter of life and death. It may be a figure you are asked to adjust, or a colleague you are expected to freeze out. Somebody's plan needs your hands, and they are still yours.
question: >-
  Is there something you are expected to go along with that you know is wrong?
prayer: >-
  God of Shiphrah and Puah, let me honour you more than I dread anyone else. Protect those who are refusing cruel orders today. Amen.
further: Acts 5:27-32
