slug: take-words-with-you
theme: Coming home
title: Take words with you
passage: Hosea 14:1-7
context: >-
  Hosea spent his life warning Israel, which had turned to idols and to deals with the empire of Assyria, here called Asshur. This is the last chapter of his book.
body: |-
  When you have been away from someone for a long time, and it was your fault, the practical difficulty is what to say when the door opens. Many reunions never happen for want of a first sentence.

  Hosea has thought of that. "Take with you words", he says, and then he supplies them. It is as though the injured party had posted you the apology, ready to be read out. A worshipper in those days would expect to bring an animal, and after such a history, a large one. They are to bring "the calves of our lips". The words will be the offering.

  The prayer is short, and it is specific. It asks God to take away the wrong and receive them. Then it names what they had been relying on in his place: a powerful ally, war horses, and things they had made themselves. Our list might be a salary, a reputation or a drink at six. It is part of coming home to say aloud, of some quite useful thing, that it "shall not save us".

  God's reply is longer than their prayer. "I will heal their backsliding, I will love them freely". Backsliding is the habit of slipping away again, and it is the very thing that makes us hesitate to return. What is the point, when we know what we are like? He speaks of it as a doctor would, as something he intends to treat.

  Earlier in the book, God had complained that Israel's love was like dew, gone by mid-morning. Now he takes the image for himself: "I will be as the dew unto Israel". In a rainless summer, dew comes back night after night without a sound, and keeps things alive.
question: >-
  What have you been counting on to save you that cannot?
prayer: >-
  Lord, I am using the words you gave me. Take away my sin and receive me kindly. Heal whatever it is in me that keeps wandering off. Amen.
further: Hosea 11:1-9
