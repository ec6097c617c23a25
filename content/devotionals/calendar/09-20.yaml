slug: like-rain-and-snow
theme: A word to live by
title: Like rain and snow
passage: Isaiah 55:6-11
context: >-
  These words were for exiles who thought that they had used up God's patience. Void means empty.
body: |-
  We quote the verse about God's thoughts being higher than ours when something dreadful has happened and we cannot explain it. But look at what it follows. God has just said that he will "abundantly pardon" the wicked, and he goes on, "For my thoughts are not your thoughts". The thing about him that is so far over our heads is his mercy. We would forgive a little, on conditions, after a suitable interval. He knows that we assume he is the same, and he tells us that we are out by the height of the sky.

  Then he shows how that height is crossed. Things come down from it. Rain falls and vanishes into the ground, and snow lies there for weeks appearing to do nothing at all. No one who watched a wet field would guess that it had anything to do with a loaf. But months later there is bread on a table.

  His word, he says, works like that. The promise is about his own purpose, and it gives no guarantee that our every quotation will have the effect we intend. It does mean that what he has said is on its way to happening, however long the soaking takes.

  Much of what you read in the Bible you will have forgotten by lunchtime. Fields do not remember the rain either. Leave it to sink in.
question: >-
  Where have you been assuming that God is only as forgiving as you are?
prayer: >-
  Lord, your mercy is beyond me. Let your word fall on me and do what you sent it for, in your own time. Amen.
further: Isaiah 55:1-5
