slug: zechariahs-silence
theme: "Advent: prepare the way"
title: Zechariah's silence
passage: Luke 1:18-25
context: >-
  An angel has told Zechariah that he and Elisabeth will have a son, and he asks how he can be sure.
body: |-
  I am an old man, says Zechariah. I am Gabriel, says the angel. Each presents his credentials, and the priest's are the sadder, for he has had long practice at not getting his hopes up. People who have been disappointed many times learn to ask for proof. It hurts less.

  He is given a sign, though hardly the one he wanted. He comes out to pronounce the blessing over the waiting crowd and cannot make a sound. A man with the best news in four hundred years has to convey it by waving his arms.

  It is a rebuke, but see what is left untouched. The promise is not withdrawn or passed to a worthier candidate. The words "shall be fulfilled in their season", whether he believes them or not. His doubt costs him his voice for a while, and it does not cost him his son.

  The silence may even have been a gift. For nine months he could not argue or explain. He could only watch his wife change shape, and think. When he next spoke, what came out was a song. These weeks are the noisiest of the year, and you are unlikely to be struck dumb. You could choose ten minutes of it, though, and let God get on with what he has promised without your commentary.
question: >-
  Where has disappointment taught you not to hope?
prayer: >-
  Faithful God, your promise is stronger than my doubt. Quiet me, and let hope grow in the silence. Amen.
further: Psalm 62:5-8
