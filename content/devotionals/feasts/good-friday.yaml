slug: between-two-thieves
daysFromEaster: -2
theme: Holy Week
title: Between two thieves
passage: Luke 23:35-46
context: >-
  Jesus has been condemned and nailed to a Roman cross outside Jerusalem, with a criminal on either side. The sixth hour is noon.
body: |-
  The same advice comes three times, from steadily closer. The rulers say he should save himself. The soldiers walk up and say it. Then it comes from the next cross, out of a man fighting for breath. They all take it for granted that anyone with power would use it to get down.

  "He saved others," they jeer, and it is perfectly true. He is doing it now, and that is why he stays.

  One person sees something else. He is a convicted man who admits that his sentence is fair. He looks sideways at a stripped and bleeding stranger, under a sign put up as a joke, and speaks to him as to a king with a future. "Lord, remember me." People were crucified so that they would be wiped out, and he asks only to stay in somebody's mind.

  He has nothing to offer. His hands are fixed where they are; he will never repay a victim or live one decent day. The answer gives him far more than he asked, and gives it at once: "To day shalt thou be with me in paradise."

  Then the light fails for three hours. The curtain in the temple tears. Jesus takes a line from a psalm, puts the word Father in front of it, and dies.

  There is no task for you in this reading. Luke says that the people stood watching. Stay there for a while, and if you want words, the man on the next cross has left you some.
question: >-
  What do you want to say to Jesus as you stand here?
prayer: >-
  Jesus, you would not save yourself, and you have saved me. I have nothing in my hands. Remember me in your kingdom. Amen.
further: Psalm 22
