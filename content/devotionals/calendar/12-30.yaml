slug: annas-long-wait
theme: Christmas
title: Anna's long wait
passage: Luke 2:36-40
context: >-
  While Simeon is still speaking in the temple, an old woman comes up to the family.
body: |-
  Luke gives us her life in figures. She was married for seven years, and has now reached eighty-four, or possibly has been a widow for that long. Either way, the future she expected ended when she was young, and what came afterwards was nearly all of it. No children are mentioned.

  A loss like that can close a person up. Anna took her empty days to the temple and spent them on prayer, until she was as much a part of the place as the pillars. Visitors probably thought her a little odd. She belonged to Asher, one of the northern tribes generally written off as lost, and she had not been lost at all.

  She arrives "in that instant", which sounds like luck until you remember that she was always there. Sixty years of turning up had put her in the right place. And at her great age she starts something new, going round the city to all who were waiting for redemption and telling them that it had come. She evidently knew who they were.

  Then the family goes home to Nazareth, and the child grows, and for years there is nothing to report. Most of life with God is like that, as it had been for Anna. You have kept some days of prayer this year and missed others, and few will have seemed momentous. Keep coming.
question: >-
  What has simply turning up made possible in your life with God?
prayer: >-
  Lord, make me constant like Anna, quick to recognise you and glad to speak of you. Amen.
further: Psalm 92:12-15
