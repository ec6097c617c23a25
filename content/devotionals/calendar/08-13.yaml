slug: after-moses
theme: Courage
title: After Moses
passage: Joshua 1:5-9
context: >-
  Moses has died, and his assistant Joshua must lead Israel into the promised land. These are God's words to him.
body: |-
  Nobody is told three times to be brave unless he is frightened. Joshua had been second in command for forty years, and had been good at it. There had always been someone else to go up the mountain. Now he looks round for the person who will know what to do, and everybody is looking at him.

  God does not tell him that he is as great as Moses, or that he has hidden reserves. He says, "as I was with Moses, so I will be with thee". The thing that had made Moses what he was had not been buried with him. When a parent or a guide dies, we can feel that their God has gone too, and it is a discovery to find him still here and speaking to us.

  It is surprising where the strongest of the three commands falls. He is to be "very courageous" about doing what is written. We would have thought that he needed his courage for the walled cities. But it often takes more nerve to stay honest, or to keep to the right way when a short cut appears, than to face an obvious enemy. So a general on the eve of a campaign is told to read.

  The land was a promise to Joshua, and we cannot simply transfer it to our own projects. The company is promised to us as well.
question: >-
  What has fallen to you that someone else used to carry?
prayer: >-
  God of those who went before me, be mine too. I am afraid, and I will go if you are coming. Amen.
further: Deuteronomy 31:1-8
