title: A good world
isIntro: true
sections:
  - type: text
    content: |-
      Walk into a film halfway through and you can follow every sentence without knowing why any of it matters. The Bible can feel like that. Its many books share one plot, and these eight lessons trace it from beginning to end. The thread to hold is this: God means to live with people in a world he loves.

      It opens with God making that world. Some of Israel's neighbours told of creation as the wreckage of a war between gods. In Genesis there is no opponent. One God speaks, and light, sea, trees and animals take their places. He keeps pausing to see that it is good. Then, on the sixth day, he makes us.
  - type: verse
    content: Genesis 1:26-28
  - type: text
    content: |-
      Ancient kings set up images of themselves to show whose territory you were in, and in Egypt the king himself could be called the image of a god. Genesis hands that royal title to everybody. "Man" here means humankind, male and female alike. The woman grinding corn represents God in his world as truly as any pharaoh.
  - type: quiz
    content: >-
      On what does a person's worth rest in this passage?
    choices:
      - On how well they do the work God gave them
      - On the likeness to himself that God gave everyone
      - On their being descended from a chosen family
    answerIndex: 1
    explanation: >-
      The image is given before anyone has done a day's work, and before there are nations or chosen families. It belongs to the newborn and to the person with dementia as fully as to anyone else.
  - type: text
    content: |-
      With the title comes a job, called "dominion", which means rule. People have used that word to excuse stripping the earth bare. But an image is supposed to resemble its original, and this God has spent the chapter making room for other creatures to thrive. The next chapter shows the job being done. To "dress" a garden is to cultivate it.
  - type: verse
    content: Genesis 2:15
  - type: quiz
    content: >-
      What does this verse add to our picture of life before anything went wrong?
    choices:
      - Work was the price of being allowed in the garden
      - Nature was finished and best left untouched
      - Caring for the earth was part of the good life
    answerIndex: 2
    explanation: >-
      The garden is a gift, and it also needs a gardener. Work is there from the start, with no hint of payment or penalty, and its purpose is to develop and protect.
  - type: verse
    content: Genesis 1:31-2:3
  - type: text
    content: |-
      Christians differ about the six days. Some take them as ordinary days, some as long ages, and some as a literary pattern that sits comfortably with evolution. They agree that everything owes its existence to God, and that he is pleased to have made it.

      That verdict, "very good", covers bodies, food, friendship and soil. It explains why the rest of the Bible is a rescue story: the world is worth rescuing. It may also explain why cruelty and funerals strike us as wrong, when we have never known a world without them. The story says that our protest is sound. We were made for something better, and God has not stopped wanting it for us.
  - type: question
    content: >-
      Think of someone you will meet today and usually overlook. What would change if you remembered whose image they bear?
