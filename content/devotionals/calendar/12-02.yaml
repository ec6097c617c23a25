slug: the-patience-of-god
theme: "Advent: keeping watch"
title: The patience of God
passage: 2 Peter 3:8-14
context: >-
  Scoffers are asking what has become of Christ's promise to return, and Peter answers them.
body: |-
  When someone keeps us waiting, we supply a reason, and it is rarely generous. They have forgotten, or they do not care. Peter's readers had watched the first generation of believers die with the promise unfulfilled, and the same explanations were going round.

  He offers a different one. What looks like slackness is patience. God is "not willing that any should perish", and he is holding the door. Think of a driver who keeps the last bus standing because he can see somebody running, a long way down the street. The passengers look at their watches. It seems quite different if you are the one running.

  And you were. Had the end come when the first Christians begged for it, you would never have existed, let alone believed. Peter says that the patience is directed towards us, so those who are tapping their feet may have some repenting of their own to do.

  The day will come, he insists, and his language of fire is meant to sober us. Everything will be exposed, and much that looks solid will not last. But what he is looking forward to is a world where righteousness is at home. Until then each morning is a deliberate extension, granted for somebody's sake. It might be for a person you had given up on, and you might be part of how they hear.
question: >-
  For whom are you glad that God is still waiting?
prayer: >-
  Patient God, thank you for waiting for me. Help me to use the time, and to share your patience with others. Amen.
further: Ezekiel 18:21-23
