slug: laid-in-a-manger
theme: "Advent: God with us"
title: Laid in a manger
passage: Luke 2:1-7
context: >-
  An order from Rome sends Joseph and Mary some eighty miles south, late in her pregnancy.
body: |-
  The chapter opens with the most powerful man alive, who has only to speak and the whole world starts packing. Then the view narrows, to a governor, a province, a small town, and at last to a box that animals eat from. Augustus never heard of the child, and is now chiefly remembered by many as a detail in his story.

  Luke tells the birth in a single sentence. There are no angels in this part, and no light. There is no unkind innkeeper either; the word may only mean the guest room of a crowded house. The place was full, as places are, and people made do.

  What he does record is what Mary did with her hands. She "wrapped him in swaddling clothes", as any mother would, because he was cold and his arms flailed. The one through whom the stars were made needed to be kept warm, and could not lift his own head. God has come in the one form that nobody could be afraid of.

  Tonight you may feel unready. Things are left undone, someone is missing from the table, or you have not felt what you hoped to feel. Nothing was ready in Bethlehem. He did not wait for a suitable room, and he was laid in what there was. Offer him what there is.
question: >-
  What space, however makeshift, can you give to Christ tonight?
prayer: >-
  Lord Jesus, you came when there was no room. Come to me as I am, and stay. Amen.
further: Philippians 2:5-8
