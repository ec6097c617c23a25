slug: can-these-bones-live
theme: Life from the dead
title: Can these bones live?
passage: Ezekiel 37:1-10
context: >-
  Ezekiel is a priest living among Jewish exiles in Babylon. Jerusalem has fallen, and God gives him a vision. To prophesy is to speak God's message.
body: |-
  Before God asks him anything, he makes Ezekiel walk round. Up and down the valley they go, a priest who has been trained all his life never to touch a corpse, picking his way between ribs. He reports two findings: there were very many, and they were very dry. Whatever hope is coming will not be the kind that depends on not looking closely.

  Then the question: can these live? No would be an insult to God, and yes would be more than he can honestly say. "O Lord GOD, thou knowest." It is a useful answer to have by you when someone asks whether a marriage, or a church, or your own faith is going to recover.

  It is enough for God to work with. Ezekiel is told to preach to the least promising congregation in history, and he has not finished before the rattling starts.

  The miracle comes in two stages, with an unnerving pause between. Everything is reassembled, sinew and skin, and the valley is now full of perfect bodies lying still. People who have come through a catastrophe may know that stage. You are back at work, you look fine, everyone is relieved, and there is no breath in you. God does not regard that as finished. He tells the prophet to speak again and call the wind, which in Hebrew is the same word as breath and spirit.

  The next verse explains where the vision came from. The exiles had been saying, "Our bones are dried, and our hope is lost". God had overheard, and began with their own words.
question: >-
  Where have you been put back together but not yet come alive?
prayer: >-
  Lord God, you know what can live, and I do not. Walk me through my valley, and send your breath. Amen.
further: Ezekiel 37:11-14
