slug: slow-of-speech
theme: Out of Egypt
title: Slow of speech
passage: Exodus 4:10-16
context: >-
  God has told Moses to go back to Egypt and demand Israel's freedom. Moses has already raised three objections. Dumb here is an old word for unable to speak.
body: |-
  Moses makes a rather sharp observation. He was no speaker before, he says, "nor since thou hast spoken unto thy servant". In the last few minutes he has seen his staff turn into a snake and his hand become diseased and well again. He has been checking, and his tongue is just the same.

  We do not know whether he stammered or simply froze in front of people. Whatever it was, God never tells him he is imagining it, and never cures it. He says that he made that mouth, and that people who are deaf or blind are his handiwork as much as anyone. He knew whom he was calling. The promise is oddly exact: "I will be with thy mouth". God will be present at the very spot Moses is most ashamed of.

  There is no anger in any of this. It comes only when Moses runs out of reasons and says what he means, which is please send somebody else. Even then, what God's anger produces is a brother. Aaron is good with words, and he is already on the road, and he will be glad to see you.

  So the help had set out while Moses was still arguing that the thing was impossible.

  You may have been waiting to be fixed before you agree to something, until you are less anxious or better educated. It might be more useful to ask who could go with you. The book of Deuteronomy, as it turns out, is almost entirely Moses making speeches.
question: >-
  What weakness have you assumed rules you out?
prayer: >-
  My Maker, you know the part of me I wish were different. Be with me just there, and help me welcome whoever you are sending. Amen.
further: 2 Corinthians 12:7-10
