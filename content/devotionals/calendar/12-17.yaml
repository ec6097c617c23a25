slug: the-women-in-the-family-tree
theme: "Advent: prepare the way"
title: The women in the family tree
passage: Matthew 1:1-6
context: >-
  Matthew begins his Gospel with a list of the ancestors of Jesus.
body: |-
  A genealogy was a kind of reference, and people tidied theirs. It normally ran from father to son. Matthew follows the convention, except that four times in these opening lines he stops to mention a mother, and he passes over Sarah and Rebekah to do it.

  Tamar was a widow cheated by her father-in-law, who got justice by disguising herself as a prostitute. Rahab really was one, and a Canaanite too. Ruth came from Moab, a nation barred from Israel's assembly. The fourth is called "her that had been the wife of Urias", which brings up the man David murdered just when we were admiring David the king.

  These are the stories that a family does not tell at Christmas. In most of them the shame belongs to the men, and the women showed more courage and faith than those around them. Matthew could have left them out without anyone noticing. He wants it known that the Messiah has foreigners and wronged women in his ancestry, and he is preparing us for a fifth mother, whose pregnancy would also set people talking.

  Jesus is the only person who could ever choose his relations, and he chose these. If your own family has chapters that are not mentioned, or if you are the chapter, you will not embarrass him. He came from such people, and it was for them that he came.
question: >-
  Which part of your family's story do you find hard to believe that God could use?
prayer: >-
  Son of David, you were not ashamed of your family. Bring your grace into mine. Amen.
further: Ruth 4:13-17
