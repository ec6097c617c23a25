slug: the-cancelled-debt
theme: What the cross has done
title: The cancelled debt
passage: Colossians 2:13-15
context: >-
  Paul is writing to Christians who are being told they need extra rules and protection from spiritual powers. Quickened means made alive, and spoiled means disarmed.
body: |-
  The "handwriting" in verse 14 is an IOU, a note of debt written out by the person who owes. That is what makes it so hard to argue with. If an enemy had drawn up the charges you could dispute them, but this is your own writing. You knew what was right, you agreed that it was, and here is the list.

  Many of us keep a copy and take it out at night.

  Paul disposes of the document three times over. God has blotted it out, as ink could be sponged off papyrus. He has taken it out of the way. And he has nailed it to the cross, where the Romans used to fix a notice of the prisoner's crimes. Over Jesus' head, where Pilate could find little to write, Paul sees our page.

  Then the picture changes to a victory parade, of the kind in which a Roman general marched his beaten enemies through the streets. This is daring, because on that day it was Jesus who was stripped and marched through the streets. Paul says that if you could have seen properly, it was the other way round. The dark powers were being disarmed. Their hold on us had been that piece of paper, and a blackmailer is finished once the debt is public and paid.

  You may still have things to put right with other people, and you are freer to do it now. But when the old list starts being read out in your head, check verse 13 for how many of the items were forgiven. The word is "all".
question: >-
  Which entry do you keep rewriting after God has wiped it off?
prayer: >-
  Lord Jesus, you took the record that stood against me. When I am accused, even by myself, point me to where it is nailed. Amen.
further: Colossians 2:6-12
