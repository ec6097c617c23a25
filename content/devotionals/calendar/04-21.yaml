slug: the-prophets-complaint
theme: Room for doubt
title: The prophet's complaint
passage: Habakkuk 1:2-5
context: >-
  Habakkuk lived in Judah about six hundred years before Christ, when violence was common and the courts were corrupt. Judgment here means justice, and the heathen are the other nations.
body: |-
  Prophets generally speak to the people on God's behalf. Habakkuk faces the other way. His book opens in the middle of a quarrel that has evidently been going on for some time, since his first words are "how long".

  He has two grievances. God does not seem to hear, and God keeps making him look. "Why dost thou shew me iniquity"? He would quite like to be one of those people who can walk through the city without seeing anything. Instead he sees each beating and each bought verdict. The law has gone slack, he says, like a limb with no feeling in it. If you have ever put down the news and thought that you cannot take in one more child, you have felt what he is describing.

  An unbeliever could be saddened by all this, but could hardly feel let down. Habakkuk is in pain because he is convinced that God is good and able to act. His protest is made entirely out of his faith, and God had it preserved as Scripture.

  He does get an answer. Verse 5 is sometimes printed on posters, as a promise that God is about to do something unbelievably wonderful. Read one verse further and you find that the unbelievable thing is an invasion by Babylon. Habakkuk is horrified, and comes straight back with a second complaint, stronger than the first.

  That is allowed as well. You can tell God that his reply has made things worse. By the last page this man will be singing, in a shaky voice, and he gets there by refusing to leave the conversation.
question: >-
  What wrong have you stopped mentioning to God because nothing seemed to happen?
prayer: >-
  How long, Lord? You have seen what I have seen, and more. I am going to keep bringing it up. Amen.
further: Habakkuk 1:12-2:4
