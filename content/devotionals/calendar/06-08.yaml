slug: still-there-is-room
theme: Stories Jesus told
title: Still there is room
passage: Luke 14:16-23
context: >-
  Jesus is at a dinner where a guest has remarked how fine it will be to feast in God's kingdom. The halt are those who cannot walk well.
body: |-
  The guests had already said yes. By custom there were two invitations, one well ahead and another when the food was ready, and it is the second that they turn down. Nobody is off to do anything wicked. There is some land to see, some oxen to try out, a new marriage. They are all good things, and they would all have been there the next morning.

  The host is angry, and what he does with his anger is remarkable. He turns it into more invitations. The servant is sent down the back streets for people who could never have bought a field, or walked behind an ox. They come, and the servant looks round the hall and makes the loveliest report in the story: "yet there is room".

  So out he goes again, to those who sleep under hedges. The word "compel" has been terribly misused to justify forcing people into the church. One unarmed servant could force nobody. He would have to insist because such people would not believe him. They would say that there must be some mistake, and he would have to take them by the sleeve.

  You may be in either group today, too occupied to come or too shabby to think that you are meant. The food is hot in any case, and the host wants a full house.
question: >-
  Which good thing most often becomes your reason for putting God off?
prayer: >-
  Lord, I have said yes and then been busy. Thank you that there is room. I am coming now. Amen.
further: Isaiah 25:6-9
