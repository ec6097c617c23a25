slug: call-me-mara
theme: Honest sorrow
title: Call me Mara
passage: Ruth 1:19-22
context: >-
  Naomi left Bethlehem in a famine with her husband and two sons, and all three died abroad. She now returns with Ruth, the widow of one of her sons.
body: |-
  The women of Bethlehem are not sure it is her. Ten years and three funerals have altered her face. "Is this Naomi?" they ask, and she could have said what we usually say, that she is bearing up, thank you.

  Naomi means pleasant, and she will not answer to it. Call me Mara, she says: bitter. Then, in the open street, she names the one she holds responsible. "I went out full, and the LORD hath brought me home again empty".

  No one corrects her. The women do not, the storyteller does not, and God, in the whole of this book, never says a word against her. She has come home to his people and his land in a fury with him, and that still counts as coming home. A church ought to be a place where someone can give that answer to how are you.

  She is not quite accurate, though. As she announces that she has nothing, a young woman is standing next to her who has given up her own country to stay by her side. One wonders where Ruth looked during the speech. Grief does narrow the eyesight, and it would have been no use pointing this out. Ruth does not try. She will go out and find them something to eat.

  The storyteller is just as tactful. He goes on calling her Naomi, as if keeping the name for her until she wants it again. He mentions that Ruth was "with her". And he closes the chapter with what seems a mere note of the date: they arrived "in the beginning of barley harvest". Everything that is going to help her is already there, standing in the fields, and she has walked straight past it.
question: >-
  If you named yourself after how life has been lately, what would you be called?
prayer: >-
  Almighty God, you let Naomi say it, so I will say it too. Some things have been bitter. Look after the good that I cannot see yet, and bless those who stay beside me. Amen.
further: Ruth 4:13-17
