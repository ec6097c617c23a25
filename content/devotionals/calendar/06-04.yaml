slug: a-generous-sower
theme: Stories Jesus told
title: A generous sower
passage: Mark 4:3-9
context: >-
  Jesus is teaching a lakeside crowd from a boat. A parable is a story with a meaning to be worked out, and he later explains that the seed is God's message.
body: |-
  Seed was precious. It was grain that a family could have eaten and had gone without. So there is something startling about this farmer, who lets it fly over the footpath, the rocks and the thistles as though he had an endless supply. Three of the four places come to nothing, and Jesus describes each failure at length.

  We usually hear the story as a test, and ask anxiously which soil we are. That is a fair use of it, and most of us can find all four within a single week. There are words that never got in, enthusiasms that lasted until the first hot day, and good intentions that were slowly crowded out by being busy. But the story opens with the sower, and he does not test the ground before he throws.

  Jesus was doing it at that very moment. On the shore were people who would follow him to the end, people who would be bored by evening, and people who wanted him dead. They all got the same story. He seems to have thought that the harvest would be worth the waste, with a single grain turning into a hundred.

  If you have been hard ground for a long time, the seed is still landing on you. Some came this morning. All that he asks, to begin with, is that you use your ears.
question: >-
  What most often happens to the things God says to you?
prayer: >-
  Sower, thank you for not giving up on this field. Break up what is trodden down in me, and let something take root. Amen.
further: Mark 4:13-20
