slug: what-was-handed-on
theme: Life from the dead
title: What was handed on
passage: 1 Corinthians 15:3-11
context: >-
  Paul wrote this about twenty-five years after the crucifixion, probably before any of the Gospels. Cephas is Peter, and fallen asleep means died.
body: |-
  "I delivered unto you," says Paul, "that which I also received". He sounds like a courier. He did not compose the lines that follow; they were taught to him, already worn smooth with repeating, when he was a new believer. Died, buried, raised, seen. We are probably listening to what Christians were saying within a few years of the event.

  It comes with a list of witnesses, and Paul adds that most of the five hundred are still alive. You only say that if you are content for people to go and ask. He thinks the resurrection is the kind of thing that either happened or did not, and a few verses on he says that if it did not, the whole faith is worthless.

  Look at who is named, though. Peter had sworn that he did not know Jesus. James, Jesus' brother, had not believed in him. Paul had been dragging Christians to prison. The three individuals on the list are three people with reason to dread the meeting. The risen Christ seems to have gone out of his way to find them, so that the evidence for the resurrection is also a record of people being forgiven.

  Paul cannot add his own name without wincing. He has no business being there. "But by the grace of God I am what I am".

  Since then the parcel has passed through a great many hands, some of them grubby, and somebody brought it to you. You are not required to improve the contents. It might be good, today, to remember who that was.
question: >-
  Who handed the faith on to you, and who might receive it from you?
prayer: >-
  Living Christ, thank you for showing yourself to people who had failed you, and for everyone who carried the news as far as me. Amen.
further: 1 Corinthians 15:12-22
