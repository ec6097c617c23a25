slug: an-understanding-heart
theme: Wisdom for living
title: An understanding heart
passage: 1 Kings 3:5-12
context: >-
  Solomon has just succeeded his father David as king of Israel. God appears to him in a dream with an open offer.
body: |-
  Offered anything at all, Solomon begins by saying that he is out of his depth. He is a grown man with a wife and a throne, and he calls himself "a little child" who does not know how to go out or come in. Most people who have been given a first baby, a first class to teach or a department to run will recognise the feeling. Fewer would say it aloud.

  What he asks for is, in Hebrew, a hearing heart. We think of a wise person as someone with plenty to say. Solomon wants to be able to listen: to God, and to the endless line of people who will stand before him, each with a version of events. In the very next scene he will need it, when two women whom nobody respects come with one living baby.

  God is pleased, and mentions the things that he might have asked for, which were long life, money and dead enemies. Those are all ways of being safe. Solomon's request was for the sake of other people, so that they would not suffer from having him in charge.

  He did not keep it up. In later years he stopped listening, and the kingdom split. A hearing heart seems to be the kind of gift that has to be asked for again, perhaps just outside the door of each meeting.
question: >-
  Who has to live with your decisions, and how well do you hear them?
prayer: >-
  God, I know less than people think. For the sake of those who depend on me, give me a heart that listens. Amen.
further: James 3:13-18
