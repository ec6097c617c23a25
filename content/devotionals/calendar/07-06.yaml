slug: a-plain-yes
theme: The words we speak
title: A plain yes
passage: Matthew 5:33-37
context: >-
  In the Sermon on the Mount, Jesus takes up the custom of backing a statement with an oath. To forswear is to swear falsely.
body: |-
  An oath is an admission. When I say that this time I really, honestly mean it, I let you know that there are other times. In Jesus' day the thing had become a fine art, with some formulas counted as binding and others, which avoided God's name, leaving a little room. You might swear by heaven or by Jerusalem, and keep your fingers crossed.

  Jesus goes through the options and finds God in all of them. Heaven is his throne and the earth is his footstool. Even your own head is not yours to put up as security, since you cannot stop one hair from going grey. There is no corner where words are off the record. Every sentence is spoken in front of God, so every sentence may as well be true.

  Some Christians have concluded that they should refuse an oath even in court, while most think that he was speaking of everyday talk. Either way, the hard part is the same. It is saying that you will be there, and being there. It is also saying no, when you mean no, in place of that warm, vague answer which leaves someone hoping for a fortnight.

  People whose words need no decoration are very restful to know. You do not have to work out what they meant. Jesus was like that, which is why his promises can be taken just as they stand.
question: >-
  What have you said yes to that you do not intend to do?
prayer: >-
  God of truth, make my words simple. Help me to promise less and to keep it. Amen.
further: Psalm 15
