slug: a-piece-of-broiled-fish
theme: Life from the dead
title: A piece of broiled fish
passage: Luke 24:36-43
context: >-
  It is the evening of the day Jesus rose, and the disciples are discussing reports that he is alive. Meat is an old word for any food, and broiled means grilled.
body: |-
  The conqueror of death would like to know if there is anything to eat.

  He has tried other approaches. He has wished them peace, and they have screamed. He has held out his hands and feet and invited them to feel the bones. They have moved on from being too frightened to believe it to being too happy to believe it, which is progress of a sort. So he asks about leftovers, and somebody finds a piece of fish, and they all stand and watch him chew.

  They had thought he was a ghost, and a ghost would have been much easier to fit in. Plenty of people believed that something of us drifts on after death. It would have meant that Jesus was in a better place and the killers had got the body. He goes to some trouble to rule that out. God has taken back the whole of him, down to the teeth. He is changed, certainly, and comes and goes as he never did before, but afterwards there is less fish on the plate.

  This is the future Christians are promised, which is why the creed speaks of the resurrection of the body. God has no plan to scrap the physical world and keep only the thoughts.

  You may be on poor terms with your body. It may hurt, or embarrass you, or have stopped doing things it used to do. It is nevertheless something he intends to raise. Feeding it lunch, or washing someone else's, is care for a thing with a future.
question: >-
  How might you treat your body today if you believed God meant to keep it?
prayer: >-
  Risen Lord, you are more solid than I had thought. Come into my startled, ordinary life, and share what is on the table. Amen.
further: Philippians 3:20-21
