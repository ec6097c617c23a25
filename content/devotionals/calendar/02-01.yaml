slug: open-his-eyes
theme: When you are afraid
title: Open his eyes
passage: 2 Kings 6:15-23
context: >-
  The king of Syria is at war with Israel and has sent an army by night to capture the prophet Elisha. Elisha's servant is the first one up.
body: |-
  The servant has counted correctly. There is an army round the town, and there are two of them. Elisha does not tell him that he is imagining things, which is worth remembering the next time we try to reassure someone. He says only that the count is incomplete: "they that be with us are more than they that be with them."

  Then, since a frightened person can seldom be argued into calm, he prays for him. He asks for no reinforcements. The horses and chariots of fire are on the hillside already, and were there while the young man was panicking. All that changes is that he sees them.

  Most of us never get that glimpse. We have to go on the word of someone like Elisha, and add to our sums a figure we cannot check.

  But keep reading, because the fiery army never charges. The Syrians are led, dazed, into Israel's capital, where the king is hopping with eagerness. "Shall I smite them? shall I smite them?" He sounds like a man who has been afraid for a long time and at last has the chance to make someone pay for it. Elisha tells him to give them lunch. They are served a feast and sent home, and for a while the raids stop.

  A good deal of cruelty comes from feeling outnumbered. We snap, or get our blow in first, because we think no one is guarding us. Elisha knew what was on the hill, and it left him free to wonder whether his enemies had eaten.
question: >-
  How might you treat a difficult person if you felt completely safe?
prayer: >-
  Lord, I can see what is against me very clearly. Open my eyes to your care, or help me trust it unseen, and keep my fear from making me unkind. Amen.
further: Psalm 34:1-8
