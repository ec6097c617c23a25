slug: angels-unawares
theme: The stranger and the neighbour
title: Angels unawares
passage: Hebrews 13:1-3
context: >-
  The letter to the Hebrews closes with brief instructions to Christians under pressure. To entertain is to take in as a guest, and those in bonds are prisoners.
body: |-
  The writer is thinking of Abraham, who looked up one hot afternoon, saw three travellers, and ran to get them some lunch. He did not know who they were. That is the point of "unawares". If the wings showed, anybody would put the kettle on.

  It is forgetting that we are warned against, more than refusing. Few people decide to be inhospitable. These readers had been through hard times, and some had lost their property, and a tired community naturally draws in around those it knows. Months go by, and no one new has sat at the table. The writer hints that they may be the losers. An angel is a messenger, and the guest you nearly did not ask often turns out to have brought you something.

  From those who come to the door, he moves to those who cannot. A prisoner then depended on friends for food, and visiting marked you as one of the same sort. He asks them to remember such people "as bound with them", and gives a simple reason why they can: they are "also in the body". You have a back, so you know what a stone floor would be like. You have been cold.

  Three short verses have drawn three circles, around the family, the stranger and the person shut away. Most of us are fairly good at one of them.
question: >-
  Which of the three have you been forgetting?
prayer: >-
  Lord, keep my door on the latch. Be near tonight to those in prison, and do not let me put them out of mind. Amen.
further: Genesis 18:1-8
