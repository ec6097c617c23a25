slug: an-old-commandment
theme: Friends and family
title: An old commandment
passage: 2 John 1:4-6
context: >-
  This note, one of the shortest books of the Bible, is addressed to a chosen lady and her children, probably a church and its members.
body: |-
  The writer almost apologises for having nothing new to say. Other teachers were going round with fresh and advanced ideas, and beside them he must have seemed like an old man repeating himself. Love one another. They had heard that on the first day.

  But some things are never finished by being heard. You do not tell someone that you have already had breakfast, years ago. We like a new insight because it gives the sensation of progress without the trouble of changing, and it is a good deal easier to start another book than to be kind to the same person again.

  His reasoning seems to go in a circle. The commandment is to love, and love is to keep the commandments. He does it on purpose, because each needs the other. Love without any commands can become whatever I happen to feel, and has been the excuse for much betrayal. Commands without love turn cold and proud. He ties the two together so that we cannot walk off with just one.

  And walking is his word, three times in three verses. It is the least spectacular way of getting anywhere, the same movement over and over. What has made him so happy is that he ran into some members of this church and found them still at it. That is all the news there was. Somebody would be just as glad to hear it of you.
question: >-
  Which elementary lesson are you hoping to move on from without having practised it?
prayer: >-
  Father, I know what you want. Help me to do it again today, for the same people, one step after another. Amen.
further: 1 John 2:7-11
