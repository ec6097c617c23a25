title: "Jeremiah: telling true hope from false"
isIntro: false
sections:
  - type: text
    content: |-
      We read the prophets with the answers printed, since the true ones have books named after them. Their hearers had to choose between two men in the same courtyard, both saying "Thus saith the LORD".

      It is about 594 BC. Babylon has already carried off Judah's king, its leading citizens and the temple treasures. Jeremiah is walking round Jerusalem wearing a wooden ox yoke, to say that God wants the nation to submit. A prophet named Hananiah confronts him.
  - type: verse
    content: Jeremiah 28:2-9
  - type: text
    content: |-
      Hananiah sounds like the man of faith. He could point to Isaiah, who a century earlier had promised that God would defend this city, and had been right. Jeremiah sounds like a traitor. His first response is a wistful Amen; he would love it to be true.
  - type: quiz
    content: >-
      What test does Jeremiah propose?
    choices:
      - A message of doom can always be assumed to be true
      - A prophet must work a sign before he can be believed
      - A promise of easy peace has to be proved by events
    answerIndex: 2
    explanation: >-
      He appeals to the long line of earlier prophets, who mostly brought warnings. That does not make every gloomy speaker right. It puts the burden of proof on the one who says what everybody wants to hear.
  - type: text
    content: |-
      Hananiah pulls the yoke off Jeremiah's neck and snaps it, and Jeremiah, having no fresh word from God, simply walks away. Only later is he sent back to say that this is a lie and that the next yoke will be iron. Hananiah was dead within the year, and in less than ten Jerusalem was ash.

      What was missing from his message was any call to turn. He offered the covenant's comfort with none of its claims. Jeremiah had described such preachers before, as doctors who put a dressing over an infected wound.
  - type: verse
    content: Jeremiah 6:13-14
  - type: text
    content: |-
      False hope is cruel, because people make decisions on it. The exiles in Babylon were hearing the same two-year forecast and living out of their suitcases. So Jeremiah wrote them a letter. "An expected end" is a future to hope for.
  - type: verse
    content: Jeremiah 29:4-7
  - type: verse
    content: Jeremiah 29:10-11
  - type: quiz
    content: >-
      What did the famous promise of verse 11 mean for the adults who first received it?
    choices:
      - God would soon bring each of them home if they kept on believing
      - God had given up on Jerusalem, and Babylon was now home for ever
      - Their people had a future, though most would die in exile
    answerIndex: 2
    explanation: >-
      Seventy years is a lifetime. The homecoming was certain, and it was for their grandchildren. Meanwhile God's good purpose for them lay in gardens, weddings and praying for the enemy's city.
  - type: text
    content: |-
      The verse we print on graduation cards was the disappointing option. It was also the only one that would bear any weight. Those who believed Hananiah had two years of excitement and then nothing. Those who believed Jeremiah planted fruit trees.

      Churches differ over whether God gives prophetic messages today, but all have to weigh confident voices, and the New Testament tells us to test them. Does this agree with what God has already said? Does it ever ask anything of its own side, and who profits from it? Does the speaker admit it when the date goes by? Be especially careful with anyone who guarantees you healing, wealth or national victory. True hope can look at the whole of the bad news and still give you something to do in the morning.
  - type: question
    content: >-
      Where are you waiting for life to go back to normal? What might you plant if you accepted that you will be there for some time?
