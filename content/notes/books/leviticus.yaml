book: Leviticus
introduction: >-
  Leviticus explains how a holy God can live among ordinary, sinful people. Set at Mount Sinai just
  after the tabernacle is built, it gives Israel its sacrifices, its priests and its rules about being
  clean and unclean. Unclean means unfit for the moment to enter the sanctuary, and often involves no
  sin at all. At the centre stands the Day of Atonement. The later chapters carry holiness into
  farming, sex, wages and debt, and include the command to love your neighbour as yourself. The book is
  traditionally ascribed to Moses; many scholars think priests gathered and edited it over later
  centuries. Christians read its sacrifices as fulfilled in Jesus, as Hebrews explains, and differ over
  how some of its other laws apply today.
references: [Leviticus 19:18, Leviticus 19:2, Leviticus 17:11]
chapters:
  - chapter: 1
    summary: >-
      God tells Moses how to bring a burnt offering of a bull, a sheep, a goat or a bird. The worshipper
      lays a hand on the animal's head, and the whole of it is burned on the altar.
    sections:
      - { verse: 1, title: The burnt offering }
      - { verse: 10, title: From the flock }
      - { verse: 14, title: Doves and pigeons }
  - chapter: 2
    summary: >-
      A grain offering is fine flour with oil and frankincense, raw or cooked. It must have salt and no
      yeast or honey; a handful is burned and the priests eat the rest.
    sections:
      - { verse: 1, title: The grain offering, aliases: [the meal offering] }
      - { verse: 11, title: 'Salt, yeast and firstfruits' }
  - chapter: 3
    summary: >-
      A peace offering may be taken from the cattle, sheep or goats. Its fat is burned for the Lord, and
      Israel is never to eat fat or blood.
    sections:
      - { verse: 1, title: The peace offering, aliases: [the fellowship offering] }
      - { verse: 6, title: A lamb or a goat }
  - chapter: 4
    summary: >-
      Sin offerings bring forgiveness for wrongs done unintentionally. Different animals are set for the
      high priest, the whole community, a leader and an ordinary person.
    sections:
      - { verse: 1, title: The sin offering, aliases: [the purification offering] }
      - { verse: 13, title: When the whole people sins }
      - { verse: 22, title: When a leader sins }
      - { verse: 27, title: When anyone else sins }
  - chapter: 5
    summary: >-
      Someone who withholds evidence, touches uncleanness or swears rashly must confess and bring an
      offering. The poor may bring two birds or just flour. Misusing holy things calls for a guilt offering
      and repayment with a fifth added.
    sections:
      - { verse: 1, title: Sins to confess }
      - { verse: 7, title: Offerings the poor can afford }
      - { verse: 14, title: The guilt offering, aliases: [the trespass offering] }
  - chapter: 6
    summary: >-
      Anyone who cheats or robs a neighbour must repay in full and add a fifth. The priests are told how to
      handle the offerings, and the fire on the altar must never go out.
    sections:
      - { verse: 1, title: Repaying a cheated neighbour }
      - { verse: 8, title: The fire that never goes out }
      - { verse: 14, title: Handling grain offerings }
      - { verse: 24, title: Handling sin offerings }
  - chapter: 7
    summary: >-
      Further rules cover guilt offerings and the peace offerings brought in thanks or for a vow, whose
      meat is shared as a meal. Fat and blood are forbidden, and the breast and right thigh go to the
      priests.
    sections:
      - { verse: 1, title: Handling guilt offerings }
      - { verse: 11, title: Offerings of thanks }
      - { verse: 22, title: No fat or blood }
      - { verse: 28, title: The priests' portion }
  - chapter: 8
    summary: >-
      Moses washes, dresses and anoints Aaron and ordains him and his sons as priests. Blood is put on
      their right ears, thumbs and big toes, and they stay at the tent's entrance for seven days.
    sections:
      - { verse: 1, title: Aaron and his sons are ordained }
      - { verse: 14, title: The ordination sacrifices }
      - { verse: 31, title: Seven days at the door }
  - chapter: 9
    summary: >-
      On the eighth day Aaron offers his first sacrifices and blesses the people. The Lord's glory appears
      and fire consumes the offering, and everyone shouts and falls face down.
    sections:
      - { verse: 1, title: Aaron's first sacrifices }
      - { verse: 22, title: Fire from the Lord }
  - chapter: 10
    summary: >-
      Aaron's sons Nadab and Abihu offer fire that God has not commanded and are struck dead, and Aaron is
      silent. Priests are forbidden alcohol on duty. Moses accepts the grieving father's reason for leaving
      an offering uneaten.
    sections:
      - { verse: 1, title: Nadab and Abihu, aliases: [strange fire] }
      - { verse: 8, title: No wine on duty }
      - { verse: 12, title: The uneaten offering }
  - chapter: 11
    summary: >-
      Israel may eat animals that chew the cud and have split hooves, and fish with fins and scales. Pork,
      shellfish, birds of prey and most insects are unclean. The reason given is that the people are to be
      holy as God is holy.
    sections:
      - { verse: 1, title: Clean and unclean animals, aliases: [the food laws, kosher laws] }
      - { verse: 24, title: Touching a carcass }
      - { verse: 41, title: 'Be holy, for I am holy' }
  - chapter: 12
    summary: >-
      After childbirth a mother has a time of purification, forty days for a son and eighty for a daughter,
      and boys are circumcised on the eighth day. She then brings a lamb and a bird, or two birds if she is
      poor.
    sections:
      - { verse: 1, title: After childbirth }
      - { verse: 6, title: The mother's offering }
  - chapter: 13
    summary: >-
      Priests examine rashes, boils, burns and sores for the skin diseases traditionally called leprosy,
      and isolate doubtful cases. A person with the disease must live outside the camp. Mouldy clothes are
      washed or burned.
    sections:
      - { verse: 1, title: Leprosy and skin diseases }
      - { verse: 45, title: Living outside the camp }
      - { verse: 47, title: Mould in clothing }
  - chapter: 14
    summary: >-
      A person healed of leprosy is welcomed back through a ceremony with two birds, washing and offerings,
      with a cheaper form for the poor. Houses with spreading mould are repaired or pulled down.
    sections:
      - { verse: 1, title: The cleansing of a leper }
      - { verse: 21, title: If the person is poor }
      - { verse: 33, title: Mould in a house }
  - chapter: 15
    summary: >-
      Bodily discharges, semen, monthly periods and prolonged bleeding make a person ritually unclean for a
      time. Washing, waiting and in some cases an offering restore them to worship.
    sections:
      - { verse: 1, title: Men's discharges }
      - { verse: 19, title: Periods and bleeding }
      - { verse: 31, title: Keeping the tabernacle clean }
  - chapter: 16
    summary: >-
      Once a year, on the Day of Atonement, the high priest enters the Most Holy Place with blood for the
      nation's sins. One goat is sacrificed, and a second, the scapegoat, carries the sins away into the
      wilderness. The people fast and rest.
    sections:
      - { verse: 1, title: The Day of Atonement, aliases: [Yom Kippur] }
      - { verse: 20, title: The scapegoat, aliases: [Azazel] }
      - { verse: 29, title: A yearly fast }
  - chapter: 17
    summary: >-
      Sacrifices must be brought to the tabernacle and never offered to goat idols. No one may eat blood,
      because a creature's life is in it and God has given it for atonement.
    sections:
      - { verse: 1, title: One place for sacrifice }
      - { verse: 10, title: The life is in the blood }
  - chapter: 18
    summary: >-
      Israel must not copy the ways of Egypt or Canaan. The chapter forbids incest, adultery, child
      sacrifice to Molech, sex between men and sex with animals, warning that the land will vomit out those
      who defile it.
    sections:
      - { verse: 1, title: Unlike Egypt and Canaan }
      - { verse: 6, title: Forbidden sexual relationships }
      - { verse: 24, title: A defiled land }
  - chapter: 19
    summary: >-
      Holiness means leaving gleanings for the poor, paying wages on time, judging fairly and loving your
      neighbour as yourself. Other commands cover mixed fabrics, tattoos and mediums. Israel must respect
      the elderly, love the foreigner and use honest scales.
    sections:
      - { verse: 1, title: A holy people }
      - { verse: 9, title: Love your neighbour as yourself }
      - { verse: 19, title: 'Mixtures, markings and mediums' }
      - { verse: 32, title: 'The elderly, the foreigner and honest scales' }
  - chapter: 20
    summary: >-
      Penalties, often death, are set for sacrificing children to Molech, occult practice, cursing parents
      and sexual offences. God has set Israel apart from the nations to be his own.
    sections:
      - { verse: 1, title: Molech and mediums }
      - { verse: 9, title: Penalties for family and sexual offences }
      - { verse: 22, title: Set apart from the nations }
  - chapter: 21
    summary: >-
      Priests have stricter rules for mourning and marriage, and the high priest the strictest. A priest
      with a physical defect may eat the holy food but may not serve at the altar.
    sections:
      - { verse: 1, title: How priests mourn and marry }
      - { verse: 10, title: The high priest }
      - { verse: 16, title: Priests with physical defects }
  - chapter: 22
    summary: >-
      Only priests who are ritually clean, and their households, may eat the sacred offerings. Animals for
      sacrifice must be without defect and at least eight days old.
    sections:
      - { verse: 1, title: Who may eat holy food }
      - { verse: 17, title: Animals without blemish }
  - chapter: 23
    summary: >-
      God sets out Israel's calendar, beginning with the weekly Sabbath. The yearly feasts are Passover,
      Unleavened Bread, Firstfruits, Weeks (Pentecost), Trumpets, the Day of Atonement and Tabernacles,
      when people live in shelters for a week.
    sections:
      - { verse: 1, title: The feasts of the Lord, aliases: [the seven feasts] }
      - { verse: 4, title: Passover and Firstfruits }
      - { verse: 15, title: The Feast of Weeks, aliases: [Shavuot] }
      - { verse: 23, title: Trumpets and the Day of Atonement, aliases: [Rosh Hashanah] }
      - { verse: 33, title: The Feast of Tabernacles, aliases: [Sukkot, the Feast of Booths] }
  - chapter: 24
    summary: >-
      The lamps are to be tended daily and twelve loaves set out each Sabbath. A man who curses God's name
      is stoned, and the same law of equal penalty is laid down for foreigner and Israelite.
    sections:
      - { verse: 1, title: The lamps and the twelve loaves }
      - { verse: 10, title: The blasphemer }
  - chapter: 25
    summary: >-
      The land is to rest every seventh year. Every fiftieth year is a jubilee, when family land is
      returned and Israelites in servitude go free, though foreign slaves may be kept. Relatives are to buy
      back those who fall into poverty.
    sections:
      - { verse: 1, title: The sabbatical year }
      - { verse: 8, title: The year of jubilee }
      - { verse: 23, title: Buying back land }
      - { verse: 35, title: 'Poverty, debt and slavery' }
  - chapter: 26
    summary: >-
      God promises rain, peace and his own presence if Israel obeys, and disease, famine and exile if it
      refuses. Even in their enemies' land, if they confess, he will remember his covenant.
    sections:
      - { verse: 1, title: Blessings if Israel obeys }
      - { verse: 14, title: Warnings if Israel refuses }
      - { verse: 40, title: God will remember }
  - chapter: 27
    summary: >-
      Values are set for buying back people, animals, houses and fields vowed to God. A tithe, or tenth, of
      crops and herds belongs to the Lord.
    sections:
      - { verse: 1, title: The value of a vow }
      - { verse: 14, title: Houses and fields }
      - { verse: 26, title: 'Firstborn, devoted things and tithes' }
