slug: the-word-made-flesh
theme: Christmas
title: The Word made flesh
passage: John 1:14-18
context: >-
  John has no shepherds or stable. He tells the Christmas story in a single sentence.
body: |-
  He could have said that the Word became a man, which would have sounded more dignified. He chooses flesh, the term for us at our most perishable, the stuff that bruises and catches cold. The one who was with God in the beginning became that, and has never given it up.

  The word for "dwelt" means that he pitched a tent. John is thinking of the tabernacle, where God's glory camped in the middle of Israel behind several curtains. Moses had asked to see that glory and was allowed only a glimpse from behind. Now a fisherman says that he and his friends looked at it for three years, across boats and supper tables.

  What they saw was "full of grace and truth". We tend to manage one or the other, being kind and a little evasive, or honest and rather hard. In Jesus both were complete. He knew everything about people, and they felt safe with him.

  The day after a feast can be flat, with the gifts opened and the cupboards depleted. John speaks of a supply that does not run down, one grace arriving after another like waves. And he tells us what to do with our darker guesses about God, whom no one has seen. The Son has made him known. There is no other God behind Jesus, with a different expression on his face.
question: >-
  Which of your ideas about God does not look like Jesus?
prayer: >-
  Word made flesh, show me the Father, and let me receive from your fullness again today. Amen.
further: Exodus 33:18-23
