title: "The new covenant: written on the heart"
isIntro: false
sections:
  - type: text
    content: |-
      By Jeremiah's day the Sinai covenant had been broken and renewed many times. He had seen the most thorough renewal of all, under the good King Josiah, and had watched it evaporate when Josiah died. He concluded that Judah's sin was engraved on its heart with an iron pen. Another fresh start on the same footing would only end in the same way.

      In the nation's last days he was given this, the only passage in the Old Testament to use the words "new covenant".
  - type: verse
    content: Jeremiah 31:31-34
  - type: quiz
    content: >-
      What is new about the new covenant?
    choices:
      - God's law will be put inside people, on a basis of full pardon
      - God's law will be dropped, since nobody was able to keep it
      - God's law will be offered to another people in Israel's place
    answerIndex: 0
    explanation: >-
      It is still "my law", and the covenant is made with Israel and Judah. The fault lay with the partners, who broke it. So God proposes to change the writing surface from stone to the human heart.
  - type: text
    content: |-
      Go through it looking for the if, and you will find only I will. Its goal is the sentence that has run through all the covenants like a wedding vow: I will be their God, and they shall be my people. Everyone will know him at first hand, the least as well as the greatest.

      And it all rests on the last clause, which begins with "for". We saw with Noah that for God to remember is to act. When he says that he will remember their sin no more, he is undertaking never to act on it or bring it up again.

      Far away in Babylon, Ezekiel was hearing the same promise in a priest's vocabulary. "Flesh" here is a good thing, meaning soft and alive.
  - type: verse
    content: Ezekiel 36:25-28
  - type: quiz
    content: >-
      Where does obedience come in Ezekiel's account?
    choices:
      - It is the result of God's putting his Spirit within them
      - It is the condition they must meet to get a new heart
      - It is unnecessary once they have been sprinkled clean
    answerIndex: 0
    explanation: >-
      God cleanses, gives the heart, gives the Spirit, and so causes them to walk in his ways. They really do the walking. What Sinai asked for, this covenant supplies.
  - type: text
    content: |-
      Think of the difference between a beginner picking out notes from a page and a musician who has the piece by heart. It is the same music, and the second player is the freer of the two. People before this had known God and loved his law, as the Psalms show. The promise is that what they tasted will become the settled life of the whole people.

      Christians believe that this covenant has begun, and must admit that it is unfinished. We still need teachers, and parts of us are still stone. But if you have ever found yourself wanting a good thing that you once did only under orders, you have seen some of the handwriting.

      How Gentiles come to share in a covenant made with Israel is debated. Covenant theology sees one people of God through the ages; dispensational teaching keeps Israel and the church distinct, with promises still to come for each; Catholic teaching and many others stress that God's bond with the Jewish people has never been revoked. Hebrews 8:13 does call the Sinai arrangement old and passing away. But anyone inclined to think that God has finished with the people themselves should read what Jeremiah says next.
  - type: verse
    content: Jeremiah 31:35-37
  - type: question
    content: >-
      Where has God already changed what you want? Where are you still copying from the page, and could you ask him to write there?
