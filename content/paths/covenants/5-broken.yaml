title: "The calf: when the covenant breaks"
isIntro: false
sections:
  - type: text
    content: |-
      "All that the LORD hath said will we do." It lasted less than six weeks. While Moses is still up the mountain, the people make a golden calf and hold a feast for it. It is like adultery on the honeymoon, and the terms they agreed to leave no doubt about the penalty. This is the first test of what happens when a covenant with God is broken from our side.

      Listen to the pronouns in the conversation on the summit. "Stiffnecked" means stubborn.
  - type: verse
    content: Exodus 32:7-14
  - type: text
    content: |-
      God calls them thy people, whom thou broughtest out. Moses hands them straight back: thy people, whom thou hast brought out. He is offered the chance to become a new Abraham and ignores it. And "let me alone" is a curious thing for the Almighty to say, unless he is showing Moses where to stand.
  - type: quiz
    content: >-
      On what does Moses rest his plea?
    choices:
      - The people's promise to do better in future
      - God's own reputation and his oath to Abraham
      - The fairness of allowing them a first offence
    answerIndex: 1
    explanation: >-
      He makes no excuses and never appeals to the Sinai agreement, which could only condemn them. He goes beneath it to the covenant that God swore by his own self, the one that has no if.
  - type: text
    content: |-
      Moses goes down and smashes the stone tablets, as one might tear up a marriage certificate. There is judgement in the camp, and it is grim; some three thousand die. Then he climbs back and offers to be blotted out himself if they cannot be forgiven. God declines the offer. But Moses keeps on, refusing even the promised land if God will not come with them, and at last asks to see God's glory.

      He is told to cut two new tablets. What he receives is a description. "Goodness" and "mercy" here both translate hesed, the loyal love that we met in David and Jonathan.
  - type: verse
    content: Exodus 34:5-10
  - type: text
    content: |-
      This is the Bible's fullest statement of God's character, and its own writers quote it again and again. Israel learned it on the morning after its worst failure.

      It has two sides. God forgives every category of wrong, and he will not call guilt innocence. Sin's effects run through the three or four generations who share a household, though Ezekiel 18 insists that no child is held guilty for a parent. Set against those three or four are "thousands". The scales are heavily tipped, but how God can both pardon the guilty and refuse to clear them is left unexplained. Christians believe that the question stays open until the cross.
  - type: quiz
    content: >-
      In verse 9 Moses mentions again that the people are stiffnecked. How is he using the fact?
    choices:
      - As a fault that he can assure God has now been put right
      - As a reason why they need a forgiving God to go with them
      - As a reason for God to keep at a safe distance from them
    answerIndex: 1
    explanation: >-
      The very word that was the charge against them has become his argument. Having heard who God is, he says in effect that only such a God could live with such a people. And God answers, "I make a covenant".
  - type: text
    content: |-
      The new tablets carry the same words as the old. God has lowered no standard, and the people have not improved. What has been added is the knowledge that the relationship can survive being broken, because of who he is and because someone stood in the gap. From here on, every day of Israel's life with God is a day after forgiveness, and the same is true of the church.
  - type: question
    content: >-
      What have you learned about God through failure that you could not have learned while you were keeping your promises?
