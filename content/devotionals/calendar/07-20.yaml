slug: the-day-you-stood-by
theme: The stranger and the neighbour
title: The day you stood by
passage: Obadiah 1:11-15
context: >-
  When Babylon destroyed Jerusalem, the neighbouring people of Edom looked on. They were descended from Esau, Jacob's brother, so this was a family matter.
body: |-
  Edom did not attack Jerusalem. That would have been their defence, and the shortest book in the Old Testament was written to answer it. They only "stoodest on the other side", as the prophet puts it to them, and his verdict is that "thou wast as one of them".

  He traces how it went. At first they looked. Then they found that they were enjoying it, for there was a long history between the two peoples, and Judah had not always behaved well. Then they said so. After that it seemed harmless to go in through the broken gate, and since things were lying about, to pick some up. By the end they were waiting at the crossroads to catch the refugees and hand them over. Each step was only a little further than the one before, and the first was just watching.

  The phrase "the day" tolls through these verses like a bell. It was the worst day of their brother's life, and he would always remember who had done what.

  We have more opportunities to watch than any people before us. Somebody's disgrace is delivered to our hands every morning, and if it is someone from the other side, there is a small warm feeling that goes with it. Obadiah would ask us to catch that feeling early. Jesus told of a man who saw an old enemy in a ditch and crossed over.
question: >-
  Whose downfall have you secretly enjoyed?
prayer: >-
  Lord, forgive me for the times I have stood and watched. When my brother's bad day comes, move my feet. Amen.
further: Proverbs 24:10-12
