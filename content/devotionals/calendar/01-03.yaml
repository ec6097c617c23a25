slug: a-road-through-the-desert
theme: Beginning again
title: A road through the desert
passage: Isaiah 43:16-21
context: >-
  The prophet speaks to people from Judah who have been deported to Babylon. Hundreds of miles of dry country separate them from home.
body: |-
  God begins by reminding his people of the best thing that ever happened to them. He is the one who made "a way in the sea", when their ancestors escaped from Egypt and the chasing army went out like a snuffed wick. Every child among the exiles knew that story.

  Then, having brought it up himself, he tells them to stop dwelling on it. "Remember ye not the former things."

  We usually hear that as advice to forget our failures. But the former thing he has just described was a miracle. Good memories can hold us as tightly as bad ones. There was the church where you felt at home, or the year when prayer came easily, and ever since you have been waiting for God to do that again, in the same way, with the same feeling.

  The exiles could have waited for ever for a sea to part. There was no sea between Babylon and Jerusalem. Their problem was desert, and so the new rescue would be the old one turned inside out. Last time God put dry ground in the middle of water. This time he will put water in the middle of dry ground. Someone watching only for a repeat might walk straight past it, which may be why he asks, "shall ye not know it?"

  He says it will "spring forth", as a seedling does. At that stage a new thing is small, and hard to tell from a weed. You would have to be looking at the ground you are on now.
question: >-
  Is there a good time in your past that you keep asking God to repeat?
prayer: >-
  Lord, thank you for all you have done for me before. Keep my memories from blocking the view, and help me recognise your work when it looks unfamiliar. Amen.
further: Isaiah 43:1-7
