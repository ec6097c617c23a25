book: Song of Solomon
introduction: >-
  The Song of Solomon, also called the Song of Songs, is a sequence of love poems. A woman and a man long for each other, lose and find each other, and praise each other's bodies in pictures drawn from gardens, spices and wild animals. She speaks first and most, and a chorus of Jerusalem's women joins in. The title links it with Solomon, which may mean by him, for him or in his style; proposed dates run from the tenth to the third century BC. Jews have long read it as a picture of God's love for Israel, and Christians of Christ's love for the church. Most readers today also take it at face value, as Scripture's celebration of faithful human love and desire.
references: [Song of Solomon 8:6-7, Song of Solomon 2:16, Song of Solomon 2:10-12]
chapters:
  - chapter: 1
    summary: >-
      A young woman longs for her beloved's kisses. She is dark and lovely, tanned from working in her brothers' vineyards, and asks where he pastures his flock. The two trade compliments under the cedars.
    sections:
      - { verse: 1, title: Better than wine }
      - { verse: 5, title: Dark and lovely }
      - { verse: 9, title: The lovers' praise }
  - chapter: 2
    summary: >-
      She calls herself a rose of Sharon, and says that his banner over her is love. He comes leaping over the hills to call her outside, because winter is past and the flowers are out. They must catch the little foxes that spoil the vines.
    sections:
      - { verse: 1, title: The rose of Sharon, aliases: [the lily of the valleys, his banner over me is love] }
      - { verse: 8, title: The winter is past }
      - { verse: 15, title: The little foxes }
  - chapter: 3
    summary: >-
      At night she searches the city streets until she finds the one she loves and holds him fast. She warns the women of Jerusalem not to wake love before its time. Solomon's carriage arrives with sixty warriors on his wedding day.
    sections:
      - { verse: 1, title: Searching by night }
      - { verse: 6, title: Solomon's wedding procession }
  - chapter: 4
    summary: >-
      The man praises his bride's eyes, hair, lips and neck, and finds no flaw in her. She has stolen his heart and is like a locked garden full of spices. She invites him to come into his garden.
    sections:
      - { verse: 1, title: Altogether beautiful }
      - { verse: 8, title: Come from Lebanon }
      - { verse: 12, title: A garden enclosed }
  - chapter: 5
    summary: >-
      He knocks at night, but by the time she opens the door he has gone, and the watchmen beat her as she searches. Her friends ask what makes him so special. She describes him from head to foot and calls him her beloved and her friend.
    sections:
      - { verse: 1, title: In the garden }
      - { verse: 2, title: A knock in the night }
      - { verse: 9, title: My beloved and my friend }
  - chapter: 6
    summary: >-
      The friends offer to help look for him, but she knows that he is in his garden and that they belong to each other. He says she is as beautiful as Tirzah and Jerusalem, the only one for him. The onlookers call the Shulammite back.
    sections:
      - { verse: 1, title: I am my beloved's }
      - { verse: 4, title: Fair as the moon }
      - { verse: 11, title: The Shulammite }
  - chapter: 7
    summary: >-
      He admires her from her sandalled feet to her hair and compares her to a palm tree. She is glad of his desire. She invites him out to the fields and vineyards, where she will give him her love.
    sections:
      - { verse: 1, title: Stately as a palm tree }
      - { verse: 10, title: Out to the vineyards }
  - chapter: 8
    summary: >-
      She asks to be set like a seal on his heart, for love is as strong as death. Floods cannot drown it and money cannot buy it. She answers her protective brothers, says her vineyard is her own to give, and calls him to hurry.
    sections:
      - { verse: 1, title: Longing to be together }
      - { verse: 5, title: Love is strong as death, aliases: [many waters cannot quench love] }
      - { verse: 8, title: Her own vineyard }
