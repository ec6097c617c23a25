slug: what-shall-we-do
theme: "Advent: prepare the way"
title: What shall we do?
passage: Luke 3:10-16
context: >-
  John the Baptist has told the crowds at the Jordan to show that their repentance is real.
body: |-
  After all his talk of vipers and axes, they must have braced themselves. Here was a man who lived in the desert on insects. When they asked what they should do, they might have expected to be told to sell up and join him.

  He says that anyone with two coats should give one away. Tax collectors are to collect the correct amount. Soldiers are to stop bullying people for money and live on their pay. It is almost disappointing. Everyone is sent home to the same job, to do it honestly.

  But each answer lands on the exact spot. Overcharging was the whole point of being a tax collector, and intimidation was a soldier's accepted perk. John picks the thing that everybody in that line of work does and no one thinks of as a sin. A grand gesture would have been easier, since it need only be made once.

  All three answers have to do with money and with people weaker than oneself. That, apparently, is where you get ready for the Messiah. So imagine taking your turn in the queue, telling John how you earn your living, and asking the question. You probably know what he would say. And if nothing comes to mind, go and count your coats, because it is December and someone has none.
question: >-
  What is the accepted dishonesty in your own line of work or life?
prayer: >-
  Lord, make my repentance practical. Show me what to share and what to stop. Amen.
further: Micah 6:6-8
