slug: leah-names-her-sons
theme: Jacob and Joseph
title: Leah names her sons
passage: Genesis 29:31-35
context: >-
  Jacob loved Rachel, but was tricked into marrying her sister Leah as well. In Hebrew, each name that Leah chooses sounds like the words she says.
body: |-
  We have no diary of Leah's, but we have her children's names, and they tell us nearly everything. At the first birth she says, "now therefore my husband will love me". At the second she says that God has heard she is hated, so we know how the first hope turned out. By the third she has lowered her sights from love to mere attachment. Year after year she holds up a baby and looks past him at the door.

  Jacob says nothing in these verses. The one who pays attention is the Lord, who "saw" how things stood before she said a word. He does not make her husband love her. The Bible is honest about that, and it never suggests that the way she was treated was all right.

  With the fourth son, something has shifted. For once Jacob is not mentioned. "Now will I praise the LORD", she says, and calls the boy Judah. It is no permanent cure, for in the next chapter she is competing with her sister again. But for the length of one name she has rested in being seen by someone else.

  From Judah came King David, and in the end Jesus. God ran the whole story through the wife whom nobody chose, and through the day on which she stopped asking to be.
question: >-
  Whose approval have you been working for, and what has it cost?
prayer: >-
  Lord, you see me when the people I want do not. Let that be enough for today, and I will praise you. Amen.
further: Psalm 27:7-10
