slug: put-it-on-my-account
theme: Forgiving
title: Put it on my account
passage: Philemon 1:8-18
context: >-
  Paul writes from prison to Philemon about Onesimus, a slave who had left him and has since become a Christian. Bowels is an old way of saying heart.
body: |-
  Onesimus probably carried this letter himself. He would have had to stand there while it was read, in front of a man who had the legal right to have him flogged. His whole safety lay in one sheet of someone else's handwriting.

  Paul puts himself into every gap between the two. Onesimus is his son, and his very heart. Philemon is his partner. So when the door opens, Philemon is to see Paul on the step, and to "receive him as myself". As for whatever was taken or lost, Paul does not suggest that it be overlooked. He says, "put that on mine account". One man's welcome is transferred to another, and that other's debt comes back in exchange. Paul had learned this way of doing business from Christ.

  We may wish that he had denounced slavery outright, and it is shameful that this letter was later used to send people back to it. What he does write leaves it nothing to stand on. It is hard to go on owning someone whom you must greet as "a brother beloved" and put in the guest room.

  Most quarrels that get mended have a third person in them somewhere, who is trusted by both sides and prepared to be out of pocket. It is an uncomfortable place to stand. You may be the only one who can.
question: >-
  Could you use your good standing with someone on behalf of a person who has none?
prayer: >-
  Jesus, you took my debt and gave me your welcome. Make me willing to pay something for other people's peace. Amen.
further: 2 Corinthians 5:17-21
