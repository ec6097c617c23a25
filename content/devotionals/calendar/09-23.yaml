slug: a-look-in-the-mirror
theme: A word to live by
title: A look in the mirror
passage: James 1:19-25
context: >-
  James is the most practical of the New Testament writers. A glass is a mirror, and superfluity of naughtiness means the wickedness that overflows in us.
body: |-
  The man in the illustration does look. He is no scoffer, and he may look every morning. He sees that there is egg on his chin, and thinks how true that is, and what an excellent mirror. Then he goes out. James finds him ridiculous, and means us to, until we see who it is.

  The danger is peculiar to people who like sermons and daily readings. Being moved by something feels very much like doing it. We read about generosity and have a generous glow, and the glow is entered in the accounts as though money had changed hands. James calls this "deceiving your own selves". Nobody else is taken in.

  The other person in the passage bends over and stays. And what he sees there is called "the perfect law of liberty", which is an unexpected name for a law. The mirror shows more than the egg. It shows who you really are, someone in whom God's word has been planted like a graft in a tree. The forgetful man has forgotten "what manner of man he was", and so he goes off and acts like somebody else.

  James has supplied something to practise on, in case we are at a loss. Be quick to listen, slow to speak and slow to get angry. There will almost certainly be an opportunity before noon, and the blessing, he says, is in the doing.
question: >-
  What is one thing that you have been agreeing with for years and not doing?
prayer: >-
  Lord, do not let me close this and forget. Here is the one thing that I will do today. Help me. Amen.
further: Matthew 7:24-27
