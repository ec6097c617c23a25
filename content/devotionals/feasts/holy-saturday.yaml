slug: the-day-between
daysFromEaster: -1
theme: Holy Week
title: The day between
passage: Luke 23:50-56
context: >-
  Jesus has died, and the Sabbath, the Jewish day of rest, begins at sunset. A sepulchre is a tomb, here a chamber cut into rock.
body: |-
  After a death there are things to do, and people are often grateful for them. Someone has to see the officials. Someone has to find a grave. Joseph, who had been waiting for the kingdom of God, finds himself asking a Roman governor for a corpse, and then managing the weight of it down from the cross.

  The women follow and take careful note of the place. They go back and get the spices ready, working against the light. Then the sun sets, and there is nothing more they are allowed to do.

  Luke gives the next twenty-four hours half a verse. They "rested the sabbath day according to the commandment."

  We call it the day between, but they did not know there was anything on the other side. You do not prepare burial spices for someone you expect to see alive. As far as they could tell, this was simply how life would be now. And they kept God's commandment on the day when God seemed to have let them down completely, perhaps out of trust, perhaps because it was what they had always done.

  A lot of life is spent here. The worst has happened, the phone has stopped ringing, and no meaning has appeared. The church keeps a whole day for it every year and does not hurry it along.

  The creed says of Jesus that he was buried. He has lain in the place where nothing happens. What came next would not depend on anyone's having kept their hopes up.
question: >-
  What loss are you living with that has, so far, no next chapter?
prayer: >-
  God of the shut tomb, I cannot see you doing anything. Stay with me, and with all who mourn today, while we wait. Amen.
further: Lamentations 3:1-26
