slug: marys-song
theme: "Advent: God with us"
title: Mary's song
passage: Luke 1:46-55
context: >-
  In Elisabeth's house, Mary answers her cousin's blessing with a song.
body: |-
  It is not a lullaby. It starts with one young woman's amazement that God has noticed her, and within a few lines thrones are going over and the rich are being shown the door. She lived under Herod and under Rome, and she had seen what the tax collector left of a harvest.

  She reasons from her own case. If God has chosen someone of "low estate" for this, then that is the kind of God he is, and the world's whole order of precedence is in question. She is so sure of it that she uses the past tense. Nothing visible has changed, and the child is smaller than her thumb, yet she sings, "He hath filled the hungry with good things".

  Most of her phrases come from Hannah's song and the psalms. She had evidently been storing them up since childhood, and when the great day came she had words ready. That is one of the slow rewards of reading Scripture on days when it seems to do nothing.

  How the song sounds depends on where you are standing. If you are overlooked or short of money, it is entirely good news. If you are comfortable, it may still be, since being brought down from a high seat puts you among the people to whom God gives things. Only full hands go away empty. Her son would grow up to say much the same.
question: >-
  Which line of Mary's song comforts you, and which unsettles you?
prayer: >-
  Mighty God, you notice the lowly. Empty my hands of pride and fill them with your mercy. Amen.
further: 1 Samuel 2:1-8
