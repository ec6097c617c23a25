slug: tear-open-the-heavens
theme: "Advent: keeping watch"
title: Tear open the heavens
passage: Isaiah 64:1-8
context: >-
  As Advent approaches we hear a prayer from the ruins of Jerusalem, where God seems to have gone quiet.
body: |-
  Some prayers are polite. This one asks God to rip the sky open. The people praying have heard all the stories about Sinai, the fire and the shaking mountain, and the stories have begun to hurt, because nothing of the kind happens now. The temple is a burnt shell and heaven looks like a lid.

  The season before Christmas traditionally starts here, with the feeling of absence. It gives you permission to say that things are not all right, and that you wish God would do something unmistakable.

  As the prayer goes on, it grows more honest. They had wanted him to come down against their enemies, and it dawns on them that they are hardly ready for a visit themselves. Even their good deeds are soiled. They are like dead leaves in a wind. With no merit left to plead, they fall back on a relationship: you are our father, and we are clay that you have handled.

  The prayer was answered, after a long time and in a way that nobody had pictured. Mark says that when Jesus came up from the Jordan the heavens were torn apart. No mountains melted. What came down was like a dove, and it rested on a man who had been standing in line with sinners. Ask as fiercely as you like, and be ready for a gentle reply.
question: >-
  Where do you most wish that God would break in?
prayer: >-
  Father, come down to us. I am clay in your hands; shape me while I wait. Amen.
further: Mark 1:9-11
