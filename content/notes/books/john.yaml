book: John
introduction: >-
  John tells the story of Jesus so that readers will believe he is the Son of God and find life in him. It rests on the witness of an unnamed disciple whom Jesus loved. Tradition identifies him as John the son of Zebedee; some scholars suggest another disciple or a circle of his followers. It is usually dated to about AD 90. The first half is built around seven miracles, called signs, and long conversations, in which Jesus describes himself as bread, light and shepherd. The second half slows down for his last evening, death and resurrection. Where John speaks of 'the Jews' opposing Jesus, he often means particular leaders in Jerusalem; Jesus and his disciples were Jewish too.
references: [John 3:16, John 20:30-31, John 1:14]
chapters:
  - chapter: 1
    summary: >-
      The Word, who was with God and was God, becomes a human being and lives among us. John the Baptist points to Jesus as the Lamb of God. Andrew brings his brother Simon Peter to Jesus, and Philip brings the doubtful Nathanael.
    sections:
      - { verse: 1, title: The Word made flesh, aliases: [in the beginning was the Word, the prologue of John] }
      - { verse: 19, title: A voice in the wilderness }
      - { verse: 29, title: The Lamb of God }
      - { verse: 35, title: Andrew and Peter }
      - { verse: 43, title: Philip and Nathanael }
  - chapter: 2
    summary: >-
      At a wedding in Cana Jesus performs his first miracle, turning six stone jars of water into wine. At Passover he drives the traders from the temple with a whip of cords. He speaks of raising the temple in three days, meaning his own body.
    sections:
      - { verse: 1, title: The wedding at Cana, aliases: [water into wine, Jesus' first miracle] }
      - { verse: 13, title: Cleansing the temple }
      - { verse: 23, title: Jesus knows the heart }
  - chapter: 3
    summary: >-
      Nicodemus, a Pharisee, visits Jesus at night and hears that he must be born again. God loved the world so much that he gave his only Son, so that whoever believes may have eternal life. John the Baptist is glad to grow less as Jesus grows greater.
    sections:
      - { verse: 1, title: Nicodemus, aliases: [born again] }
      - { verse: 16, title: God so loved the world }
      - { verse: 22, title: He must increase }
  - chapter: 4
    summary: >-
      At Jacob's well in Sychar Jesus offers living water to a Samaritan woman who has had five husbands, and tells her that he is the Messiah. Many in her town believe. Back in Cana he heals a royal official's son who lies ill in Capernaum.
    sections:
      - { verse: 1, title: The woman at the well, aliases: [the Samaritan woman, living water] }
      - { verse: 27, title: Fields ready for harvest }
      - { verse: 39, title: The town believes }
      - { verse: 43, title: The nobleman's son, aliases: [the official's son] }
  - chapter: 5
    summary: >-
      At the pool of Bethesda Jesus heals a man who has been ill for thirty-eight years. Attacked for doing it on the Sabbath, he says that the Son shares the Father's work of giving life and judging. He calls John, his own deeds, the Father and Moses as witnesses.
    sections:
      - { verse: 1, title: The pool of Bethesda }
      - { verse: 17, title: The Son does the Father's work }
      - { verse: 31, title: Four witnesses }
  - chapter: 6
    summary: >-
      Jesus feeds five thousand with a boy's five barley loaves and two fish, then walks on the lake. In Capernaum he calls himself the bread of life and speaks of eating his flesh and drinking his blood. Many followers leave, but Peter says there is no one else to go to.
    sections:
      - { verse: 1, title: Feeding the five thousand, aliases: [the boy with the loaves and fishes] }
      - { verse: 16, title: Walking on the water }
      - { verse: 22, title: The bread of life }
      - { verse: 60, title: "To whom shall we go?" }
  - chapter: 7
    summary: >-
      Jesus' own brothers do not believe in him, and he goes secretly to the Feast of Tabernacles in Jerusalem. He teaches in the temple and invites the thirsty to come to him, speaking of the Spirit. The guards fail to arrest him, and Nicodemus asks that he be given a fair hearing.
    sections:
      - { verse: 1, title: Jesus and his brothers }
      - { verse: 14, title: At the Feast of Tabernacles }
      - { verse: 25, title: "Could this be the Messiah?" }
      - { verse: 37, title: Rivers of living water }
      - { verse: 45, title: Nicodemus speaks up }
  - chapter: 8
    summary: >-
      In a story missing from the earliest copies, Jesus saves a woman caught in adultery by inviting anyone without sin to throw the first stone. He calls himself the light of the world and says that the truth sets people free. When he claims to have existed before Abraham, his hearers pick up stones.
    sections:
      - { verse: 1, title: The woman caught in adultery, aliases: [cast the first stone] }
      - { verse: 12, title: The light of the world }
      - { verse: 21, title: From above }
      - { verse: 31, title: The truth will set you free }
      - { verse: 48, title: "Before Abraham was, I am" }
  - chapter: 9
    summary: >-
      Jesus says that a man's blindness from birth was caused by no one's sin, puts mud on his eyes and sends him to wash in the pool of Siloam. The Pharisees question the man and his parents and throw him out. Jesus finds him, and he believes.
    sections:
      - { verse: 1, title: The man born blind, aliases: [the pool of Siloam] }
      - { verse: 13, title: The healed man is questioned }
      - { verse: 35, title: Who is really blind }
  - chapter: 10
    summary: >-
      Jesus is the gate for the sheep and the good shepherd who lays down his life so that they may live to the full. At the Feast of Dedication, or Hanukkah, he says that he and the Father are one. He escapes stoning and crosses the Jordan.
    sections:
      - { verse: 1, title: The door of the sheep, aliases: [abundant life] }
      - { verse: 11, title: The good shepherd }
      - { verse: 22, title: I and the Father are one }
      - { verse: 40, title: Back across the Jordan }
  - chapter: 11
    summary: >-
      Lazarus of Bethany, the brother of Martha and Mary, has been four days in the tomb when Jesus arrives. Jesus calls himself the resurrection and the life, weeps, and calls him out alive. Caiaphas and the council decide that Jesus must die.
    sections:
      - { verse: 1, title: Lazarus falls ill and dies }
      - { verse: 17, title: The resurrection and the life }
      - { verse: 28, title: Jesus wept }
      - { verse: 38, title: The raising of Lazarus }
      - { verse: 45, title: The advice of Caiaphas }
  - chapter: 12
    summary: >-
      Mary of Bethany pours costly perfume on Jesus' feet, and Judas objects. Crowds with palm branches welcome him to Jerusalem. When some Greeks ask to see him, he says that his hour has come and that a grain of wheat must die to bear fruit.
    sections:
      - { verse: 1, title: Mary anoints Jesus' feet }
      - { verse: 12, title: The triumphal entry, aliases: [Palm Sunday] }
      - { verse: 20, title: The grain of wheat }
      - { verse: 37, title: Belief and unbelief }
  - chapter: 13
    summary: >-
      At supper Jesus washes his disciples' feet, over Peter's protest, and tells them to do the same for each other. Judas takes a piece of bread and goes out into the night. Jesus gives a new command to love one another and foretells Peter's denial.
    sections:
      - { verse: 1, title: Washing the disciples' feet, aliases: [the foot washing, Maundy Thursday] }
      - { verse: 18, title: Judas goes out }
      - { verse: 31, title: The new commandment, aliases: [love one another] }
      - { verse: 36, title: Peter's promise }
  - chapter: 14
    summary: >-
      Jesus comforts the disciples with the promise of a place in his Father's house. He tells Thomas that he is the way, the truth and the life, and Philip that to see him is to see the Father. He promises the Holy Spirit as their helper and leaves them his peace.
    sections:
      - { verse: 1, title: In my Father's house, aliases: [many mansions, the Farewell Discourse] }
      - { verse: 5, title: "The way, the truth and the life" }
      - { verse: 15, title: The promise of the Comforter }
      - { verse: 27, title: Peace I leave with you }
  - chapter: 15
    summary: >-
      Jesus is the true vine, and his followers bear fruit only by staying joined to him. He calls them friends and says that the greatest love lays down its life. They should expect the world to hate them as it hated him.
    sections:
      - { verse: 1, title: The vine and the branches, aliases: [the true vine, abide in me] }
      - { verse: 12, title: No greater love }
      - { verse: 18, title: Hated without a cause }
  - chapter: 16
    summary: >-
      Jesus says that it is better for him to leave, because the Spirit will come and guide them into all truth. Their grief will turn to joy, as a mother's pain does after a birth. They will have trouble in the world, but he has overcome it.
    sections:
      - { verse: 1, title: Warned in advance }
      - { verse: 5, title: The Spirit of truth }
      - { verse: 16, title: Sorrow turned to joy }
      - { verse: 25, title: I have overcome the world }
  - chapter: 17
    summary: >-
      Before his arrest Jesus prays that the Father will be glorified through him, and says that eternal life is knowing God. He asks for his disciples to be protected and made holy. He prays that all future believers will be one.
    sections:
      - { verse: 1, title: The high priestly prayer }
      - { verse: 6, title: Prayer for the disciples }
      - { verse: 20, title: That they may all be one }
  - chapter: 18
    summary: >-
      Jesus is arrested in a garden across the Kidron valley, where Peter cuts off the ear of Malchus, the high priest's servant. Annas questions him while Peter denies him by a charcoal fire. He tells Pilate that his kingdom is not of this world, and the crowd chooses Barabbas.
    sections:
      - { verse: 1, title: The betrayal and arrest, aliases: [Peter cuts off an ear] }
      - { verse: 12, title: Taken to Annas }
      - { verse: 15, title: Peter's first denial }
      - { verse: 19, title: Questioned by the high priest }
      - { verse: 25, title: The cock crows }
      - { verse: 28, title: The trial before Pilate, aliases: [what is truth] }
  - chapter: 19
    summary: >-
      Pilate has Jesus flogged and hands him over to be crucified at Golgotha under a sign calling him King of the Jews. Jesus entrusts his mother to the beloved disciple, declares his work finished and dies, and a soldier pierces his side. Joseph of Arimathea and Nicodemus bury him in a garden tomb.
    sections:
      - { verse: 1, title: Behold the man, aliases: [Ecce homo, the crown of thorns] }
      - { verse: 17, title: The crucifixion, aliases: [Good Friday] }
      - { verse: 25, title: Behold your mother }
      - { verse: 28, title: It is finished, aliases: [the death of Jesus] }
      - { verse: 31, title: The pierced side }
      - { verse: 38, title: The burial of Jesus }
  - chapter: 20
    summary: >-
      Mary Magdalene finds the tomb open, and Peter and the beloved disciple run to see. She is the first to meet the risen Jesus, mistaking him for the gardener until he says her name. He appears to the disciples behind locked doors, and a week later to Thomas, who had refused to believe without seeing.
    sections:
      - { verse: 1, title: The empty tomb, aliases: [the resurrection, Easter Sunday] }
      - { verse: 11, title: Mary Magdalene meets the risen Jesus }
      - { verse: 19, title: Behind locked doors }
      - { verse: 24, title: Doubting Thomas }
      - { verse: 30, title: Why this book was written }
  - chapter: 21
    summary: >-
      Seven disciples fish all night on the Sea of Galilee, then net 153 fish at the word of Jesus, who has breakfast cooking on the shore. Three times he asks whether Peter loves him and tells him to care for his sheep. The book closes with the beloved disciple's testimony.
    sections:
      - { verse: 1, title: Breakfast on the shore, aliases: [the 153 fish] }
      - { verse: 15, title: Feed my sheep, aliases: [the restoration of Peter] }
      - { verse: 20, title: The beloved disciple }
