slug: joseph-changes-his-mind
theme: "Advent: God with us"
title: Joseph changes his mind
passage: Matthew 1:18-25
context: >-
  Matthew tells of the birth of Jesus from the side of the man engaged to his mother.
body: |-
  Before any angel speaks to him, Joseph has already shown what he is made of. He believes, on the only evidence he has, that Mary has betrayed him. He could clear his own name by exposing her. He decides to end things quietly, and Matthew attributes this to his being just. For Joseph, doing right includes protecting the person who has hurt him.

  It was a careful and kind decision, and it was mistaken. God lets him get all the way to it before telling him more. Joseph's greatness is that he can be corrected. He wakes up and does the opposite of what he had resolved on the night before.

  By marrying her he takes the scandal on himself, since everyone will draw the obvious conclusion. By naming the child he adopts him. He is to be called Jesus, "for he shall save his people from their sins", and he will do that in a similar way, by standing with the disgraced and letting their shame be counted as his.

  The Gospels do not record a single word of Joseph's. He listens, gets up and sees to things. The other name in this passage means "God with us", and for some years God was with us in the care of this quiet man, who had planned a different life. Your own altered plans may be sheltering more than you know.
question: >-
  Which reasonable decision might God be asking you to reconsider?
prayer: >-
  Emmanuel, make me kind when I am hurt, and willing to change course when you speak. Amen.
further: Isaiah 7:10-14
