slug: forget-not
theme: Christmas
title: Forget not
passage: Psalm 103:1-5
context: >-
  On the last day of the year we overhear David giving instructions to himself.
body: |-
  The psalm is addressed to the singer's own soul. He takes himself by the collar, as if he knew that left alone he would not get round to it. Memory is a biased clerk. It files every slight and embarrassment, and loses the record of three hundred nights of safe sleep.

  So he tells himself to "forget not all his benefits", and goes through them one at a time. Forgiveness is first, because without it he could not bear to look back at all. Then come the illnesses he got over, and the pit that he might so easily have fallen into. He has been crowned with kindness, and he has had good things to eat.

  Your year may have held a sickness that was not healed, or a death. David buried children, and later in this psalm he says that we are dust and our days are like grass. He is not claiming that nothing went wrong. He is making sure that what went wrong is not the only thing written down.

  Before you make any resolutions, go back through the months with a calendar or your journal, and find one mercy in each. Say them to your own soul, aloud if need be. All the verbs in his list are in the present tense. The one who forgives and redeems and satisfies will be doing so tomorrow morning, whatever the date.
question: >-
  What from this year do you most want not to forget?
prayer: >-
  Bless the Lord, my soul. For all that I noticed this year and all that I missed, thank you, God. Amen.
further: Deuteronomy 8:2-4
