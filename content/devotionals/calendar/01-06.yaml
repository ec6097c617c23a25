slug: home-by-another-road
theme: Beginning again
title: Home by another road
passage: Matthew 2:1-12
context: >-
  Today is Epiphany, when many churches remember Jesus being shown to the nations. The wise men were foreign scholars who studied the stars, and Herod was the king whom Rome had set over Judaea.
body: |-
  The wise men get very close and then go to the wrong address. They are looking for a king, so they try the capital. It is a reasonable mistake, and it leaves them about six miles short.

  Their star had told them that something had happened. To learn where, they need the Jewish Scriptures, and the scholars of Jerusalem supply the answer at once: Bethlehem, as the prophet Micah wrote. Matthew does not record that anyone from the palace went with them to look. It is possible to know the right verse and stay indoors, which is an uncomfortable thought for those of us who read the Bible daily.

  But see how kindly God deals with the outsiders. They watch the sky, so he begins with the sky. He lets them travel a long way on partial information. When they lose the trail they have to ask for directions, and even a frightened, lying king ends up pointing them to the right town. If your own route towards Jesus began somewhere odd, with a piece of music or an argument you meant to win, you have good company here.

  At the end of it all is an ordinary house, and a small child with his mother. Nothing in the room looks like what they packed for. They get down on the floor anyway, and open the gold.

  Afterwards they go back to the same country and presumably the same work. But they can no longer run errands for Herod, so they have to find "another way".
question: >-
  What first set you looking for Jesus, and what is the next stretch of the road?
prayer: >-
  Lord Jesus, light of all nations, draw those who are searching for you from far away. Where I already know the directions, make me willing to get up and go. Amen.
further: Isaiah 60:1-6
