slug: the-end-of-hiding
theme: Coming home
title: The end of hiding
passage: Psalm 32:1-7
context: >-
  In this psalm David looks back on a time when he refused to admit a wrong. Selah is probably a musical direction, perhaps marking a pause.
body: |-
  Keeping a secret is physical work. David says that while he stayed silent his bones ached, and he dried up like a field in a heatwave. He was saying nothing, and yet he describes it as "roaring all the day long". Most illness has nothing to do with guilt, but anyone who has hidden something knows this particular tiredness: remembering which version you told to whom, and the lurch when someone says they want a word.

  He felt it as God's hand, heavy on him day and night. Only afterwards could he see the kindness in not being allowed to get comfortable.

  The misery takes two long verses, and may have lasted months. The cure takes a line. "I said, I will confess my transgressions unto the LORD; and thou forgavest". He has hardly got further than deciding to speak. There is no interval in which God thinks it over. All that time he had been holding a door shut against someone who had come to let him off.

  Two words in the psalm change sides. At first David is the one doing the covering up; when he stops, he finds that his "sin is covered", by God, and properly. And having come out of hiding, he says, "Thou art my hiding place". The wish to be sheltered was never the problem. He had been hiding from the only safe place there was.

  Some Christians confess in the presence of a priest or minister, some with a trusted friend, and some alone with God. However it is done, it tends to take far less time than the putting off. The man who had been surrounded by his own groaning looks up and finds himself surrounded by songs.
question: >-
  What is it costing you to keep something hidden?
prayer: >-
  Lord, I am tired of covering this up. Here it is, by its proper name. Forgive me, and be my hiding place from now on. Amen.
further: Proverbs 28:13-14
