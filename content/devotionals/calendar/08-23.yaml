slug: no-condemnation
theme: Grace
title: No condemnation
passage: Romans 8:1-4
context: >-
  Paul has just confessed that he keeps doing what he hates. To be condemned is to be found guilty and sentenced.
body: |-
  Chapter divisions were added long after Paul, and this one hides something. The sentence just before is an admission that he still serves the law of sin. With no interval for improvement he goes on, "There is therefore now no condemnation". The word is "now", in the middle of the mess, and the word is "no". He does not say that there is less than there was.

  Many of us carry a courtroom about with us, in permanent session. The evidence is gone over at night, and the verdict is always about to be announced. Paul's news is that the case has been heard. There was indeed a condemnation, and he tells us what was condemned: "sin". God dealt with it in the flesh of his own Son, and so it is possible for him to be utterly against the thing that is ruining you and utterly for you.

  The law could never manage that. It was like a good doctor's chart, which can show exactly what is wrong and cannot make anybody well. Fear of the sentence does not make people good either. It mostly makes them secretive.

  So the purpose of the acquittal is that we should at last begin to live rightly, by the Spirit. Paul's verb for this is "walk". It is how you leave a court when you have been told that you are free to go.
question: >-
  What would you do differently today if you were sure that the verdict was in?
prayer: >-
  Father, I keep reopening a case that you have closed. Help me to get up and walk out with your Spirit. Amen.
further: John 3:16-21
