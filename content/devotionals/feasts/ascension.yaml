slug: why-stand-gazing
daysFromEaster: 39
theme: Ascension
title: Why stand gazing?
passage: Acts 1:6-11
context: >-
  Forty days after rising from the dead, Jesus is taken up into heaven. Christians call this the Ascension, when he takes his place at the Father's side.
body: |-
  Their last question to him is about dates. Is it now? Will the kingdom be restored at last? He tells them that the calendar is the Father's business, and gives them a map instead: Jerusalem, then Judaea, then Samaria, where they would rather not go, and on to the edge of the world.

  Then a cloud takes him. In Israel's story a cloud is the sign of God's own presence, the one that covered Sinai and filled the temple. Luke is telling us whose company Jesus has entered. And he goes as he is, with the body that was born of Mary and the scars it collected. One of us is now at the heart of God's rule over everything, someone who knows from the inside what it is to be tired or bereaved.

  The disciples do what anybody does after a departure. They keep looking at the spot, like people on a platform when the train has gone round the bend. It takes two messengers to bring their chins down.

  The message is kind: "this same Jesus" will come again. The one at the end of history will be the one they have eaten breakfast with. They need not keep watch on the sky for fear of missing him.

  You may have a spot of your own that you keep staring at, some time or place where God was once very near. The eleven walked back down the hill to a room in the city, and started praying with the others about what came next.
question: >-
  What is your Jerusalem, the nearest place where you could show what Jesus is like?
prayer: >-
  Ascended Lord, you have carried our humanity into heaven. Speak for me there, and give me strength for the street where I live. Amen.
further: Hebrews 4:14-16
