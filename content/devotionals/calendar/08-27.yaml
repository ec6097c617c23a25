slug: a-handful-of-meal
theme: Elijah and Elisha
title: A handful of meal
passage: 1 Kings 17:9-16
context: >-
  There is a long drought, and God sends the prophet Elijah to a foreign town. Meal is flour, and a cruse is a small jug.
body: |-
  Told that a widow would support him, Elijah may have pictured a rich one. He finds a woman picking up sticks, and she needs only two, because the fire will not have to last long. She has planned the afternoon with terrible calm. She will bake what is left, she and the boy will eat it, and then they will die.

  God said that he had "commanded" her, but she seems to know nothing about it. She speaks of "thy God", for he is not hers. Still, she was already on her way to get a stranger some water, in a drought. Elijah's next request would be monstrous if it came alone, and it has been copied by frauds ever since. But it comes between "Fear not" and a promise, and he is going to stay and live on the same rations.

  The miracle is a quiet one. We are never told that the barrel filled up. It just did not run out. Most likely she scraped the bottom every morning, and every morning there was a handful. She could never have shown the neighbours a store, or felt secure for a month ahead. She could only look back, after many days, and see that they had all eaten.

  Strength often comes in the same way to those caring for someone, or getting through a grief. There is never enough for the week, and there is today's.
question: >-
  What has kept not quite running out in your life?
prayer: >-
  Lord, I can see the bottom of the barrel. Give me today's handful, and the courage to share it. Amen.
further: Luke 4:24-26
