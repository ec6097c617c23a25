slug: a-week-later-thomas
daysFromEaster: 7
theme: Easter
title: A week later, Thomas
passage: John 20:24-29
context: >-
  On Easter evening Jesus appeared to his disciples, but Thomas was out. The phrase after eight days is their way of saying a week later.
body: |-
  It must have been a long week. Ten of his friends were beside themselves with joy, telling the story over again at every meal, and Thomas had to sit through it. He had said what it would take to convince him, which was little more than they had been given. They had been shown the hands and the side. Day followed day, and nothing was shown to him.

  Yet when the next week begins, John writes, "and Thomas with them". He has not left, and they have not asked him to. He has told them to their faces that he does not believe the main thing they believe, and somebody has gone on laying a place for him. Any church might be glad to have that said of it.

  When Jesus comes, he repeats Thomas's conditions almost word for word: the finger, the hand, the side. So he had heard. All through that silent week he had known exactly what was said, and now he offers his wounds for inspection. He has kept them, in a body that will never die again.

  We are not told that Thomas touched anything. He goes from the back of the group to the front in five words, "My Lord and my God", the plainest thing anyone in this Gospel has said to Jesus about who he is.

  Then Jesus seems to look past him, towards all the people who were also out of the room that night, and calls them blessed. He means you, among others.
question: >-
  Can you stay among believers while you are unsure, or keep a place for someone who is?
prayer: >-
  Wounded and living Lord, you have heard what I say when I think you are absent. Come through my shut door with your peace. Amen.
further: 1 John 1:1-4
