slug: here-comes-the-dreamer
theme: Jacob and Joseph
title: Here comes the dreamer
passage: Genesis 37:18-28
context: >-
  Joseph is his father's favourite, with a special coat and dreams of ruling the family. He has been sent to check on his older brothers, far from home.
body: |-
  They know him at a distance by the coat. By the time he is near enough to wave, they have settled it. It helps that they do not use his name. He is "this dreamer", and it is much easier to dispose of a label than of a boy of seventeen whom you taught to walk.

  The most chilling line is a domestic one. Having thrown him down a dry cistern, "they sat down to eat bread". Genesis does not mention here that he made any sound. We only find out some twenty years later, when the brothers admit to one another that he had begged them, and that they would not listen. They had been hearing it ever since.

  Two of them try half measures. Reuben plans a secret rescue, because he dare not oppose the rest openly, and he is too late. Judah suggests a sale, since "he is our brother", and so they can feel merciful and make a profit. Nobody simply stands up and says no.

  God is not named in this chapter. He will bring great good out of it, but no one at the pit could have known that, and it does not make the deed less cruel. If you are at the bottom of something that other people did, you need not pretend to see the purpose. Joseph could see only a small circle of sky.
question: >-
  Is there anyone whom you have stopped calling by name, even in your thoughts?
prayer: >-
  Lord, stop my resentments while they are small. Hear those who are crying out while others eat. Amen.
further: Genesis 42:18-24
