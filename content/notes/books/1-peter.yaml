book: 1 Peter
introduction: >-
  First Peter encourages Christians who are being insulted and shut out because of their faith. It went to scattered churches in what is now Turkey, from 'Babylon', almost certainly a name for Rome. Tradition holds that the apostle Peter wrote it with the help of Silas in the early 60s AD; some scholars, pointing to its polished Greek, place it after his death. The letter calls its readers foreigners and exiles, then gives them Israel's own titles: chosen, royal, holy. It urges them to answer hostility with such good lives that their neighbours think again, following Christ, who suffered without hitting back. Its advice to slaves and wives speaks to people with little power in Roman households, and gives no one permission to abuse them.
references: [1 Peter 1:3, 1 Peter 2:9, 1 Peter 5:6-7]
chapters:
  - chapter: 1
    summary: >-
      God has given believers new birth into a living hope through the resurrection of Jesus, and trials refine their faith like gold. They are to be holy as he is holy, since they were ransomed with Christ's precious blood. People fade like grass, but God's word lasts.
    sections:
      - { verse: 1, title: A living hope }
      - { verse: 13, title: Be holy }
      - { verse: 22, title: The word that endures }
  - chapter: 2
    summary: >-
      Believers are living stones built on Christ the cornerstone, a chosen people and a royal priesthood. They should live honourably among their neighbours and respect rulers. Slaves who suffer unjustly are pointed to Christ, who bore our sins and by whose wounds we are healed.
    sections:
      - { verse: 1, title: Living stones }
      - { verse: 9, title: A royal priesthood }
      - { verse: 11, title: Living as foreigners }
      - { verse: 18, title: In his steps, aliases: [by his stripes] }
  - chapter: 3
    summary: >-
      Wives may win unbelieving husbands by their conduct, and husbands must honour their wives as fellow heirs. All should repay insult with blessing and be ready to explain their hope with respect. Christ suffered for sins and preached to the spirits in prison, and Noah's flood is a picture of baptism.
    sections:
      - { verse: 1, title: Wives and husbands as fellow heirs }
      - { verse: 8, title: Blessing for insult }
      - { verse: 13, title: A reason for your hope }
      - { verse: 18, title: The spirits in prison }
  - chapter: 4
    summary: >-
      Old friends are surprised that believers no longer join in their drunken parties. Love covers many sins, and each person should be hospitable and use their gifts to serve. Suffering as a Christian is no cause for shame, and sufferers can trust their faithful Creator.
    sections:
      - { verse: 1, title: Done with the old life }
      - { verse: 7, title: Love covers a multitude of sins }
      - { verse: 12, title: The fiery trial }
  - chapter: 5
    summary: >-
      Elders are to shepherd God's flock willingly and by example. Everyone should be humble and cast their worries on God, who cares for them. The devil prowls like a roaring lion, but God will restore them after they have suffered.
    sections:
      - { verse: 1, title: Shepherds of the flock }
      - { verse: 5, title: Cast your cares on him }
      - { verse: 8, title: A roaring lion }
      - { verse: 12, title: Greetings from Babylon }
