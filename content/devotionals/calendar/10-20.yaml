slug: to-the-unknown-god
theme: Good news travels
title: To the unknown God
passage: Acts 17:22-28
context: >-
  Waiting in Athens for his friends, Paul is invited to explain himself to the city's council.
body: |-
  Somebody in Athens had been honest enough to put up an altar to a god whose name they did not know. Paul noticed it because he had been walking about the city and reading things. The idols distressed him, Luke tells us, yet he looked long enough to find the one inscription that admitted a gap.

  He begins there. His hearers do not know Moses or the prophets, so he quotes their own poets. He is not flattering them, for he goes on to say that the maker of the world lives in no temple and needs nothing from their hands, and he says it within sight of the Parthenon.

  The picture he draws of the human race is a tender one. We are all of one family, and we are like people in a dark room, put here that we might "feel after him, and find him". The surprise is how short the distance is. The one we grope for is "not far from every one of us". He has been giving us each breath we used in the search.

  That holds for your neighbour who has never opened a Bible, and it is a reason to listen to her before you speak. She may have an unnamed altar of her own: a gratitude with no address, or a hope she cannot account for.
question: >-
  Where did you sense God before you had a name for him?
prayer: >-
  Giver of life and breath, thank you for being near before I looked for you. Make me attentive to those who are searching. Amen.
further: Isaiah 42:5-7
