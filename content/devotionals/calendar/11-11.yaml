slug: sown-in-peace
theme: Making peace
title: Sown in peace
passage: James 3:13-18
context: >-
  James has been writing about the tongue, and now addresses those who think themselves wise.
body: |-
  Asked to identify the wisest person in a room, we listen for who talks best. James would watch who leaves the room calmer. His test is conduct, which is what the old word conversation means here, and he expects real understanding to show itself as gentleness.

  He knows another kind of cleverness, and admits that it gets called wisdom. It is driven by envy and the wish to come out on top. It may be correct on every point, and you can recognise it by the disorder in its wake: the split committee, the family in which nobody is speaking.

  His description of the better kind repays slow reading. It is pure first, so it does not buy quiet with lies. But it is also "easy to be intreated", meaning that you can reason with it. A wise person can be told something. She may even change her mind in front of you, without feeling that she has lost.

  On a day when many countries remember their war dead, the last verse is worth keeping. Peacemakers are compared to farmers. They put something small into the ground and see nothing for months, and the crop, when it comes, is righteousness. We tend to hope that enough anger will produce a just result, with peace to follow. James says that the harvest will be of the same kind as the seed.
question: >-
  When did you last let someone change your mind?
prayer: >-
  Father, give me the wisdom that comes from above, and let me sow peace in the conversations of this day. Amen.
further: Proverbs 15:1-4
