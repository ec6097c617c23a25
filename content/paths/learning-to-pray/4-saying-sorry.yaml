title: Saying sorry
isIntro: false
sections:
  - type: text
    content: |-
      The next line of the prayer is joined to the last by an and. Give us bread, and forgive us. Jesus evidently expects his followers to need the one about as often as the other, so finding that you have failed again is no reason to stay away. He has written it into the daily routine. "Debts" are sins, pictured as what we owe to God and have not paid.
  - type: verse
    content: Matthew 6:12-13
  - type: text
    content: |-
      Telling God what you have done wrong is called confession. He knows already, so it amounts to agreeing with him, and giving up the tiring work of keeping your own version going. An early Christian letter describes what happens next. An "advocate" speaks on your behalf, and a "propitiation" is a sacrifice that deals with sin.
  - type: verse
    content: 1 John 1:8-2:2
  - type: quiz
    content: >-
      On what does John base our confidence of being forgiven?
    choices:
      - On how deeply we manage to feel our regret
      - On our promise that it will never happen again
      - On God's faithfulness and what Jesus has done
    answerIndex: 2
    explanation: >-
      John says that God is "faithful and just" and points to Jesus. He hopes his readers will not sin, and in the same breath provides for when they do. Neither feelings nor track record can carry the weight.
  - type: text
    content: |-
      A good confession is short and definite. I was cruel to my sister at dinner, and I enjoyed it. I am sorry; please forgive me. Leave off the part beginning with but. Then thank God for forgiving you, and ask whether there is an apology to make or something to repair.

      A fog of feeling that you are worthless is a different thing, and God is not asking for it. If you find yourself confessing the same act over and over without relief, talk to someone. In Catholic, Orthodox and some other churches, confession to a priest is a regular practice; other Christians confide in a pastor or friend. Where the guilt is constant and anxious, a doctor can help too.

      Jesus attaches a clause, "as we forgive our debtors", and it is the one line he goes back to underline.
  - type: verse
    content: Matthew 6:14-15
  - type: quiz
    content: >-
      A woman has been badly cheated by a friend. What would forgiving a debtor involve?
    choices:
      - Deciding that what happened did not really matter much
      - Admitting the wrong and giving up her wish to get even
      - Trusting the friend with her money just as she did before
    answerIndex: 1
    explanation: >-
      You can only cancel a debt that you recognise as real. Forgiving releases the claim to revenge. Trust is a separate matter, which has to be rebuilt and sometimes should not be.
  - type: text
    content: |-
      The warning is serious: we cannot live on mercy while refusing on principle to pass any along. But struggling to forgive is very different from refusing to. With a deep injury it may take years, and your first prayer may be only that you would like to want to. Forgiveness never requires you to stay within reach of someone who harms you, or to keep a crime from the police.

      The prayer then looks ahead, asking God to steer us away from tests too strong for us and to rescue us from evil. Tonight, try both directions. Confess one thing from today, and ask for help at the spot where you are likely to trip tomorrow.
  - type: question
    content: >-
      Which is harder for you at present, believing that you are forgiven or beginning to forgive?
