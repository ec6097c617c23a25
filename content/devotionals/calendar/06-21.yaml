slug: writing-on-the-ground
theme: Forgiving
title: Writing on the ground
passage: John 8:3-11
context: >-
  Some religious leaders try to trap Jesus between the law of Moses and mercy. The oldest copies of John lack this story, but the church has long treasured it.
body: |-
  Adultery takes two, and they have brought one. That tells us how much this is about the law. The woman is bait, stood in the middle of a ring of men while they discuss her over her head. Everyone is staring at her, except Jesus, who bends down and looks at the ground.

  People have always wanted to know what he wrote. We are not told, and it may be that the stooping was the point. It draws the eyes away from her. It slows everything down, and a crowd needs speed. When he does speak, he breaks it up into individuals, for somebody will have to be "first". Then he bends again, so that each man can leave without being watched. He is merciful even to them.

  The oldest go soonest, having more to remember. At the end there is one person left who meets the condition for throwing a stone, and he asks her a question. It is the first time that anyone has spoken to her.

  The order of his last words matters very much. "Neither do I condemn thee" comes before "go, and sin no more". We generally assume that it runs the other way, and that if we can stop for long enough he may withdraw the charge. She is given the verdict first, and walks home in it to begin a different life.
question: >-
  Which do you find harder to hear from Jesus, that he does not condemn you or that you can change?
prayer: >-
  Jesus, take the stone out of my hand, and lift up my head when I am the one in the middle. Amen.
further: Romans 8:1-4
