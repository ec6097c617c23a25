slug: the-wall-comes-down
theme: Making peace
title: The wall comes down
passage: Ephesians 2:13-19
context: >-
  Paul reminds non-Jewish believers how they came to belong among God's people.
body: |-
  In the temple at Jerusalem a stone barrier marked how far a foreigner might go, and notices along it warned that the penalty for passing was death. Two of those notices have been found. Paul had particular reason to remember them, since he was arrested on a rumour that he had taken a man from Ephesus beyond that line.

  The barrier was still standing in his day, and he speaks of the wall as already down. Christ "is our peace", he says. The hostility was put to death at the cross, where both sides turned out to need the same mercy.

  Neither group is told to become the other. Out of the two, something new is made. And peace is preached to those who were near as well as those who were far off, because the insiders had not arrived either. They come to the Father together, by one Spirit, through one door.

  This means that you cannot be brought close to God without being brought close to some people you would not have picked. They come with him. Churches have been diligent in rebuilding the wall along lines of race, class and opinion, and it usually feels like prudence at the time. Think of the believer you would least like to sit beside. You have the same access, bought at the same price.
question: >-
  Which wall do you still act as though Christ had left standing?
prayer: >-
  Christ our peace, you brought me near. Teach me to welcome everyone else you have brought. Amen.
further: Galatians 3:26-29
