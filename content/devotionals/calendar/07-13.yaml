slug: standing-straight
theme: Jesus the healer
title: Standing straight
passage: Luke 13:10-17
context: >-
  The sabbath is the weekly day of rest, when Jewish people gather in the synagogue. Teachers differed over what might be done on it.
body: |-
  For eighteen years she had known her neighbours by their feet. She could not look at the sky, or at the face of anybody talking to her. And she had still come to worship, that week as on some nine hundred others. She asks for nothing. Bent as she was, she may not even have been able to see who was speaking. It is Jesus who sees her, and breaks off.

  The man in charge is annoyed, and does what annoyed people often do, which is to scold someone else. He tells the congregation to come on a weekday. It sounds reasonable, for after eighteen years, what is one more night?

  Jesus answers from the farmyard. Every person there had untied an animal that morning and led it to water, and no one had thought that the donkey could wait until tomorrow. He uses the same word for her: she has been tied up, and ought to be "loosed". To him the sabbath is the best possible day for it, since it was given to people who had been slaves, to remind them that they were free.

  He also gives her a title, "a daughter of Abraham". The town had probably long been calling her the bent woman. When a trouble has lasted for years, everyone gets used to it, including the one who has it. Jesus had not got used to it.
question: >-
  Whose long trouble have you stopped noticing?
prayer: >-
  Lord, you see those who cannot look up. Keep me from being patient about other people's pain. Amen.
further: Psalm 145:13-19
