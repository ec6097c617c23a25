slug: they-understood-the-reading
theme: A word to live by
title: They understood the reading
passage: Nehemiah 8:5-12
context: >-
  The exiles have come home and rebuilt Jerusalem's wall. They ask Ezra to read God's law aloud; the Tirshatha is the governor, and Levites assisted in worship.
body: |-
  Thirteen men with difficult names are the heroes of this passage. While Ezra reads from the platform, they move about in the crowd, stopping at one group after another to ask whether everyone has followed. Many of these people had grown up speaking another language. The Bible has always needed explaining, and there is no shame in being among those who need it.

  When they do understand, they cry. They can see how far they have drifted, and how much has been lost. Many preachers would regard that as a successful morning, and press it home. These leaders hurry round telling everyone to stop. There will be a day for confession, in a few weeks. But this day is holy, and therefore, they say, go and have something rich to eat.

  It is not the connection that we usually make with holiness. Yet the first thing to grasp, on hearing God speak after so long, is that he is still speaking to you. That is the setting of the well-known words, "the joy of the LORD is your strength". Remorse alone does not keep anybody going for long. And the joy has to be shared out, with portions sent to those who have nothing ready.

  They go off to make "great mirth", and the reason given is "because they had understood". If your reading leaves you only feeling bad, you may not yet have understood it.
question: >-
  Does the Bible more often leave you ashamed or glad, and who could help you with it?
prayer: >-
  Lord, send me people who make your words plain. Let me hear the welcome in them, and pass a portion on. Amen.
further: Nehemiah 8:13-18
