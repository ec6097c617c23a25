slug: every-tear
theme: All things new
title: Every tear
passage: Revelation 21:1-5
context: >-
  Exiled on Patmos, John is shown the end towards which the whole Bible has been moving.
body: |-
  The movement is downward. We usually speak of going up to heaven, but in the Bible's last scene the city comes down, and the announcement is that God is moving in with us. It is what he wanted in the garden, and in the tent in the wilderness, and at Bethlehem. Now nothing interrupts it.

  John describes that world mostly by what is missing. There is no sea, which to his people meant chaos, and which at that moment lay between him and everyone he loved. There is no death, mourning or pain. Perhaps we could not understand a positive description, but we know those things well enough to imagine their stopping.

  Before they stop, something is done about them. "And God shall wipe away all tears from their eyes". People evidently arrive still crying. They are not told to compose themselves at the gate, or informed that it never mattered. Someone comes close enough to touch their faces, as a mother does, and deals with each grief personally.

  The voice from the throne says that he is making all things new, which is different from making all new things. This world, and you, are to be mended. John is told to write it down, since it is trustworthy. He would need to read it again on bad days, and so may you.
question: >-
  Which sorrow do you most long for God to wipe away?
prayer: >-
  God, come and make your home with us. Until then, keep my tears in your care. Amen.
further: Ezekiel 37:26-28
