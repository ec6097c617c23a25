slug: the-years-the-locust-ate
theme: All things new
title: The years the locust ate
passage: Joel 2:23-27
context: >-
  Swarms of locusts have stripped Judah bare, and the people have turned to God. This is his reply.
body: |-
  Locusts eat a crop in an afternoon, but Joel speaks of years. When the seed corn is gone and the bark is off the vines, the next harvest is lost too, and the one after. Some disasters are like that. What you mourn is the time: the decade given to an addiction, an illness, or a marriage that failed.

  Money can be repaid, but time is the one thing that nobody can hand back. So it is a startling thing for God to say, "I will restore to you the years that the locust hath eaten".

  He does not turn the calendar back. The farmers will be as old as they are, and they will remember the hunger. What he promises is rain, and harvests so heavy that the barren seasons are made up within the seasons that remain. He also does not sort the losses by whose fault they were. Joel has called these people to repent, and the promise is made to them all the same.

  This was a word to one community, and it is no guarantee that each loss will be matched in this life. It does show what God is like. He can make a short time very fruitful, and he does not consider it too late. The years that you regret need not be allowed to eat this one too.
question: >-
  Which years do you think of as wasted?
prayer: >-
  Restoring God, I give you the time I cannot get back. Send your rain on the time I have. Amen.
further: Psalm 126:1-6
