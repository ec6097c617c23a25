book: Esther
introduction: >-
  Esther tells how a Jewish orphan became queen of Persia and risked her life to stop the massacre of
  her people. It is set in Susa under Ahasuerus, usually identified with Xerxes I, who reigned from 486
  to 465 BC, and it explains the festival of Purim. The Hebrew text never mentions God. Readers are
  left to see him in a chain of coincidences and reversals, and in the courage of Esther and her cousin
  Mordecai. The author is unknown, though some traditions name Mordecai. Some take the book as
  straightforward history and others as a story artfully built on a historical setting. Catholic and
  Orthodox Bibles include longer Greek passages, with prayers, which Protestants place in the
  Apocrypha.
references: [Esther 4:14, Esther 4:16, Esther 9:22]
chapters:
  - chapter: 1
    summary: >-
      King Ahasuerus (Xerxes) ends six months of display with a banquet and summons Queen Vashti to show
      off her beauty. She refuses and is deposed, and a decree declares every man master in his own house.
    sections:
      - { verse: 1, title: The king's banquet }
      - { verse: 10, title: Queen Vashti refuses }
      - { verse: 13, title: Vashti is deposed }
  - chapter: 2
    summary: >-
      Esther, or Hadassah, an orphan raised by her cousin Mordecai, is taken into the harem and chosen as
      queen, keeping secret that she is Jewish. Mordecai uncovers a plot against the king, and it is
      written in the records.
    sections:
      - { verse: 1, title: The search for a queen }
      - { verse: 5, title: Esther becomes queen }
      - { verse: 19, title: Mordecai saves the king }
  - chapter: 3
    summary: >-
      Mordecai will not bow to Haman, the king's chief official, who resolves to kill all the Jews. He
      casts lots, called pur, for the date and obtains a royal decree for the thirteenth of Adar.
    sections:
      - { verse: 1, title: Mordecai will not bow }
      - { verse: 7, title: Haman's plot }
      - { verse: 12, title: The decree goes out }
  - chapter: 4
    summary: >-
      Mordecai begs Esther to go to the king, though approaching uninvited can mean death. He suggests that
      she has become queen for such a time as this. She calls a three-day fast and resolves to go, even if
      she dies.
    sections:
      - { verse: 1, title: Mordecai in sackcloth }
      - { verse: 10, title: For such a time as this }
      - { verse: 15, title: Esther's fast, aliases: ['if I perish, I perish'] }
  - chapter: 5
    summary: >-
      The king holds out his golden sceptre, and Esther invites him and Haman to a banquet and then to
      another. Still enraged by Mordecai, Haman builds a gallows fifty cubits high.
    sections:
      - { verse: 1, title: Esther goes before the king }
      - { verse: 9, title: Haman builds a gallows }
  - chapter: 6
    summary: >-
      Unable to sleep, the king has the records read and finds that Mordecai was never rewarded. Haman,
      assuming that the honour is for himself, proposes a royal parade and has to lead Mordecai through the
      city.
    sections:
      - { verse: 1, title: The king's sleepless night }
      - { verse: 6, title: Haman must honour Mordecai }
  - chapter: 7
    summary: >-
      At the second banquet Esther pleads for her life and her people and names Haman as their enemy. He is
      hanged on the gallows that he built for Mordecai.
    sections:
      - { verse: 1, title: Esther exposes Haman }
      - { verse: 7, title: Haman is hanged }
  - chapter: 8
    summary: >-
      Mordecai receives Haman's position, and Esther pleads again for her people. Since a Persian decree
      cannot be revoked, a second one allows the Jews to defend themselves, and they celebrate.
    sections:
      - { verse: 1, title: Esther pleads again }
      - { verse: 9, title: A second decree }
      - { verse: 15, title: Light and gladness }
  - chapter: 9
    summary: >-
      On the appointed day the Jews kill their enemies, including Haman's ten sons, but take no plunder.
      Mordecai and Esther establish Purim as a yearly feast, with presents of food and gifts for the poor.
    sections:
      - { verse: 1, title: The tables are turned }
      - { verse: 17, title: The feast of Purim }
      - { verse: 29, title: Esther's letter }
  - chapter: 10
    summary: >-
      Mordecai ranks second only to King Ahasuerus. He is honoured among the Jews because he works for
      their good.
    sections:
      - { verse: 1, title: Mordecai's greatness }
