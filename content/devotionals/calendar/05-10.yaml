slug: a-day-off-for-everyone
theme: Rest
title: A day off for everyone
passage: Deuteronomy 5:12-15
context: >-
  Moses repeats the Ten Commandments to a new generation. The Sabbath is the weekly day of rest; Christians differ over which day to keep and how strictly.
body: |-
  This commandment is mostly a list of other people. Your son, your daughter, the man who works for you, the woman who works for you, the ox, the donkey, the foreigner. It reads as if drafted by someone who knew every dodge. The head of the household, told to rest, would naturally put his feet up and call for a drink, and one by one all those he might call are taken away from him.

  The purpose is spelled out: that they "may rest as well as thou." For one day in seven you could not tell by looking who was the boss.

  In Exodus the reason for the Sabbath is that God rested after creation. Here Moses gives a different one. "Remember that thou wast a servant in the land of Egypt". You know what it is to have no day off. You know how it felt when Pharaoh answered a request for time to worship by raising the workload. Now that you are going to have farms and staff of your own, you are not to turn into him.

  So rest is a sign that you are free, and if you are unable ever to stop, it is worth wondering who owns you. But it is also something you owe. Our leisure is often made out of other people's shifts, the driver at the door, the colleague who gets our message at ten at night, the one member of the family for whom a holiday means cooking in a different kitchen.

  Somebody's day off may be in your gift.
question: >-
  Who is working while you rest, and when do they get their turn?
prayer: >-
  Lord, you bring slaves out. Free me from the need to keep going, and let no one be worn down for my convenience. Amen.
further: Mark 2:23-28
