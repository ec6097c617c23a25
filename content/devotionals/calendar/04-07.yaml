slug: the-foolishness-of-god
theme: What the cross has done
title: The foolishness of God
passage: 1 Corinthians 1:18-25
context: >-
  The church in Corinth has split into fan clubs for different preachers. Paul, himself a Jew writing to a Greek city, reminds them what the message was.
body: |-
  We have seen so many crosses in silver and on spires that it takes an effort to hear how the first preachers sounded. They were going round the cities of the empire announcing that the rescuer of the world was a man from the provinces who had been executed, naked, beside a road. It was like asking people to put their hope in a noose.

  Paul describes two reasonable objections. Some people want a sign: show us that this works. Others want wisdom: show us that it is intelligent. Most of us would like both, a faith that gets results and that we could mention among clever friends without blushing. He admits that what he has to offer looks, at first, like a failure on each count.

  He has nothing against thinking; this very paragraph is a brilliant argument. His point is that nobody ever thought their way to this. Ask the best minds to describe God and they will start with the greatest thing they know and make it bigger. None would have arrived at a God who lets himself be pushed out of the world and forgives the people pushing.

  And if God were reached by brains, the clever would get there first, as they do with so much else. A cross puts the professor and the person who cannot read on the same patch of ground, equally surprised.

  There may be a moment today when the Christlike course looks plain stupid, letting an insult go, or spending an hour on someone who can do nothing for you. It looked that way when he took it.
question: >-
  Where does the fear of looking foolish shape your faith?
prayer: >-
  God, I would have planned a more impressive rescue. Thank you for the one you chose. Teach me to trust your weakness over my strength. Amen.
further: 1 Corinthians 1:26-2:5
