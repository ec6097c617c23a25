title: Put right as a gift
isIntro: false
sections:
  - type: text
    content: |-
      The defendants have nothing left to say, and the verdict ought to follow. What follows instead is perhaps the most closely packed paragraph Paul ever wrote. Take it slowly. "Without the law" means apart from it, and "remission" here is a passing over.
  - type: verse
    content: Romans 3:21-26
  - type: text
    content: |-
      Three pictures are laid on top of one another. "Justified" comes from the court: the judge declares you to be in the right. "Redemption" comes from the slave market and the exodus: a captive is set free. "Propitiation" comes from the temple, and means a sacrifice that deals with sin and turns away judgement. The same Greek word was used for the mercy seat, the lid of the ark, where blood was sprinkled on the Day of Atonement.

      It is God who provides all this. Any account in which a loving Son talks round a reluctant Father has misread verse 25. And it answers a problem that we seldom feel, though victims do. For centuries God had been letting sins go by. What sort of judge does that?
  - type: quiz
    content: >-
      How can God be both "just, and the justifier" of the guilty?
    choices:
      - In his mercy he sets aside the claims of his justice
      - At the cross he deals with sin while acquitting sinners
      - He accepts their faith as making up for their sins
    answerIndex: 1
    explanation: >-
      The cross shows that his patience was never indifference. Evil is faced and judged, at God's own cost. Faith receives that gift and pays nothing towards it.
  - type: text
    content: |-
      Boasting is therefore shut out, whether in moral achievement or in belonging to the right people. Recent scholarship has stressed the second, since "the deeds of the law" included the marks that set Jews apart, and it has rightly warned against caricaturing Judaism as a religion without grace. Paul's claim is that Israel's story worked this way from the start. He calls Abraham as a witness.
  - type: verse
    content: Romans 4:1-5
  - type: text
    content: |-
      A wage is owed, and nobody writes a thank-you letter for it. Abraham received a gift, from a God who "justifieth the ungodly". Faith is the hand that takes it, and so is no achievement to be proud of in its turn. Next Paul asks a question about dates. Circumcision was the sign of belonging to God's people.
  - type: verse
    content: Romans 4:9-12
  - type: quiz
    content: >-
      Why does it matter that Abraham was counted righteous before he was circumcised?
    choices:
      - It shows that circumcision never had any meaning for Israel
      - It shows that he had to earn the sign by years of obedience
      - It makes him the father of believing Gentiles as well as Jews
    answerIndex: 2
    explanation: >-
      Genesis 15 comes before Genesis 17. Abraham was accepted while still, in effect, a Gentile, and the sign was a true seal of what he already had. Both groups in Rome can claim him.
  - type: text
    content: |-
      Western Christians divided over these chapters at the Reformation. Protestants teach that justification is God's declaration, received by faith alone, with Christ's righteousness counted as ours and a changed life following. Catholics teach that it includes the inward renewal by which grace makes us righteous, through faith working in love. Orthodox Christians tend to set it within the larger healing of union with God. All deny that we can earn our way in, and in 1999 Lutherans and Catholics signed a joint declaration of how much they share.

      What it feels like from inside is the first verse of the next chapter: "we have peace with God". The verdict that you might have spent your life awaiting has been given already, and on a bad day it is the same as on a good one.
  - type: question
    content: >-
      Where do you still behave like an employee of God, anxious about your next review?
