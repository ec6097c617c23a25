slug: one-days-trouble
theme: When you are afraid
title: One day's trouble
passage: Matthew 6:25-34
context: >-
  Jesus is speaking outdoors to people who mostly live from one harvest or one day's wage to the next. In the older English, to take thought means to worry.
body: |-
  Among the things Jesus prescribes for worry is birdwatching. "Behold the fowls of the air." He seems to mean it literally. Lift your head, find an actual bird, and keep your eyes on it for a bit.

  You will see that it is busy. Birds work from first light, so this is no argument against earning a living or making plans. What the bird does not do is live through next month in advance. It deals with the seed in front of it, in a world where its Maker has scattered seed. And he, says Jesus, is "your heavenly Father". To the bird he is only its Creator, and look how he feeds it.

  Worry feels like work. After an hour of it we are tired, and have a vague sense of having been responsible. Jesus asks, with some humour, what it has ever produced. Has anyone got taller?

  He is not scolding the ill. For some of us anxiety is a condition that needs a doctor's help, and accepting that help is one way of being cared for by God. Nor does he promise that nothing bad will happen. His last sentence is bracingly realistic: "Sufficient unto the day is the evil thereof." Each day has trouble in it. He just wants us to have it one day at a time, instead of today's together with a dozen versions of tomorrow's, most of which will never come.

  You could sort what is on your mind into two piles. Some of it can be acted on before bedtime. The rest belongs to a day when your Father will also be there.
question: >-
  Which of your worries actually belongs to today?
prayer: >-
  Father, you know what I need. Help me do what today asks, and leave tomorrow with you overnight. Provide for those who do not know where their next meal is coming from. Amen.
further: Luke 12:22-32
