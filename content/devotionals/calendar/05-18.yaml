slug: fruit-takes-time
theme: The Holy Spirit
title: Fruit takes time
passage: Galatians 5:22-26
context: >-
  Paul has just listed the ugly things that human nature produces when left to itself. Longsuffering is patience, and temperance is self-control.
body: |-
  The bad list, a few verses up, was called "works". For the good one Paul changes the word to "fruit". Works can be turned out overnight. Fruit has to be grown, and anyone who has planted an apple tree knows that for several years you own a stick.

  It is hard to catch it happening. You could sit in front of a branch all day and swear that nothing had changed. So it is not much use checking each evening whether you have become more patient. A better test is to think back five years, or to ask someone who has had to live with you. You may be told that a thing which would once have ruined the whole weekend now only spoils an hour.

  The word is singular, one fruit with nine flavours. We would prefer to specialise. Some people are cheerful by temperament and some are disciplined, and it is tempting to point to that and let the rest go. The Spirit's hand shows where the cheerful one is becoming dependable and the disciplined one is becoming kind.

  Nearly all of them need other people to grow on. There is no way to develop longsuffering without somebody to suffer long. The person who most tries you this week may be, in that respect, part of the climate.

  None of this leaves us idle. "Let us also walk in the Spirit," Paul says, keeping in step, one ordinary choice after another. And he ends by warning against comparing crops. A tree does not eat its own fruit in any case. It is for whoever comes by hungry.
question: >-
  What has slowly changed in you that you could thank God for?
prayer: >-
  Holy Spirit, I would like to be finished by tomorrow. Keep working at your own speed, and let someone be fed by what you grow. Amen.
further: Galatians 5:13-18
