slug: a-heart-of-flesh
theme: The Holy Spirit
title: A heart of flesh
passage: Ezekiel 36:25-28
context: >-
  God speaks through Ezekiel to Israelites in exile, who have lost their land after generations of turning to idols. Statutes and judgments are his laws.
body: |-
  There is something to be said for a heart of stone. It does not bruise. People seldom set out to get one; it forms a layer at a time, from doing a wrong thing until it stops bothering you, or from being hurt until you make sure that you cannot be. One day you hear some news that ought to move you, and observe that it does not.

  Israel had been warned, pleaded with and finally deported, and none of it had gone in. You cannot persuade a stone. So God stops giving instructions and starts making announcements. Go through these four verses and mark each "I will". I will wash you, I will give, I will take away, I will put. It is how a surgeon talks, and the patient's part is to be on the table.

  We might have expected the replacement to be something stronger, steel perhaps. It is flesh. God's idea of a mended person is someone who can be got at. The first signs that his Spirit is at work may therefore be uncomfortable, like feeling returning to a numb foot. A remark you made comes back and troubles you. You find that you mind about someone you had written off. It can seem as though you are getting worse.

  And with the tenderness comes a new ability. "I will put my spirit within you," he says, and you will walk in my ways. The commands have not been lowered. The wish to keep them has been moved inside.

  If at present you feel nothing much, you can bring him that. It is the condition the promise was made for.
question: >-
  Where have you stopped feeling something that you once felt?
prayer: >-
  Lord, I cannot soften myself. Do what you said you would. Give me a heart that is alive, even though it will sometimes hurt. Amen.
further: Jeremiah 31:31-34
