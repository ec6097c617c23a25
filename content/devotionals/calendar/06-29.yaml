slug: ask-for-wisdom
theme: Wisdom for living
title: Ask for wisdom
passage: James 1:2-8
context: >-
  James writes to scattered Christians who are having a hard time. Divers temptations are trials of many kinds, and to upbraid is to scold.
body: |-
  Some people will help you, but you pay for it. They sigh, and ask how you got into this mess, and remind you that they explained it all before. After a while you would rather stay ignorant. James says that God gives generously and "upbraideth not". You can come with the same question for the twentieth time, and there will be no sigh.

  The offer is made to people in trouble, which explains why it is wisdom that they lack. James has just told them to count their trials as joy. He does not say that they will feel like joy, or that the trouble is good. He means that something is being made in them, a staying power that comes in no other way. It is very hard to see that from the inside, and so he adds at once that if you cannot, you should ask.

  His warning about wavering has frightened many tender people, who suppose that one flicker of doubt will cancel their prayer. But his word is "double minded". He is describing someone who has not decided whether he wants God's answer, and who is keeping another option warm in case he dislikes it. You can be full of questions and still be facing one way.

  In a hard week we naturally pray for it to stop. Go on praying that. Then add the request that is always granted.
question: >-
  In your present difficulty, have you asked for wisdom as well as for a way out?
prayer: >-
  Giving God, I do not know how to handle this. Thank you that I can say so. Show me the next wise step. Amen.
further: Proverbs 2:1-8
