slug: but-if-not
theme: Courage
title: But if not
passage: Daniel 3:13-18
context: >-
  Three Jewish officials in Babylon have refused to bow to the king's golden statue. Not careful to answer means that they have no need to defend themselves.
body: |-
  The king is being quite reasonable, by his standards. He offers to have the band play it again. All they need do is bend for a moment, with everybody else, and they can think what they like while they are down there.

  Their reply has two parts. The first is what we expect from heroes of faith: God is able to rescue them, and they believe that he will. Then come three short words, "But if not". They have looked squarely at the possibility that they will pray and be burned anyway, and it makes no difference to the decision.

  Some would call that a lack of faith, and tell us that we must never admit such a thought. It is really faith at its full height. If they served God only on condition of being rescued, then safety would be their god, and they might as well bow to the statue. They trust his power completely and do not presume to know his plans. Nebuchadnezzar has no hold on people like that.

  We know that they came out without even smelling of smoke. They did not know it when they spoke, and many who have said the same words since were not brought out. It is a prayer for the night before the results or the verdict. Ask with all your heart, and then see whether you can add the second part.
question: >-
  Is there an outcome on which your loyalty to God secretly depends?
prayer: >-
  Lord, you are able, and I am asking. But if not, keep me yours. Amen.
further: Daniel 3:19-28
