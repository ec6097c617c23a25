slug: through-the-roof
theme: Jesus the healer
title: Through the roof
passage: Mark 2:1-12
context: >-
  Palsy means paralysis. Houses in Capernaum had flat roofs of branches and packed earth, reached by outside steps.
body: |-
  First there would have been a scraping noise, then dust in the preacher's hair, and then a widening patch of sky with four faces round it. They had carried their friend across town and found the door blocked by people listening to a sermon. They might have concluded that it was not meant to be. They went and dug up somebody's roof.

  Mark says that Jesus "saw their faith". It was quite visible, having dirt under its nails. And it was theirs. The man on the mat says nothing from start to finish, and we have no idea what he believed. There are times when you cannot get yourself to God, and other people have to take a corner each.

  What Jesus says first must have puzzled them, since they had not come about sins. He does not suggest that the man's condition was a punishment. He calls him "Son", and deals with something that nobody else could have seen or reached. The scholars are quite right that only God can do this. Anyone can say the words, of course, so Jesus does the thing that can be checked, to show that the other is just as real.

  The man goes out through the door that he could not get in by, and this time the crowd makes way. Up above, four people are presumably starting to think about repairs.
question: >-
  Who needs you to take a corner, and who has carried you?
prayer: >-
  Lord, I bring you my friend, who cannot come alone just now. Do what I am asking, and whatever more you see. Amen.
further: Psalm 32:1-7
