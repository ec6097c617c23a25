slug: i-have-called-you-friends
theme: Friends and family
title: I have called you friends
passage: John 15:12-17
context: >-
  At his last supper, Jesus tells the disciples how he regards them. Ordained here means appointed.
body: |-
  A servant is told what to do. He may be well treated, but nobody explains things to him, and when the family begins to talk he leaves the room. Jesus names this as the difference. He has told them everything that he heard from his Father. A friend is someone who has been let in on it.

  Many of us are more comfortable as staff. The duties are clear, and you get time off. It is possible to work for God for decades, conscientiously, without its ever occurring to you that he might like you, or want to tell you what is on his mind. There are still commands in this friendship, since he is still the Lord. But there turns out to be only one, which is to love the others.

  Consider when he said it. Within a few hours these men would all have run away, and he knew that, having just told them so. He picks this evening to call them friends, and to say what the greatest love does for its friends. By the next afternoon he had done it.

  In case they should think that it rested on their own good judgement, he reminds them: "Ye have not chosen me, but I have chosen you". Pupils normally selected their rabbi. Anyone who remembers waiting to be picked for a team will know what it means to hear your name called first, by someone who has seen you play.
question: >-
  Do you relate to Jesus more as an employee or as a friend?
prayer: >-
  Lord, I would not have dared to use the word. Since you have, tell me what is on your heart, and I will tell you mine. Amen.
further: Exodus 33:7-11
