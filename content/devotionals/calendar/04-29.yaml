slug: all-things-hold-together
theme: The world God made
title: All things hold together
passage: Colossians 1:16-20
context: >-
  Paul is describing Jesus to a young church in the small town of Colossae. Consist means hold together, and preeminence means first place.
body: |-
  Only about thirty years before this was written, the person it describes was walking round Galilee and getting tired. There were people still living who had seen him eat. And Paul says that the stars were made by him and for him, and that he is the reason they do not fly apart.

  Count how often "all things" comes. Paul keeps throwing the net out again in case something has been missed: things in heaven, things on earth, what you can see and what you cannot. The Colossians were nervous of invisible powers and inclined to think that Jesus might cover only part of life, with other arrangements needed for the rest. We do the same when we file him under religion, and suppose that chemistry or the economy belongs to some other department. There is nowhere you can go today that is foreign territory to him.

  "By him all things consist." The verb is about now. Creation is less like a clock that he once wound than a note that he is still singing. Gravity goes on working, and your cells go on dividing, because he is faithful.

  That may be a relief if you are the one who holds everything together, in your family or your office, and have been afraid of what would happen if you were ill for a week. The post is already filled.

  The poem climbs as high as language will go, and then its last verse has blood in it. When his world did come apart, the one who holds it did not let go and start another. He took the strain in his own body.
question: >-
  What are you trying to hold together that you could entrust to him?
prayer: >-
  Lord Christ, everything I will touch today is yours. Hold what I cannot, and make peace wherever it has torn. Amen.
further: Hebrews 1:1-4
