slug: five-sisters-make-their-case
theme: Let justice roll
title: Five sisters make their case
passage: Numbers 27:1-8
context: >-
  Israel is about to divide up the promised land among its families, through the sons. One man has died leaving only daughters.
body: |-
  Mahlah, Noah, Hoglah, Milcah and Tirzah: the Bible lists them more than once, as though it enjoyed the sound. They walked through the camp to the most public spot there was, where Moses, the priest and all the chiefs were assembled, and said that the arrangements were unfair.

  They had prepared their case. They were frank about their father, who had been a sinner like the rest, though no rebel. They showed what the rule would do, which was to wipe a family off the map. And they asked for something definite. It is worth remembering that Israel did not yet own a field in Canaan. While others had been wishing themselves back in Egypt, these women believed the promise firmly enough to argue about their share.

  Moses does well too. He had received the law on a mountain, and might have told them so. He sees that he does not know the answer, and takes the question in. The reply must have been repeated in that family for generations: "The daughters of Zelophehad speak right". Then the law is changed for every daughter in their position.

  Some of us were taught that faith means accepting things as they are. Here five people with no standing point out a gap, respectfully and in daylight, and God says that they have understood him.
question: >-
  Is there an unfairness that you have noticed and assumed it was not your place to mention?
prayer: >-
  God who listened to five sisters, give me courage to speak, and grace to listen when I am the one in charge. Amen.
further: Joshua 17:3-6
