slug: what-the-servants-knew
theme: Meeting Jesus
title: What the servants knew
passage: John 2:1-11
context: >-
  Jesus and his first followers are guests at a village wedding. Such feasts could last for days, and running out of wine would have shamed the family.
body: |-
  Hardly anyone at this wedding knows that there has been a miracle. The guests go on talking. The man in charge of the feast is puzzled by the order in which the drinks have been served. The bridegroom is congratulated for something he did not do, and was perhaps never told how near he came to disgrace.

  John slips the exception into brackets: "but the servants which drew the water knew".

  They knew because their arms ached. Six stone jars of that size held something like five or six hundred litres, and every drop had to be fetched. It must have seemed a stupid job. The shortage was of wine, and here they were hauling water. Still, they filled the jars "up to the brim", and then one of them had to carry a cupful across the room to the boss.

  So the first sign of Jesus' glory is seen best from the kitchen. And what it shows is that he is lavish. Nobody was dying. A family was about to be embarrassed, and he answered with far more wine than they needed, of a quality they could not have afforded. The prophets had pictured God's future as a feast with the finest wine, and here was an early taste of it in a village in Galilee.

  Much of what Jesus asks of us feels like carrying water: making the meal, visiting again, praying for the same person. We cannot turn it into anything. But the people who do the carrying are often standing in the right place to see what he does with it.
question: >-
  Which of your tasks feels most like carrying water just now?
prayer: >-
  Generous Lord, you know what I have run out of. I will bring what I can, plain as it is. Make it into something that gives other people joy. Amen.
further: Isaiah 25:6-9
