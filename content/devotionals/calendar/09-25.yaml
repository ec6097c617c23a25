slug: plant-gardens
theme: Far from home
title: Plant gardens
passage: Jeremiah 29:4-14
context: >-
  Jeremiah writes to the exiles in Babylon, whose own prophets are promising that they will be home in two years. An expected end means a future to hope for.
body: |-
  Verse eleven is often given to people who are leaving school. Its first readers would not have put it on a card. It comes straight after the words "seventy years", which meant that nearly everyone listening would die in Babylon. God's thoughts towards them were of peace, and they were not going to get what they were praying for.

  They had been living out of their bags. There seemed no sense in mending a roof when deliverance was due at any moment, and there were preachers to encourage them. Jeremiah's letter says to unpack. Build something. Plant things that take years to bear. Think about who the children will marry. It is possible to waste a whole life in waiting for it to begin, in some other town, or once you are married, or well.

  Then he goes further than anyone could have expected. They are to pray for Babylon, and work for its good. These were the people who had dragged them from their homes. But their welfare is now tied up with their neighbours', and God, it turns out, cares about this city too.

  The best promise in the letter is one that they did not have to wait for. They had thought that God lived in Jerusalem. He says, "ye shall seek me, and find me", and he means there, beside a foreign canal, among the bean rows.
question: >-
  What would you plant if you accepted that you may be here for some time?
prayer: >-
  Lord, this is not where I meant to be. Help me to live here properly, to do it good, and to find you in it. Amen.
further: 1 Peter 2:11-17
