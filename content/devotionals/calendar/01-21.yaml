slug: where-love-starts
theme: Known and loved
title: Where love starts
passage: 1 John 4:7-12
context: >-
  This letter was written to early Christians shaken by a split in their community. Propitiation, in verse 10, means a sacrifice that deals with sin and restores peace with God.
body: |-
  "God is love" is short enough to fit on a bracelet, and on its own it can mean almost anything. We fill in the last word from our own experience, and end up with a God who resembles our warmest feelings.

  John does not leave the word blank. He points to something that happened: God sent his Son into the world, and the Son gave his life for our sins. If you want to know what he means by love, it has a date and a place. It went to where the other person was, and it bore the cost.

  He is just as definite about who moved first. "Herein is love, not that we loved God, but that he loved us." People who take faith seriously often worry about the state of their love for God. They check it like a pulse, and find it faint. John would tell them that they have their fingers on the wrong wrist.

  Then comes a turn you might not predict. If God so loved us, the natural ending would be that we ought to love him back. John writes that "we ought also to love one another". The repayment is redirected to whoever is nearby, including the member of your church whom you find hardest to sit next to.

  He gives a reason. "No man hath seen God at any time." Someone you meet today may find it impossible to believe in a love they cannot see. They can see a lift to the hospital, though, or a person who stays to listen. John dares to say that God lives there.
question: >-
  Through whom has the love of God become visible to you?
prayer: >-
  God of love, you started this. When my own love is faint, turn my attention to yours, and let some of it reach another person through me. Amen.
further: 1 John 4:13-21
