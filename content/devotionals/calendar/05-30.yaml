slug: the-fast-god-chooses
theme: Let justice roll
title: The fast God chooses
passage: Isaiah 58:6-12
context: >-
  The people have been going without food as a sign of devotion, and they complain that God takes no notice. This is his reply; rereward means rearguard.
body: |-
  When you fast, there is a meal left over. That plain fact lies behind God's answer. His people had been concentrating on their own empty stomachs and wondering why heaven was unimpressed. He asks what became of the bread. The fast he chooses is one in which somebody else gets to eat it.

  The list goes further than handouts. Four times in one verse he speaks of undoing what holds people down, and he wants the yoke broken so that it cannot be used on anyone else. Then it comes uncomfortably close to home. The homeless are to be brought "to thy house". And we are not to hide from our own flesh, a phrase that covers both the human race and the relative whose calls we let ring.

  In the middle of the promises there is an astonishing exchange. All through Scripture, God calls and his servants answer that they are here. Now it is the other way about: "thou shalt cry, and he shall say, Here I am". The God they could not find by looking inward turns out to be close at hand, next to the hungry.

  These words were spoken to a community living among ruins, and they end by offering it a new name, "The repairer of the breach". There are worse things to be known for in a street.
question: >-
  What could you go without this week, and who would receive it?
prayer: >-
  Lord, turn my devotion outwards. Let someone be less hungry or less trapped because I prayed. Amen.
further: Zechariah 7:4-10
