slug: if-the-foot-should-say
theme: Life together
title: If the foot should say
passage: 1 Corinthians 12:14-22
context: >-
  The church in Corinth had begun ranking its members by their gifts. Paul answers by imagining a body whose parts can talk.
body: |-
  Two speeches are given to the parts of this body, and they sound like opposites. The foot says that it does not belong, because it is no hand. The eye says to the hand, "I have no need of thee". One is downcast and the other is smug, yet both would end in the same surgery.

  Paul deals with the foot first, and he does so without flattery. He never claims that it is secretly a hand. He asks whether saying so has made any difference to the facts. A foot may feel as detached as it likes, and the blood will go on reaching it. Its place was settled by someone else, for God has arranged the parts "as it hath pleased him".

  Then he lets the daydream run. Suppose everybody did have the gift that everybody admires. Picture one enormous eye, lying on the floor, unable to hear or to get anywhere. A congregation made entirely of excellent speakers would be about as useful.

  His last word for the members who seem weak is stronger than we expect. We might have said that they are welcome. He says they are "necessary". The woman who can no longer leave her room, and the man who needs everything explained twice, are carrying something without which the rest would be ill.
question: >-
  Which speech are you more likely to make, the foot's or the eye's?
prayer: >-
  God, you put me where I am on purpose. Cure me of envying some people and of doing without others. Amen.
further: Romans 12:3-8
