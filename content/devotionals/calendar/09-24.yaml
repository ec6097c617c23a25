slug: harps-on-the-willows
theme: Far from home
title: Harps on the willows
passage: Psalm 137:1-6
context: >-
  Babylon has destroyed Jerusalem, also called Zion, and marched its people away. Cunning means skill; the psalm goes on to end in a terrible cry for revenge.
body: |-
  They had brought the harps. On a forced march of many hundreds of miles, when every ounce counted, these musicians carried their instruments. And now the guards would like some entertainment. Let us have one of those songs about how your city can never fall.

  So they hang them on the trees. It is a refusal, the only one open to them. There are times when cheerfulness would be a lie, and people who demand it from the grieving, even kindly, are asking too much. You are allowed to sit out a hymn. The Bible has a place for those who cannot sing, and it is in the hymn book.

  But they do not smash the harps, or drop them in the river. A thing that is hung up can be taken down. And the singer's oath shows what he fears most, which is that he might get used to it here. Babylon was a handsome place, with good water. He would rather lose his playing hand and his voice than stop minding. His pain is the last thing he has of home.

  The question, "How shall we sing the LORD'S song in a strange land?", gets no answer. Yet somebody set it to music. In saying that they could not sing, they had made a new kind of song, and displaced people have been borrowing it ever since.
question: >-
  Is there a loss that you are being hurried to get over?
prayer: >-
  Lord, I cannot always sing. Keep my harp for me, and be near to everyone who has been driven from home. Amen.
further: Lamentations 1:1-4
