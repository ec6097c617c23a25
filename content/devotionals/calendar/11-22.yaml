slug: creation-waits
theme: All things new
title: Creation waits
passage: Romans 8:18-25
context: >-
  Paul sets the sufferings of believers within the story of the whole created world.
body: |-
  The word translated "earnest expectation" suggests someone craning their neck to see down a road. Paul applies it to the natural world. Rivers, forests and animals are all, in his picture, leaning forward, waiting for something to happen to us, because their own release is tied to ours.

  He hears a sound coming from it too. Everything that lives wears out, and much of it suffers, often at our hands. Paul does not call this the way things are meant to be. He calls it groaning, and he says that Christians, who have the Spirit, groan along with the rest. Faith gives no exemption. It may even sharpen the ache, as a first mouthful sharpens hunger.

  But there are two wards in a hospital where you might hear such a noise, and it makes all the difference which one you are passing. Paul says that this is the maternity ward. The pain is entirely real, and it is leading to a birth.

  So the hope is larger than souls escaping from a ruined planet. Our bodies are to be redeemed, and creation itself set free. That is a reason to treat both with care now. It also means that when you are saddened by a felled wood or by your own failing knees, you have not lost hope. You are waiting, in very large company.
question: >-
  Where do you hear creation groaning, and how might you wait with it?
prayer: >-
  God of hope, set free all that you have made, and give me patience until the day it happens. Amen.
further: Psalm 96:11-13
