slug: rend-your-heart
daysFromEaster: -46
theme: Lent begins
title: Rend your heart
passage: Joel 2:12-17
context: >-
  Ash Wednesday begins Lent, forty days of preparation for Easter. The prophet Joel is speaking to a country whose crops have been stripped by locusts.
body: |-
  In Joel's world, a person who heard terrible news took hold of his robe at the neck and ripped it. The whole street could see that something had happened. It was an honest custom, but like any custom it could be performed. You could tear the cloth, have it stitched, and be the same man by the end of the week.

  "Rend your heart," says the prophet. Let the tear go through to the person underneath.

  That would be a frightening thing to do in front of someone who might use it against you. So Joel gives his reason in the same breath: "for he is gracious and merciful, slow to anger". He is borrowing the words God used of himself just after Israel had made a golden calf. People who had done their worst once before had found this to be true.

  Then he calls everybody in. The old must come, and babies still at the breast, and a couple fetched out of their wedding room. No one is left over to stand at the side and watch the sinners go by.

  In many churches today people will queue to have ash marked on their foreheads, and the minister will wear the same smudge as everyone else. It washes off tonight. Whether or not you receive it, and whatever you give up for Lent, you could begin by telling God one true thing that you usually keep buttoned up. His invitation starts with the words "also now", which means that even now there is time.
question: >-
  What would you admit to God if you were sure he would be kind about it?
prayer: >-
  Merciful God, I am dust, and I have wandered. Through these forty days turn me towards you, all the way through. Amen.
further: Psalm 51
