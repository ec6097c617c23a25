slug: the-altar-repaired
theme: Elijah and Elisha
title: The altar repaired
passage: 1 Kings 18:30-39
context: >-
  On Mount Carmel, the prophets of the god Baal have spent all day calling for fire from heaven, and nothing has happened. Now it is Elijah's turn.
body: |-
  After hours of shrieking and dancing, the first thing he says is "Come near unto me". Then he does some building work. There had been an altar to the Lord on that hill, and it had been knocked down or just left to fall. The crowd stands and watches a man lifting stones back into place.

  They would have counted them. The nation had split two generations earlier, and this northern kingdom had only ten tribes. Elijah uses twelve. Without a word he reminds them who they are, and that God has not accepted their divisions. Then he soaks everything three times over, so that no one can suspect him of a trick. He is making it as hard as possible, like someone who is not at all anxious.

  His prayer takes less than half a minute. The others had cut themselves to get their god's attention, and we sometimes pray as though ours needed similar persuading. Elijah just talks. And what he most wants the people to know is that "thou hast turned their heart back again". The fire is a way of telling them that they are wanted.

  We cannot order fire, and Elijah did so only at God's word. But most of us know where our own altar is lying in the grass, some habit of prayer that came apart a stone at a time. The stones are all still there.
question: >-
  What practice have you let fall down that you could begin to rebuild?
prayer: >-
  Lord, you are God. I will put the stones back, and the fire must come from you. Turn my heart again. Amen.
further: 1 Kings 18:20-29
