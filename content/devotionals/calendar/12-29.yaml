slug: in-simeons-arms
theme: Christmas
title: In Simeon's arms
passage: Luke 2:25-35
context: >-
  Forty days after the birth, Mary and Joseph bring Jesus to the temple with the offering of the poor.
body: |-
  The courts were full of couples with babies, and this pair had nothing to distinguish them. Simeon had been promised that he would see the Messiah, and he may have looked into a great many shawls over the years. Today he knows. He asks if he may hold him.

  Nothing has been accomplished yet. Rome still rules, and the child will not say a word for a year or preach for thirty. Simeon will see none of it. Yet he says, "mine eyes have seen thy salvation", because salvation is a person, and he has him in the crook of his arm. He speaks like a sentry who has been relieved and can go to bed.

  His waiting has not narrowed him. Standing in Israel's holiest place, he sees a light for all the nations. Nor has it made him sentimental, for he turns to the young mother and tells her truthfully that this child will be opposed, and that a sword will go through her too.

  For centuries Christians have said his song last thing at night. It suits the end of a year as well. Much that you hoped for has not happened, and you may have been given only the small beginning of an answer. If you have Christ, you can put the rest down unfinished and go in peace.
question: >-
  What could you leave unfinished tonight, in peace?
prayer: >-
  Lord, let me hold your salvation close, and rest even though I have not seen the end. Amen.
further: Isaiah 49:5-6
