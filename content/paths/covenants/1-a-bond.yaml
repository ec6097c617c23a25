title: What a covenant is
isIntro: true
sections:
  - type: text
    content: |-
      The word is on the Bible's title pages, since testament is an old translation of covenant. Yet outside church we meet it mostly in the small print of house purchases. In the ancient world everyone knew what it meant. Your security lay in your family, and a covenant was the way to make family out of someone who was not. Kings made them, and then called each other brother, or father and son.

      Before looking at God's covenants, it helps to watch one between two people. Jonathan is the son of King Saul and heir to the throne. David is the shepherd who has just killed Goliath, and is his obvious rival.
  - type: verse
    content: 1 Samuel 18:1-4
  - type: text
    content: |-
      The prince hands over his robe and weapons, a visible token of the bond and perhaps of the succession too. Later, when Saul is trying to kill David, the two meet in a field and spell out the terms. New kings commonly wiped out the old royal family, and Jonathan knows it.
  - type: verse
    content: 1 Samuel 20:14-17
  - type: quiz
    content: >-
      They already love each other. What does the oath add?
    choices:
      - It replaces an unreliable affection with a purely legal arrangement
      - It binds their future conduct, however things may change
      - It sets out what each must do to go on deserving the other
    answerIndex: 1
    explanation: >-
      The text says that Jonathan asks for the oath because he loves David. Love wants to promise. The covenant carries today's affection forward to a day when David will have power and every reason to forget.
  - type: text
    content: |-
      Here are the usual parts: two parties, promises, an oath before God, and a sign. A contract exchanges goods or services and ends when they have been delivered. A covenant gives the persons themselves, which is why marriage is our nearest example.

      There is also a special word for behaving as a covenant partner should. It is hesed, translated "kindness" here and elsewhere mercy or lovingkindness. It means love with loyalty in it. Years pass, Jonathan dies in battle, David becomes king, and one day he asks whether anyone is left of Saul's house. There is a son, lame since childhood, living far off across the Jordan. He is sent for, and must assume the worst.
  - type: verse
    content: 2 Samuel 9:6-11
  - type: quiz
    content: >-
      Why does Mephibosheth get a place at the king's table?
    choices:
      - Because he has proved his loyalty to David
      - Because of a promise made to someone else
      - Because his humble speech moves the king
    answerIndex: 1
    explanation: >-
      David says "for Jonathan thy father's sake", and says it before the young man has called himself a dead dog. His place rests on an oath in which he had no part.
  - type: text
    content: |-
      He eats there "as one of the king's sons". The covenant has done what covenants do, and turned an outsider, even a potential enemy, into kin. If he ever woke in the night wondering whether the king still liked him, he had something firmer to go on than the king's expression at dinner. David's later treatment of him was less than perfect, but he never gave him up to death, and 2 Samuel 21:7 says that the oath was why.

      The astonishing claim of the Bible is that God does this. He owes his creatures nothing and could keep all his options open. Instead he gives his word, repeatedly, and invites people to hold him to it. We shall follow those promises through Noah, Abraham, Sinai and David to a new covenant, and we shall end at another king's table.
  - type: question
    content: >-
      Who has kept a promise to you after it became inconvenient? What did that make possible in your life?
