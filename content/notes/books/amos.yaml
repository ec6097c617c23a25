book: Amos
introduction: >-
  Amos is a fierce protest against a religious society that crushes its poor. He was a herdsman and grower of sycamore figs from Tekoa in Judah, sent north to Israel in about 760 BC. Under Jeroboam II the country was rich and its shrines were crowded, but the courts took bribes and people were sold for small debts. Amos says that God hates worship offered alongside such things, and that being his chosen people makes them more accountable. The book opens with charges against the surrounding nations, closes in on Israel, and then reports five visions of judgement. Assyria conquered the kingdom about forty years later. The last five verses, which some scholars think were added afterwards, promise rebuilding.
references: [Amos 5:24, Amos 5:14-15, Amos 9:11]
chapters:
  - chapter: 1
    summary: >-
      Amos, a shepherd from Tekoa, hears the Lord roar from Zion. Damascus, Gaza, Tyre, Edom and Ammon are each condemned for cruelty in war or for selling whole communities as slaves. Fire will fall on their fortresses.
    sections:
      - { verse: 1, title: The Lord roars from Zion }
      - { verse: 3, title: For three sins and for four }
      - { verse: 9, title: "Tyre, Edom and Ammon" }
  - chapter: 2
    summary: >-
      After Moab and Judah, the accusation lands on Israel itself. They sell the needy for a pair of sandals, trample the poor and silence the prophets, though God brought them out of Egypt. Their best soldiers will run away.
    sections:
      - { verse: 1, title: Moab and Judah }
      - { verse: 6, title: Sold for a pair of sandals }
      - { verse: 9, title: What God had done for them }
  - chapter: 3
    summary: >-
      Because God chose Israel out of all families, he will hold it to account. As a lion's roar has a cause, so the prophet speaks because God has spoken. Bethel's altars and Samaria's ivory houses will be torn down.
    sections:
      - { verse: 1, title: "Can two walk together?" }
      - { verse: 9, title: The houses of ivory }
  - chapter: 4
    summary: >-
      Amos calls Samaria's rich women cows of Bashan for crushing the needy, and mocks the busy worship at Bethel and Gilgal. Famine, drought, blight, plague and war have not brought the people back. Now they must prepare to meet their God.
    sections:
      - { verse: 1, title: The cows of Bashan }
      - { verse: 6, title: Yet you did not return }
      - { verse: 12, title: Prepare to meet your God }
  - chapter: 5
    summary: >-
      Amos sings Israel's funeral song and pleads with it to seek the Lord and live. The day of the Lord will be darkness for those who take bribes and rob the poor. God despises their festivals and songs, and wants justice to roll down like a river.
    sections:
      - { verse: 1, title: Seek me and live }
      - { verse: 10, title: Injustice at the gate }
      - { verse: 18, title: A day of darkness }
      - { verse: 21, title: Let justice roll down }
  - chapter: 6
    summary: >-
      The complacent lie on ivory beds, eat the best lambs and drink wine by the bowl, caring nothing for their nation's ruin. They will be first into exile. They have turned justice into poison, and God is raising a nation against them.
    sections:
      - { verse: 1, title: At ease in Zion }
      - { verse: 8, title: Justice turned to poison }
  - chapter: 7
    summary: >-
      Amos sees visions of locusts and fire, and God relents when he pleads. Then he sees a plumb line held against Israel. Amaziah, priest of Bethel, orders him home, and Amos replies that he was only a herdsman until the Lord sent him.
    sections:
      - { verse: 1, title: Locusts and fire }
      - { verse: 7, title: The plumb line }
      - { verse: 10, title: Amos and Amaziah }
  - chapter: 8
    summary: >-
      A basket of summer fruit shows that Israel is ripe for its end. Traders cannot wait for the Sabbath to finish so that they can cheat the poor. The sun will set at noon, and there will be a famine of hearing God's words.
    sections:
      - { verse: 1, title: The basket of summer fruit }
      - { verse: 4, title: Cheating the poor }
      - { verse: 11, title: A famine of the word }
  - chapter: 9
    summary: >-
      Amos sees the Lord by the altar, and no one can hide from him in the depths or the heights. He guides other nations too, and will sift Israel like grain. Then he will rebuild David's fallen tent and plant his people in a land dripping with wine.
    sections:
      - { verse: 1, title: Nowhere to hide }
      - { verse: 7, title: Sifted among the nations }
      - { verse: 11, title: David's fallen tent, aliases: [the tabernacle of David] }
