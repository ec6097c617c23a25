slug: borrow-empty-jars
theme: Elijah and Elisha
title: Borrow empty jars
passage: 2 Kings 4:1-7
context: >-
  In ancient Israel a creditor could take children to work off a debt. The widow of one of Elisha's fellow prophets comes to him.
body: |-
  Her husband had been a good man, and he had died in debt. The Bible sets those facts side by side without embarrassment. Now someone is coming for the boys. Elisha asks what she has in the house, and she gives the answer that we all give: nothing. Then she corrects herself. Nothing, except a little oil.

  God begins with the exception. But first she must do something that may have been harder than it sounds. She has to go to every door in the street and ask for a favour. People in debt tend to hide, and she is sent to let all the neighbours in on it. What she asks them for is their emptiness, which anyone can spare.

  Then the door is shut. Elisha is not even there, and there is no audience. It is just a woman and two boys, the very ones who were to be sold, running to and fro with jars. She is so absorbed that she holds out her hand for the next, and is told that there are no more. The oil lasted exactly as long as there was somewhere to put it.

  The ending is wonderfully down to earth. She is to sell it, pay what she owes, and live on the rest. God cares about the bill, and about next year as well. If money is frightening you, tell him, and then tell somebody in the street.
question: >-
  What is the one thing that you have, which you have been calling nothing?
prayer: >-
  Defender of widows, here is my little, and here is a great deal of emptiness. Make me humble enough to knock on doors. Amen.
further: Psalm 68:4-6
