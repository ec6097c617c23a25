slug: more-than-anyone-could-count
theme: A cloud of witnesses
title: More than anyone could count
passage: Revelation 7:9-17
context: >-
  Many churches keep today as All Saints' Day. John has just heard the servants of God numbered, and now he turns to look.
body: |-
  John gives up counting. He has been told a tidy figure, twelve thousand from each tribe, but what he sees runs out beyond the edge of sight. For a man whose churches could each fit in a courtyard, it must have been overwhelming to learn how many there would be.

  They have not been made alike. He can tell that they come from every nation, and he can hear their languages. Whatever heaven removes, it apparently leaves people their accents. What they share is the white robe, and that has been washed, so it was once dirty. These are forgiven people, and their song gives all the credit away.

  The closing promises tell you what their lives were like. You only assure someone that they will never be hungry or thirsty or scorched again if they have been. Most of this crowd were poor, and hardly any were famous. Some of them you knew: the woman who taught you to pray, perhaps, or the man who put out the chairs.

  At the centre the pictures cross over, and the Lamb turns out to be the shepherd. Then the vast scene narrows to the smallest of gestures. God "shall wipe away all tears from their eyes", which is something that can be done for only one face at a time.
question: >-
  Whose faith are you thankful for among those who have died?
prayer: >-
  Lamb of God, thank you for all who have gone ahead of me. Lead me with them to the living water. Amen.
further: Hebrews 12:22-24
