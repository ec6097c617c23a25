slug: his-name-is-john
theme: "Advent: God with us"
title: His name is John
passage: Luke 1:57-66
context: >-
  Elisabeth's son has been born, and the village gathers on the eighth day to name him.
body: |-
  The neighbours mean well. They are delighted for her, and they have already started calling the baby Zacharias, because that is what one does. He will be a priest like his father and carry on the line. When his mother objects, they explain that no one in the family is called John, and then they go over her head.

  The old man asks for something to write on. He has had nine months to think about the last time he contradicted an angel. He does not put that he would prefer John, or that they have decided on it. He writes, "His name is John", as a thing settled elsewhere. It means that the Lord is gracious.

  In those four words he backs his wife against the whole village, and gives up his claim to a son in his own image. This boy will never serve at the altar as he did. He will live in the desert and wear camel hair. And at the moment of letting go, Zechariah gets his voice back.

  Families gathering this week will bring their expectations with them, about who takes after whom and how things have always been done. There is love in that, and it can also be a tight fit. The neighbours end with a better attitude than they began with, wondering what this child will be. Try looking at your own relatives with that question open.
question: >-
  Whom do you need to release from your idea of what they should be?
prayer: >-
  Gracious Lord, help me to welcome the new thing you are doing in the people I love. Amen.
further: Isaiah 43:18-19
