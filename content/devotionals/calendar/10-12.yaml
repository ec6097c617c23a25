slug: a-wider-family
theme: Friends and family
title: A wider family
passage: Mark 3:31-35
context: >-
  Jesus' relatives have heard about the crowds, and have come to take him home, fearing that he is out of his mind. Without means outside.
body: |-
  Mark arranges the scene with care. The family is outside, standing, and sends in a message. Inside, sitting in a ring, is an assortment of fishermen, tax collectors and people who have lately been ill. Everyone expects him to get up, for in that world nothing came before your mother.

  His reply must have hurt, and we should not pretend otherwise. He loved her, and one of the last things that he did was to find her a home. His brothers later became his followers. But just now they want to stop him, for his own good, and he will not be stopped. Some readers know what it is to disappoint a loving family by obeying God. He has been there.

  For those in the ring, though, it was an astonishing moment. He "looked round about" at them, face by face, and called them his nearest relations. He adds the word "sister", which no one had mentioned, so there were women in that circle and he wanted them to know that they were included. And what were they doing, that counted as the will of God? They were sitting near him and listening.

  Churches sometimes speak as if the Christian life were designed for couples with children. Jesus, who was single, founded a family that anyone can join. That lays a duty on the rest of it to see that nobody eats every meal alone.
question: >-
  Who in your church needs you to be a relative, and not just an acquaintance?
prayer: >-
  Jesus, my brother, thank you for looking round and including me. Help me to treat your family as mine. Amen.
further: John 19:25-27
