slug: carried-far-away
theme: What the cross has done
title: Carried far away
passage: Leviticus 16:20-22
context: >-
  Once a year, on the Day of Atonement, Israel's high priest dealt with the sins of the whole people. One goat was sacrificed; these verses are about a second. Jewish people still keep the day as Yom Kippur.
body: |-
  The most solemn part of this day took place where nobody could see it. The high priest went behind a curtain, alone, and the people had to take it on trust that they had been forgiven. God seems to have known that they would need something to watch as well.

  So a live goat is brought out. Aaron leans both hands on its head and says aloud what Israel has done that year. The word "all" keeps coming: all the iniquities, all their transgressions, all their sins. Somewhere in that recital, each person listening would hear their own.

  Then a man who has been standing ready takes the rope and starts walking. Imagine following them with your eyes, past the last tents, out over the stones. The goat is the size of a dog, then of a beetle. For a while you think you can still make it out. Then there is only the heat shimmering, and it has gone to "a land not inhabited", where there is nobody to meet it and ask whose sins those were.

  We get our word scapegoat from this chapter, and use it for someone blamed so that the rest need not own up. Here it works the opposite way. Everybody owns up, and no neighbour has to be driven out.

  Christians see in this a picture of Jesus, who was led outside the city bearing what was ours. It may help to do as Israel did: name the thing in actual words, and then stay long enough to watch it go. The man came back without the goat.
question: >-
  What have you confessed but keep going out into the desert to look for?
prayer: >-
  Merciful God, here is what I have done. Thank you that Jesus has carried it further than I can see. Help me to leave it there. Amen.
further: Hebrews 9:11-14
