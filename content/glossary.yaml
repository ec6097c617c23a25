- word: abase
  forms: [abased, abasing]
  meaning: Bring low, humble.
- word: abide
  forms: [abideth, abiding, abode]
  meaning: Stay, live, remain; also endure. An abode is a home.
- word: abjects
  forms: []
  meaning: Worthless people, attackers from the gutter.
- word: acceptation
  forms: []
  meaning: Acceptance.
- word: adamant
  forms: []
  meaning: An extremely hard stone.
- word: adjure
  forms: [adjured]
  meaning: Put under oath, solemnly command.
- word: admiration
  forms: []
  meaning: Astonishment; in Jude, flattering regard.
- word: ado
  forms: []
  meaning: Fuss, commotion.
- word: advertise
  forms: []
  meaning: Inform, tell.
- word: affect
  forms: [affected]
  meaning: Eagerly court or seek someone's favour.
  only: [Galatians 4:17, Galatians 4:18]
- word: affinity
  forms: []
  meaning: An alliance by marriage.
- word: affrighted
  forms: [affright]
  meaning: Frightened; to frighten.
- word: afore
  forms: [aforetime, beforetime]
  meaning: Before, in earlier times.
- word: ague
  forms: []
  meaning: Fever.
- word: albeit
  forms: []
  meaning: Although.
- word: allow
  forms: [alloweth]
  meaning: Approve of.
  only: [Luke 11:48, Romans 7:15, Romans 14:22]
- word: alms
  forms: [almsdeeds]
  meaning: Gifts to the poor.
- word: alway
  forms: []
  meaning: Always.
- word: ambassage
  forms: []
  meaning: A group of envoys.
- word: ambushment
  forms: [ambushments]
  meaning: An ambush.
- word: amerce
  forms: []
  meaning: Punish with a fine.
- word: amiss
  forms: []
  meaning: Wrongly, wrong.
- word: anathema
  forms: []
  meaning: Under a curse.
- word: ancients
  forms: []
  meaning: Elders, senior people.
- word: angle
  forms: []
  meaning: A fishing hook.
- word: anon
  forms: []
  meaning: At once.
- word: apace
  forms: []
  meaning: Quickly.
- word: apothecary
  forms: [apothecaries]
  meaning: A maker of perfumes and ointments.
- word: apparel
  forms: [apparelled]
  meaning: Clothing; dressed.
- word: appertain
  forms: [appertaineth, appertained]
  meaning: Belong to.
- word: apprehend
  forms: [apprehended]
  meaning: Take hold of, seize.
- word: armholes
  forms: []
  meaning: Armpits or joints of the arm.
- word: art
  forms: []
  meaning: Are, as in you are. In a few places, skill or craft.
- word: artificer
  forms: [artificers]
  meaning: A craftsman.
- word: artillery
  forms: []
  meaning: Bow and arrows.
- word: ass
  forms: [asses]
  meaning: Donkey.
- word: assay
  forms: [assayed, assaying]
  meaning: Try, attempt.
- word: asswage
  forms: [asswaged]
  meaning: Ease, subside.
- word: astonied
  forms: []
  meaning: Astonished, stunned.
- word: asunder
  forms: [sunder]
  meaning: Apart, in pieces.
- word: athirst
  forms: []
  meaning: Thirsty.
- word: attent
  forms: []
  meaning: Attentive.
- word: austere
  forms: []
  meaning: Harsh, demanding.
- word: avouched
  forms: []
  meaning: Openly declared, acknowledged.
- word: backbiting
  forms: [backbiters, backbiteth, backbitings]
  meaning: Slander, speaking ill of someone absent.
- word: backside
  forms: []
  meaning: The far side, the rear.
- word: bade
  forms: [bidden]
  meaning: Told or invited.
- word: barbarian
  forms: [barbarians, barbarous]
  meaning: A foreigner, someone who did not speak Greek.
- word: bason
  forms: [basons]
  meaning: Basin, bowl.
- word: bath
  forms: [baths]
  meaning: A liquid measure, about 22 litres.
- word: beeves
  forms: []
  meaning: Cattle.
- word: befall
  forms: [befell, befallen, befalleth]
  meaning: Happen to.
- word: begat
  forms: [beget, begetteth, begettest]
  meaning: Fathered; to father a child.
- word: begotten
  forms: []
  meaning: Fathered. Only begotten means one and only, the unique child.
- word: beguile
  forms: [beguiled, beguiling]
  meaning: Deceive, trick.
- word: behold
  forms: [beheld, beholding, beholdeth]
  meaning: Look, see.
- word: behoved
  forms: []
  meaning: Was necessary or fitting.
- word: bekah
  forms: []
  meaning: Half a shekel, about 6 grams.
- word: belial
  forms: []
  meaning: Worthlessness; sons of Belial are scoundrels. Also a name for Satan.
- word: believeth
  forms: []
  meaning: Believes.
- word: bereave
  forms: [bereaveth]
  meaning: Deprive, especially of children.
- word: beseech
  forms: [besought, beseeching]
  meaning: Beg, plead with.
- word: beset
  forms: []
  meaning: Surround, hem in.
- word: besom
  forms: []
  meaning: A broom.
- word: bestead
  forms: []
  meaning: Placed; hardly bestead means hard pressed.
- word: bestow
  forms: [bestowed]
  meaning: Give; also put or store away.
- word: bethink
  forms: []
  meaning: Reflect, come to one's senses.
- word: betimes
  forms: []
  meaning: Early, promptly.
- word: betroth
  forms: [betrothed]
  meaning: Pledge in marriage, more bindingly than a modern engagement.
- word: betwixt
  forms: []
  meaning: Between.
- word: bewail
  forms: [bewailed]
  meaning: Weep over, mourn.
- word: bewray
  forms: [bewrayeth]
  meaning: Reveal, give away.
- word: bier
  forms: []
  meaning: A stretcher for carrying the dead.
- word: blains
  forms: []
  meaning: Blisters, sores.
- word: bolled
  forms: []
  meaning: In bud or seed.
- word: bolster
  forms: []
  meaning: A pillow, the place at one's head.
- word: bondman
  forms: [bondmen, bondservant]
  meaning: A male slave.
- word: bondwoman
  forms: [bondwomen, bondmaid, bondmaids]
  meaning: A female slave.
- word: bonnets
  forms: []
  meaning: Caps or headdresses.
- word: bosom
  forms: []
  meaning: The chest; also the fold of a robe, or a place of closeness.
- word: botch
  forms: []
  meaning: A boil or sore.
- word: bottle
  forms: [bottles]
  meaning: Usually a bag of animal skin for wine or water; sometimes a clay jar.
- word: bowels
  forms: []
  meaning: The inner parts, often as the seat of compassion, as we say heart.
- word: brake
  forms: []
  meaning: Broke.
- word: brasen
  forms: []
  meaning: Made of bronze.
- word: brass
  forms: []
  meaning: Bronze or copper.
- word: bravery
  forms: []
  meaning: Finery.
- word: breeches
  forms: []
  meaning: Linen undergarments.
- word: brethren
  forms: []
  meaning: Brothers; often relatives or fellow believers, women included.
- word: bridechamber
  forms: []
  meaning: The wedding room; its children are the bridegroom's guests.
- word: brigandine
  forms: [brigandines]
  meaning: A coat of armour.
- word: brimstone
  forms: []
  meaning: Sulphur.
- word: broided
  forms: []
  meaning: Braided.
- word: broidered
  forms: []
  meaning: Embroidered.
- word: bruit
  forms: []
  meaning: A report, rumour.
- word: brutish
  forms: []
  meaning: Senseless, like an animal.
- word: buckler
  forms: [bucklers]
  meaning: A shield.
- word: buffet
  forms: [buffeted]
  meaning: Strike with the fist.
- word: bullock
  forms: [bullocks]
  meaning: A young bull.
- word: bulwarks
  forms: []
  meaning: Defensive walls, or siege works.
- word: bushel
  forms: []
  meaning: A container for measuring grain, about 9 litres.
- word: cab
  forms: []
  meaning: A dry measure, a little over a litre.
- word: calamus
  forms: []
  meaning: A sweet-smelling reed.
- word: caldron
  forms: [caldrons]
  meaning: A large cooking pot.
- word: camphire
  forms: []
  meaning: Henna, a fragrant flowering shrub.
- word: candle
  forms: [candles]
  meaning: An oil lamp.
- word: candlestick
  forms: [candlesticks]
  meaning: A stand for oil lamps.
- word: canker
  forms: [cankered]
  meaning: A spreading sore, gangrene; corroded.
- word: cankerworm
  forms: []
  meaning: A young locust.
- word: canst
  forms: []
  meaning: Can, as in you can.
- word: carbuncle
  forms: [carbuncles]
  meaning: A bright gemstone.
- word: carcase
  forms: [carcases]
  meaning: A dead body.
- word: careful
  forms: []
  meaning: Anxious, full of care.
  only: [Jeremiah 17:8, Luke 10:41, Philippians 4:6]
- word: carefulness
  forms: []
  meaning: Anxiety, or earnest concern.
- word: carnal
  forms: [carnally]
  meaning: 'Of the flesh: bodily, or ruled by human desires.'
- word: carriage
  forms: [carriages]
  meaning: Baggage, things carried.
- word: castaway
  forms: []
  meaning: Someone rejected or disqualified.
- word: caul
  forms: []
  meaning: A membrane or lobe covering an inner organ.
- word: chamber
  forms: [chambers]
  meaning: A room.
- word: chambering
  forms: []
  meaning: Sexual immorality.
- word: chamberlain
  forms: [chamberlains]
  meaning: An official of a royal household or city.
- word: champaign
  forms: []
  meaning: Flat, open country.
- word: chapiter
  forms: [chapiters]
  meaning: The decorated top of a pillar.
- word: chapmen
  forms: []
  meaning: Traders.
- word: chargeable
  forms: []
  meaning: A financial burden.
- word: charger
  forms: [chargers]
  meaning: A large dish, platter.
- word: charity
  forms: []
  meaning: Love.
- word: chasten
  forms: [chastened, chasteneth, chastening]
  meaning: Discipline, correct.
- word: chastise
  forms: [chastised, chastisement]
  meaning: Punish, discipline.
- word: chide
  forms: [chode, chiding]
  meaning: Quarrel, find fault.
- word: choler
  forms: []
  meaning: Anger.
- word: churl
  forms: [churlish]
  meaning: A mean or surly person; surly.
- word: clave
  forms: []
  meaning: Clung to; or, split.
- word: cleave
  forms: [cleaveth]
  meaning: Cling to; or, split apart.
- word: clift
  forms: [clifts]
  meaning: A crack in the rock.
- word: cloke
  forms: []
  meaning: Cloak; also a cover or excuse.
- word: closet
  forms: [closets]
  meaning: A private inner room.
- word: clouts
  forms: [clouted]
  meaning: Rags; patched.
- word: coast
  forms: [coasts]
  meaning: Border or territory, whether or not by the sea.
- word: cockatrice
  forms: [cockatrices]
  meaning: A venomous snake.
- word: coffer
  forms: []
  meaning: A box, chest.
- word: comeliness
  forms: []
  meaning: Beauty, dignity.
- word: comely
  forms: []
  meaning: Beautiful; fitting.
- word: cometh
  forms: []
  meaning: Comes.
- word: comfortless
  forms: []
  meaning: Orphaned, left alone.
- word: commend
  forms: [commendeth]
  meaning: Show, demonstrate.
  only: [Romans 3:5, Romans 5:8]
- word: commodious
  forms: []
  meaning: Suitable.
- word: commune
  forms: [communed, communing]
  meaning: Talk together.
- word: communicate
  forms: [communicated]
  meaning: Share, often by giving practical help.
- word: communication
  forms: [communications]
  meaning: Talk; also company or sharing.
- word: compass
  forms: [compassed, compasseth, compassest]
  meaning: Surround, go round; a circuit.
- word: comprehended
  forms: []
  meaning: Grasped or overcame.
  only: [John 1:5]
- word: conceit
  forms: [conceits]
  meaning: One's own opinion or imagination.
- word: concision
  forms: []
  meaning: Mutilation; Paul's sharp pun on circumcision.
- word: concord
  forms: []
  meaning: Agreement, harmony.
- word: concourse
  forms: []
  meaning: A crowd, gathering.
- word: concubine
  forms: [concubines]
  meaning: A wife of lower status.
- word: concupiscence
  forms: []
  meaning: Strong wrongful desire.
- word: coney
  forms: [conies]
  meaning: The hyrax, a small animal that lives among rocks.
- word: confectionaries
  forms: []
  meaning: Perfume makers.
- word: confound
  forms: [confounded]
  meaning: Put to shame, or throw into confusion.
- word: constrain
  forms: [constrained, constraineth]
  meaning: Compel, urge strongly.
- word: contemn
  forms: [contemned, contemneth]
  meaning: Despise.
- word: contrariwise
  forms: []
  meaning: On the contrary.
- word: contrite
  forms: []
  meaning: Crushed, deeply sorry.
- word: convenient
  forms: []
  meaning: Fitting, proper.
  only: [Proverbs 30:8, Romans 1:28, Ephesians 5:4, Philemon 1:8]
- word: conversation
  forms: []
  meaning: Way of life, conduct; in Philippians 3:20, citizenship.
- word: convince
  forms: [convinced, convinceth]
  meaning: Prove wrong or guilty.
- word: convocation
  forms: [convocations]
  meaning: An assembly called together.
- word: cor
  forms: []
  meaning: A large measure, about 220 litres.
- word: corban
  forms: []
  meaning: A gift dedicated to God.
- word: corn
  forms: []
  meaning: Grain, such as wheat or barley; never maize.
- word: cornet
  forms: [cornets]
  meaning: A horn blown as an instrument.
- word: couldest
  forms: []
  meaning: Could, as in you could.
- word: coulter
  forms: [coulters]
  meaning: A plough blade.
- word: countenance
  forms: [countenances]
  meaning: Face, expression.
- word: covert
  forms: []
  meaning: A shelter, hiding place.
- word: covet
  forms: [coveted, coveteth]
  meaning: Long for, usually for what is someone else's.
- word: cracknels
  forms: []
  meaning: Small hard cakes.
- word: creature
  forms: []
  meaning: Creation, or something created.
  only: [Romans 8:19, Romans 8:20, Romans 8:21, 2 Corinthians 5:17, Galatians 6:15, Colossians 1:15]
- word: crew
  forms: []
  meaning: Crowed.
- word: cruse
  forms: []
  meaning: A small jar or flask.
- word: cubit
  forms: [cubits]
  meaning: The length from elbow to fingertip, about 45 centimetres (18 inches).
- word: cumbered
  forms: [cumbereth, cumbrance]
  meaning: Burdened, distracted; to cumber ground is to waste it.
- word: cunning
  forms: []
  meaning: Skilful; skill. In Ephesians 4:14, trickery.
- word: curious
  forms: [curiously]
  meaning: Skilfully made; the curious arts of Acts 19:19 are magic.
- word: dale
  forms: []
  meaning: A valley.
- word: damnation
  forms: []
  meaning: Condemnation, judgement.
- word: damsel
  forms: [damsels]
  meaning: A girl or young woman.
- word: darling
  forms: []
  meaning: One's only, precious life.
- word: daysman
  forms: []
  meaning: An umpire, mediator.
- word: dayspring
  forms: []
  meaning: Dawn.
- word: dearth
  forms: []
  meaning: Famine, drought.
- word: decease
  forms: []
  meaning: Death, departure.
- word: deck
  forms: [decked, deckedst, decketh]
  meaning: Adorn.
- word: degrees
  forms: []
  meaning: Steps. A song of degrees was probably sung going up to Jerusalem.
- word: delicates
  forms: []
  meaning: Delicacies.
- word: descry
  forms: []
  meaning: Spy out.
- word: despitefully
  forms: [despiteful]
  meaning: Spitefully; spiteful.
- word: devils
  forms: []
  meaning: Demons, evil spirits.
- word: diadem
  forms: []
  meaning: A crown or royal headband.
- word: didst
  forms: []
  meaning: Did, as in you did.
- word: digged
  forms: []
  meaning: Dug.
- word: disannul
  forms: [disannulled, disannulleth, disannulling]
  meaning: Cancel.
- word: discomfited
  forms: [discomfiture]
  meaning: Routed in battle; a rout.
- word: discover
  forms: [discovered, discovereth]
  meaning: Uncover, lay bare, reveal.
- word: dispensation
  forms: []
  meaning: A task entrusted to someone; an arrangement or plan.
- word: disquieted
  forms: [disquietness]
  meaning: Troubled, restless.
- word: dissembled
  forms: [dissemblers, dissembleth, dissimulation]
  meaning: Pretended; pretence, hypocrisy.
- word: divers
  forms: []
  meaning: Various, different.
- word: divination
  forms: []
  meaning: Trying to learn hidden things by omens or magic.
- word: doctors
  forms: [doctor]
  meaning: Teachers of the law.
- word: doleful
  forms: []
  meaning: Mournful.
- word: dost
  forms: [doest]
  meaning: Do, as in you do.
- word: dote
  forms: [doted, doting]
  meaning: Be foolish or infatuated.
- word: doth
  forms: [doeth]
  meaning: Does.
- word: dragon
  forms: [dragons]
  meaning: A serpent or sea monster; in desert scenes, a jackal. In Revelation, Satan.
- word: drams
  forms: []
  meaning: Persian gold coins of about 8 grams.
- word: draught
  forms: []
  meaning: A catch of fish; or, a latrine.
- word: drave
  forms: []
  meaning: Drove.
- word: dropsy
  forms: []
  meaning: Swelling caused by fluid in the body.
- word: dross
  forms: []
  meaning: The waste left when metal is refined.
- word: duke
  forms: [dukes]
  meaning: A clan chief.
- word: dulcimer
  forms: []
  meaning: A musical instrument, probably pipes.
- word: dumb
  forms: []
  meaning: Unable to speak, silent.
- word: dureth
  forms: []
  meaning: Lasts.
- word: durst
  forms: []
  meaning: Dared.
- word: dwell
  forms: [dwelt, dwelleth, dwellest]
  meaning: Live, stay.
- word: earing
  forms: [eared]
  meaning: Ploughing; ploughed.
- word: earnest
  forms: []
  meaning: A deposit guaranteeing the rest.
  only: [2 Corinthians 1:22, 2 Corinthians 5:5, Ephesians 1:14]
- word: edify
  forms: [edifieth, edifying, edification, edified]
  meaning: Build up, strengthen.
- word: effectual
  forms: [effectually]
  meaning: Effective; effectively.
- word: emerods
  forms: []
  meaning: Tumours, swellings.
- word: emulation
  forms: [emulations]
  meaning: Jealousy, rivalry.
- word: endued
  forms: []
  meaning: Provided or clothed with.
- word: endureth
  forms: []
  meaning: Lasts, holds out.
- word: engines
  forms: []
  meaning: Machines of war.
- word: enjoin
  forms: [enjoined]
  meaning: Command.
- word: enmity
  forms: []
  meaning: Hostility.
- word: ensample
  forms: [ensamples]
  meaning: Example.
- word: ensign
  forms: [ensigns]
  meaning: A banner or signal.
- word: ensue
  forms: []
  meaning: Pursue.
- word: entreated
  forms: []
  meaning: Treated, dealt with.
  only: [Genesis 12:16, Exodus 5:22, Deuteronomy 26:6, Matthew 22:6, Luke 18:32, Luke 20:11, Acts 7:19, Acts 27:3, 1 Thessalonians 2:2]
- word: ephah
  forms: []
  meaning: A dry measure, about 22 litres.
- word: ephod
  forms: []
  meaning: A priest's apron-like garment; sometimes an object used in worship.
- word: epistle
  forms: [epistles]
  meaning: A letter.
- word: ere
  forms: []
  meaning: Before.
- word: eschew
  forms: [eschewed, escheweth]
  meaning: Avoid, turn away from.
- word: espoused
  forms: [espousals]
  meaning: Pledged in marriage; betrothal.
- word: espy
  forms: [espied]
  meaning: Catch sight of, spy out.
- word: euroclydon
  forms: []
  meaning: A violent north-easterly wind.
- word: eventide
  forms: [eveningtide]
  meaning: Evening.
- word: evermore
  forms: []
  meaning: Always, for ever.
- word: execration
  forms: []
  meaning: A curse, an object of cursing.
- word: exhort
  forms: [exhorted, exhortation, exhorting]
  meaning: Urge, encourage.
- word: expedient
  forms: []
  meaning: Helpful, for the best.
- word: extol
  forms: [extolled]
  meaning: Praise highly.
- word: eyeservice
  forms: []
  meaning: Working only while being watched.
- word: fain
  forms: []
  meaning: Gladly.
- word: fairs
  forms: []
  meaning: Goods for trade.
- word: familiar
  forms: []
  meaning: A familiar spirit is one that a medium claims to consult.
  only: [Leviticus 19:31, Leviticus 20:6, Leviticus 20:27, Deuteronomy 18:11, 1 Samuel 28:3, 1 Samuel 28:7, 1 Samuel 28:8, 1 Samuel 28:9, Isaiah 8:19]
- word: fan
  forms: []
  meaning: A fork for tossing grain to separate the chaff; to winnow.
- word: farthing
  forms: [farthings]
  meaning: A Roman copper coin of very little value.
- word: fathoms
  forms: []
  meaning: A measure of depth, about 1.8 metres (6 feet) each.
- word: fatling
  forms: [fatlings]
  meaning: A young animal fattened for eating.
- word: fats
  forms: []
  meaning: Vats for wine or oil.
- word: feebleminded
  forms: []
  meaning: Fainthearted, discouraged.
- word: feign
  forms: [feigned, feignedly]
  meaning: Pretend; pretended.
- word: fenced
  forms: []
  meaning: Fortified, walled.
- word: fetters
  forms: []
  meaning: Chains for the feet.
- word: firkins
  forms: []
  meaning: A liquid measure, about 39 litres each.
- word: firmament
  forms: []
  meaning: The expanse of the sky.
- word: firstling
  forms: [firstlings]
  meaning: The firstborn of an animal.
- word: fitches
  forms: []
  meaning: Black cumin; in Ezekiel, the grain spelt.
- word: flagon
  forms: [flagons]
  meaning: Usually a cake of pressed raisins; in Isaiah, a jar.
- word: flay
  forms: [flayed]
  meaning: Skin.
- word: fleshhook
  forms: [fleshhooks]
  meaning: A large fork for meat.
- word: flux
  forms: []
  meaning: A discharge; a bloody flux is dysentery.
- word: forasmuch
  forms: []
  meaning: Since, because.
- word: forbad
  forms: []
  meaning: Forbade.
- word: forbear
  forms: [forbare, forbearing, forbearance]
  meaning: Hold back, refrain; bear with patiently.
- word: forgat
  forms: []
  meaning: Forgot.
- word: fornication
  forms: [fornications, fornicator, fornicators]
  meaning: Sexual immorality; also a picture of idolatry.
- word: forsake
  forms: [forsook, forsaken, forsaketh]
  meaning: Abandon, leave.
- word: forswear
  forms: []
  meaning: Swear falsely, break an oath.
- word: forthwith
  forms: []
  meaning: Immediately.
- word: fourscore
  forms: []
  meaning: Eighty.
- word: fowl
  forms: [fowls]
  meaning: A bird of any kind.
- word: fowler
  forms: [fowlers]
  meaning: A bird catcher.
- word: fray
  forms: []
  meaning: Frighten away.
- word: fret
  forms: [fretteth, fretted]
  meaning: Be agitated or angry.
- word: fro
  forms: []
  meaning: Back; to and fro means back and forth.
- word: frontlets
  forms: []
  meaning: Bands worn on the forehead.
- word: froward
  forms: [frowardly, frowardness]
  meaning: Perverse, stubbornly contrary.
- word: fuller
  forms: [fullers]
  meaning: Someone who cleans and whitens cloth.
- word: furbish
  forms: [furbished]
  meaning: Polish.
- word: furlongs
  forms: []
  meaning: A Greek measure of distance, about 185 metres each.
- word: gainsay
  forms: [gainsayers, gainsaying]
  meaning: Contradict, oppose.
- word: gall
  forms: []
  meaning: Something bitter or poisonous; bile.
- word: garner
  forms: [garners]
  meaning: A granary, barn.
- word: garnish
  forms: [garnished]
  meaning: Decorate, put in order.
- word: gat
  forms: []
  meaning: Got, went.
- word: gazingstock
  forms: []
  meaning: A public spectacle.
- word: gender
  forms: [gendered, gendereth]
  meaning: Breed, produce.
- word: gerahs
  forms: []
  meaning: The smallest weight, a twentieth of a shekel, about 0.6 grams each.
- word: ghost
  forms: []
  meaning: Spirit. To give up the ghost is to die; the Holy Ghost is the Holy Spirit.
- word: gin
  forms: [gins]
  meaning: A trap.
- word: gird
  forms: [girded, girdeth, girt]
  meaning: Fasten on with a belt; get ready for action.
- word: girdle
  forms: [girdles]
  meaning: A belt or sash.
- word: giveth
  forms: []
  meaning: Gives.
- word: glass
  forms: []
  meaning: A mirror of polished metal.
  only: [1 Corinthians 13:12, 2 Corinthians 3:18, James 1:23, Job 37:18]
- word: glean
  forms: [gleaned, gleaning, gleanings]
  meaning: Gather what the harvesters have left.
- word: glistering
  forms: []
  meaning: Glittering, dazzling.
- word: goeth
  forms: []
  meaning: Goes.
- word: goodly
  forms: []
  meaning: Fine, handsome.
- word: goodman
  forms: []
  meaning: The head of a household.
- word: graven
  forms: []
  meaning: Carved or engraved; a graven image is an idol.
- word: gravity
  forms: []
  meaning: Dignity, seriousness.
- word: greaves
  forms: []
  meaning: Armour for the shins.
- word: grisled
  forms: []
  meaning: Dappled, spotted with grey.
- word: gross
  forms: []
  meaning: Thick; dull, unfeeling.
- word: grove
  forms: [groves]
  meaning: Usually a wooden pole sacred to the goddess Asherah; in Genesis, a tamarisk tree.
- word: guile
  forms: []
  meaning: Deceit.
- word: habergeon
  forms: [habergeons]
  meaning: A coat of armour.
- word: hadst
  forms: []
  meaning: Had, as in you had.
- word: haft
  forms: []
  meaning: A handle.
- word: hale
  forms: [haling]
  meaning: Drag.
- word: hallow
  forms: [hallowed]
  meaning: Make holy, honour as holy.
- word: halt
  forms: [halted, halteth, halting]
  meaning: Lame; to limp or waver.
- word: handbreadth
  forms: []
  meaning: The width of four fingers, about 7.5 centimetres (3 inches).
- word: handmaid
  forms: [handmaids, handmaiden, handmaidens]
  meaning: A female servant.
- word: hap
  forms: []
  meaning: Chance, luck.
- word: haply
  forms: []
  meaning: Perhaps, by chance.
- word: hardly
  forms: []
  meaning: With difficulty; or, harshly.
- word: harlot
  forms: [harlots]
  meaning: A prostitute.
- word: harness
  forms: [harnessed]
  meaning: Armour; armed. In Jeremiah 46:4, to ready horses.
- word: hart
  forms: [harts]
  meaning: A male deer.
- word: hast
  forms: []
  meaning: Have, as in you have.
- word: hath
  forms: []
  meaning: Has.
- word: haughty
  forms: [haughtiness]
  meaning: Proud; pride.
- word: hearken
  forms: [hearkened, hearkeneth]
  meaning: Listen, pay attention, obey.
- word: heath
  forms: []
  meaning: A stunted desert shrub.
- word: heathen
  forms: []
  meaning: The nations other than Israel.
- word: heaviness
  forms: []
  meaning: Sorrow.
- word: helve
  forms: []
  meaning: The handle of an axe.
- word: hence
  forms: []
  meaning: From here, from now.
- word: henceforth
  forms: [henceforward]
  meaning: From now on.
- word: herein
  forms: []
  meaning: In this.
- word: heretofore
  forms: []
  meaning: Before now.
- word: heritage
  forms: []
  meaning: An inheritance.
- word: hew
  forms: [hewed, hewn, hewers]
  meaning: Cut, chop, carve.
- word: hin
  forms: []
  meaning: A liquid measure, nearly 4 litres.
- word: hind
  forms: [hinds]
  meaning: A female deer.
- word: hindmost
  forms: [hindermost]
  meaning: Last, at the rear.
- word: hireling
  forms: []
  meaning: A hired worker.
- word: hither
  forms: []
  meaning: To here.
- word: hitherto
  forms: []
  meaning: Until now, this far.
- word: hoar
  forms: [hoary]
  meaning: White or grey, with age or frost.
- word: holden
  forms: []
  meaning: Held.
- word: holpen
  forms: []
  meaning: Helped.
- word: homer
  forms: [homers]
  meaning: A large dry measure, ten ephahs, about 220 litres.
- word: honest
  forms: []
  meaning: Honourable, worthy of respect.
  only: [Acts 6:3, Romans 12:17, 2 Corinthians 8:21, 2 Corinthians 13:7, Philippians 4:8, 1 Peter 2:12]
- word: hosen
  forms: []
  meaning: Leggings or similar garments.
- word: host
  forms: [hosts]
  meaning: An army or great multitude. In Luke 10:35 and Romans 16:23, someone who receives guests.
- word: hough
  forms: [houghed]
  meaning: Cripple an animal by cutting its hamstrings.
- word: howbeit
  forms: []
  meaning: However.
- word: hungred
  forms: []
  meaning: Hungry.
- word: husbandman
  forms: [husbandmen]
  meaning: A farmer or vine grower.
- word: husbandry
  forms: []
  meaning: Farming; a cultivated field.
- word: ignominy
  forms: []
  meaning: Disgrace.
- word: imagination
  forms: []
  meaning: Stubbornness.
  only: [Deuteronomy 29:19, Jeremiah 3:17, Jeremiah 7:24, Jeremiah 9:14, Jeremiah 11:8, Jeremiah 13:10, Jeremiah 16:12, Jeremiah 18:12, Jeremiah 23:17]
- word: immutable
  forms: [immutability]
  meaning: Unchangeable; unchangeableness.
- word: implead
  forms: []
  meaning: Bring charges against.
- word: importunity
  forms: []
  meaning: Shameless persistence.
- word: impotent
  forms: []
  meaning: Weak, disabled.
- word: impute
  forms: [imputed, imputeth, imputing]
  meaning: Count or charge to someone's account.
- word: incontinency
  forms: [incontinent]
  meaning: Lack of self-control; lacking it.
- word: incorruption
  forms: [incorruptible]
  meaning: Freedom from decay; unable to decay.
- word: inditing
  forms: []
  meaning: Composing, overflowing with.
- word: infidel
  forms: []
  meaning: An unbeliever.
- word: infirmity
  forms: [infirmities]
  meaning: Weakness, illness.
- word: iniquity
  forms: [iniquities]
  meaning: Wrongdoing, guilt.
- word: inkhorn
  forms: []
  meaning: A scribe's writing case.
- word: inordinate
  forms: []
  meaning: Uncontrolled, excessive.
- word: insomuch
  forms: []
  meaning: So much so.
- word: instant
  forms: [instantly]
  meaning: Persistent, urgent; earnestly.
  only: [Luke 7:4, Luke 23:23, Acts 26:7, Romans 12:12, 2 Timothy 4:2]
- word: intreat
  forms: [intreated, intreaty]
  meaning: Plead with; to be intreated is to grant the plea.
- word: inwards
  forms: []
  meaning: The inner organs.
- word: issue
  forms: []
  meaning: A flow or discharge from the body.
  only: [Leviticus 15:2, Leviticus 15:3, Leviticus 15:19, Leviticus 15:25, Matthew 9:20, Mark 5:25, Luke 8:43, Luke 8:44]
- word: jangling
  forms: []
  meaning: Empty talk.
- word: jeoparded
  forms: []
  meaning: Risked.
- word: jot
  forms: []
  meaning: The smallest letter of the alphabet.
- word: jubile
  forms: []
  meaning: Jubilee, the fiftieth year, when land was returned and servants were freed.
- word: kerchiefs
  forms: []
  meaning: Veils, head coverings.
- word: kid
  forms: [kids]
  meaning: A young goat.
- word: kindred
  forms: [kindreds]
  meaning: Relatives; clans or peoples.
- word: kine
  forms: []
  meaning: Cows.
- word: kinsman
  forms: [kinsmen, kinsfolk, kinsfolks, kinswoman]
  meaning: A relative; relatives.
- word: knew
  forms: []
  meaning: Had sexual relations with.
  only: [Genesis 4:1, Genesis 4:17, Genesis 4:25, Genesis 38:26, Judges 11:39, 1 Samuel 1:19, 1 Kings 1:4, Matthew 1:25]
- word: knop
  forms: [knops]
  meaning: An ornamental bud or knob.
- word: knowest
  forms: []
  meaning: Know, as in you know.
- word: knoweth
  forms: []
  meaning: Knows.
- word: lade
  forms: [laded, laden]
  meaning: Load; loaded.
- word: lasciviousness
  forms: []
  meaning: Shameless sensuality.
- word: latchet
  forms: []
  meaning: A sandal strap.
- word: laud
  forms: []
  meaning: Praise.
- word: laver
  forms: [lavers]
  meaning: A basin for washing.
- word: league
  forms: []
  meaning: A treaty, alliance.
- word: leasing
  forms: []
  meaning: Lies, falsehood.
- word: leaven
  forms: [leavened, leaveneth]
  meaning: Fermented dough that makes bread rise, like yeast.
- word: lees
  forms: []
  meaning: The sediment of wine.
- word: legion
  forms: [legions]
  meaning: A Roman force of up to six thousand; a vast number.
- word: lest
  forms: []
  meaning: So that it will not happen that; for fear that.
- word: let
  forms: [letteth]
  meaning: Hinder, hold back.
  only: [Exodus 5:4, Isaiah 43:13, Romans 1:13, 2 Thessalonians 2:7]
- word: lewd
  forms: [lewdness]
  meaning: Wicked, indecent; wickedness.
- word: liberal
  forms: [liberally, liberality]
  meaning: Generous; generously; generosity.
- word: lien
  forms: []
  meaning: Lain.
- word: lieth
  forms: []
  meaning: Lies.
- word: lieutenants
  forms: []
  meaning: Governors of Persian provinces.
- word: ligure
  forms: []
  meaning: A gemstone, perhaps jacinth.
- word: listed
  forms: [listeth]
  meaning: Wished; wishes.
- word: lively
  forms: []
  meaning: Living; vigorous.
- word: liveth
  forms: []
  meaning: Lives.
- word: lo
  forms: []
  meaning: Look!
- word: loft
  forms: []
  meaning: An upper room or storey.
- word: log
  forms: []
  meaning: A small liquid measure, about a third of a litre.
- word: loins
  forms: []
  meaning: The waist and hips; also the source of descendants.
- word: longsuffering
  forms: []
  meaning: Patience; patient.
- word: lothe
  forms: [lothed]
  meaning: Loathe, detest.
- word: loveth
  forms: []
  meaning: Loves.
- word: lovingkindness
  forms: [lovingkindnesses]
  meaning: Loyal, faithful love.
- word: lucre
  forms: []
  meaning: Money, gain; filthy lucre is dishonest gain.
- word: lunatick
  forms: []
  meaning: Suffering from seizures.
- word: lust
  forms: [lusts, lusted, lusteth]
  meaning: Strong desire of any kind, not only sexual.
- word: lusty
  forms: []
  meaning: Strong, vigorous.
- word: magnify
  forms: [magnified]
  meaning: Declare or make great.
- word: maidservant
  forms: [maidservants]
  meaning: A female servant or slave.
- word: maketh
  forms: []
  meaning: Makes.
- word: malefactor
  forms: [malefactors]
  meaning: A criminal.
- word: mammon
  forms: []
  meaning: Money, wealth.
- word: mandrakes
  forms: []
  meaning: Plants believed to help fertility.
- word: maneh
  forms: []
  meaning: A mina, a weight of fifty or sixty shekels, roughly 600 grams.
- word: manifest
  forms: [manifested, manifestation]
  meaning: Plain to see; to make known.
- word: manifold
  forms: []
  meaning: Many and varied.
- word: manservant
  forms: [menservants]
  meaning: A male servant or slave.
- word: mansions
  forms: []
  meaning: Rooms, places to live.
- word: mantle
  forms: [mantles]
  meaning: A cloak; sometimes a blanket.
- word: maranatha
  forms: []
  meaning: Aramaic for our Lord, come.
- word: marishes
  forms: []
  meaning: Marshes.
- word: matrix
  forms: []
  meaning: The womb.
- word: maw
  forms: []
  meaning: The stomach.
- word: mayest
  forms: []
  meaning: May, as in you may.
- word: mean
  forms: []
  meaning: Ordinary, of low rank or little importance.
  only: [Proverbs 22:29, Isaiah 2:9, Isaiah 5:15, Isaiah 31:8, Acts 21:39]
- word: meat
  forms: [meats]
  meaning: Food of any kind; a meat offering was of grain.
- word: meek
  forms: [meekness]
  meaning: Humble and gentle; gentleness.
- word: meet
  forms: []
  meaning: Suitable, fitting, right.
  only: [Genesis 2:18, Genesis 2:20, Exodus 8:26, Matthew 3:8, Matthew 15:26, Mark 7:27, Luke 15:32, Acts 26:20, Romans 1:27, 1 Corinthians 15:9, 1 Corinthians 16:4, Philippians 1:7, Colossians 1:12, 2 Thessalonians 1:3, 2 Timothy 2:21, Hebrews 6:7, 2 Peter 1:13]
- word: mess
  forms: [messes]
  meaning: A portion of food.
- word: mete
  forms: [meted]
  meaning: Measure out.
- word: meteyard
  forms: []
  meaning: A measuring rod.
- word: mightest
  forms: []
  meaning: Might, as in you might.
- word: milch
  forms: []
  meaning: Giving milk.
- word: mile
  forms: []
  meaning: A Roman mile, about 1,480 metres.
- word: minish
  forms: [minished]
  meaning: Reduce.
- word: ministration
  forms: []
  meaning: Service, ministry.
- word: minstrel
  forms: [minstrels]
  meaning: A musician.
- word: mire
  forms: [miry]
  meaning: Deep mud; muddy.
- word: mite
  forms: [mites]
  meaning: The smallest copper coin.
- word: mitre
  forms: []
  meaning: The high priest's turban.
- word: moderation
  forms: []
  meaning: Gentleness, reasonableness.
- word: mollified
  forms: []
  meaning: Soothed, softened.
- word: molten
  forms: []
  meaning: Cast from melted metal.
- word: morrow
  forms: []
  meaning: The next day.
- word: morter
  forms: []
  meaning: Mortar or clay for building.
- word: mortify
  forms: []
  meaning: Put to death.
- word: mote
  forms: []
  meaning: A speck.
- word: mufflers
  forms: []
  meaning: Veils.
- word: munition
  forms: [munitions]
  meaning: A fortress.
- word: murmur
  forms: [murmured, murmuring, murmurings]
  meaning: Grumble.
- word: murrain
  forms: []
  meaning: A plague among livestock.
- word: napkin
  forms: []
  meaning: A cloth.
- word: nativity
  forms: []
  meaning: Birth, origin.
- word: naughty
  forms: [naughtiness]
  meaning: Wicked or worthless; wickedness.
- word: nay
  forms: []
  meaning: No.
- word: necromancer
  forms: []
  meaning: Someone who tries to consult the dead.
- word: neesings
  forms: []
  meaning: Sneezes, snorts.
- word: nephew
  forms: [nephews]
  meaning: A grandchild or descendant.
- word: nether
  forms: [nethermost]
  meaning: Lower; lowest.
- word: nigh
  forms: []
  meaning: Near.
- word: nitre
  forms: []
  meaning: Natural soda, used for washing.
- word: noised
  forms: []
  meaning: Reported, talked about.
- word: noisome
  forms: []
  meaning: Harmful, deadly.
- word: notwithstanding
  forms: []
  meaning: Nevertheless, in spite of that.
- word: nought
  forms: [naught]
  meaning: Nothing; worthless.
- word: obeisance
  forms: []
  meaning: A bow of respect.
- word: oblation
  forms: [oblations]
  meaning: An offering.
- word: occupy
  forms: [occupied, occupiers]
  meaning: Trade, do business.
  only: [Ezekiel 27:9, Ezekiel 27:16, Ezekiel 27:19, Ezekiel 27:21, Ezekiel 27:22, Ezekiel 27:27, Luke 19:13]
- word: odour
  forms: [odours]
  meaning: Fragrance, incense.
- word: offend
  forms: [offended]
  meaning: Cause to stumble into sin; to stumble or fall away.
  only: [Psalm 119:165, Matthew 5:29, Matthew 5:30, Matthew 13:21, Matthew 18:6, Matthew 18:8, Matthew 18:9, Matthew 24:10, Matthew 26:31, Matthew 26:33, Mark 4:17, Mark 9:42, Mark 9:43, Mark 9:45, Mark 9:47, Mark 14:27, Mark 14:29, Luke 17:2, John 16:1, 1 Corinthians 8:13]
- word: offscouring
  forms: []
  meaning: Scum, refuse.
- word: oft
  forms: [ofttimes, oftentimes]
  meaning: Often.
- word: omer
  forms: [omers]
  meaning: A dry measure, a tenth of an ephah, about 2 litres.
- word: omnipotent
  forms: []
  meaning: All-powerful.
- word: oracle
  forms: [oracles]
  meaning: A message from God; also the temple's innermost room.
- word: ordinance
  forms: [ordinances]
  meaning: A rule, decree or appointed practice.
- word: organ
  forms: [organs]
  meaning: A pipe or flute.
- word: ossifrage
  forms: []
  meaning: A kind of vulture.
- word: ouches
  forms: []
  meaning: Gold settings for gems.
- word: outgoings
  forms: []
  meaning: Farthest limits.
- word: outlandish
  forms: []
  meaning: Foreign.
- word: palmerworm
  forms: []
  meaning: A kind of locust.
- word: palsy
  forms: [palsies]
  meaning: Paralysis.
- word: paps
  forms: []
  meaning: Breasts, the chest.
- word: paramours
  forms: []
  meaning: Illicit lovers.
- word: parlour
  forms: [parlours]
  meaning: A room or hall.
- word: passengers
  forms: []
  meaning: Passers-by, travellers.
- word: passion
  forms: []
  meaning: Suffering.
  only: [Acts 1:3]
- word: pastor
  forms: [pastors]
  meaning: A shepherd, and so a leader.
- word: pate
  forms: []
  meaning: The top of the head.
- word: patrimony
  forms: []
  meaning: Property inherited from a father.
- word: pavilion
  forms: [pavilions]
  meaning: A tent or shelter.
- word: peculiar
  forms: []
  meaning: Specially one's own, treasured.
- word: penny
  forms: [pence, pennyworth]
  meaning: A denarius, a silver coin worth a labourer's daily wage.
- word: penury
  forms: []
  meaning: Poverty.
- word: peradventure
  forms: []
  meaning: Perhaps.
- word: perdition
  forms: []
  meaning: Destruction, ruin.
- word: perfect
  forms: []
  meaning: Complete, mature or wholehearted.
  only: [Genesis 6:9, Genesis 17:1, 1 Kings 8:61, 1 Kings 11:4, 1 Kings 15:14, 2 Chronicles 16:9, Job 1:1, Job 1:8, Job 2:3, 1 Corinthians 2:6, Ephesians 4:13, Philippians 3:15, Colossians 1:28, 2 Timothy 3:17, James 1:4]
- word: pestilence
  forms: [pestilences]
  meaning: A deadly epidemic.
- word: phylacteries
  forms: []
  meaning: Small boxes of Scripture worn on the arm and forehead.
- word: pilled
  forms: []
  meaning: Peeled.
- word: pitiful
  forms: []
  meaning: Full of pity, compassionate.
- word: plaister
  forms: [plaistered]
  meaning: Plaster.
- word: plat
  forms: []
  meaning: A plot of ground.
- word: platted
  forms: []
  meaning: Plaited, woven.
- word: plenteous
  forms: [plenteousness]
  meaning: Plentiful; plenty.
- word: plummet
  forms: []
  meaning: A weighted line for testing whether a wall is upright.
- word: poll
  forms: [polled, polls]
  meaning: The head; to cut the hair.
- word: pommels
  forms: []
  meaning: Bowl-shaped tops of pillars.
- word: porter
  forms: [porters]
  meaning: A gatekeeper.
- word: potentate
  forms: []
  meaning: A ruler.
- word: potsherd
  forms: [potsherds]
  meaning: A piece of broken pottery.
- word: pottage
  forms: []
  meaning: Stew, thick soup.
- word: pound
  forms: [pounds]
  meaning: As money, a mina, about three months' wages. In John, a weight of about 330 grams; in the Old Testament, about 600.
- word: prating
  forms: []
  meaning: Chattering foolishly.
- word: presbytery
  forms: []
  meaning: The body of elders.
- word: presently
  forms: []
  meaning: At once.
- word: prevent
  forms: [prevented, preventest]
  meaning: Go before, come to meet, act ahead of.
- word: pricks
  forms: []
  meaning: Goads, pointed sticks for driving oxen; barbs.
- word: principality
  forms: [principalities]
  meaning: A ruler or ruling power, often a spiritual one.
- word: privily
  forms: [privy]
  meaning: Secretly; to be privy is to share a secret. Privy can also mean private.
- word: profane
  forms: [profaned]
  meaning: Unholy, common; to treat as unholy.
- word: proper
  forms: []
  meaning: Fine, beautiful.
  only: [Hebrews 11:23]
- word: propitiation
  forms: []
  meaning: A sacrifice that deals with sin and turns away judgement.
- word: proselyte
  forms: [proselytes]
  meaning: A convert to Judaism.
- word: prove
  forms: [proved]
  meaning: Test.
  only: [Exodus 15:25, Exodus 16:4, Exodus 20:20, Deuteronomy 8:2, Deuteronomy 8:16, Judges 2:22, 1 Samuel 17:39, 1 Kings 10:1, Psalm 26:2, Psalm 66:10, Psalm 95:9, Daniel 1:12, Malachi 3:10, Luke 14:19, John 6:6, Romans 12:2, 2 Corinthians 13:5, Galatians 6:4, 1 Thessalonians 5:21]
- word: provender
  forms: []
  meaning: Animal feed.
- word: psaltery
  forms: [psalteries]
  meaning: A stringed instrument like a harp.
- word: publican
  forms: [publicans]
  meaning: A tax collector.
- word: pulse
  forms: []
  meaning: Vegetables, beans or seeds.
- word: purloining
  forms: []
  meaning: Stealing.
- word: purtenance
  forms: []
  meaning: The inner organs.
- word: quaternions
  forms: []
  meaning: Squads of four soldiers.
- word: quick
  forms: []
  meaning: Living, alive.
  only: [Numbers 16:30, Psalm 55:15, Psalm 124:3, Acts 10:42, 2 Timothy 4:1, Hebrews 4:12, 1 Peter 4:5]
- word: quicken
  forms: [quickened, quickeneth, quickening]
  meaning: Give life to, revive.
- word: quit
  forms: []
  meaning: Behave, conduct oneself; or, cleared of blame.
- word: raca
  forms: []
  meaning: 'An Aramaic insult: empty-headed.'
- word: rail
  forms: [railed, railing, railer]
  meaning: Hurl insults.
- word: raiment
  forms: []
  meaning: Clothing.
- word: ravening
  forms: [ravin]
  meaning: Tearing prey greedily; plunder.
- word: recompence
  forms: [recompences, recompense, recompensed]
  meaning: Repayment; to repay.
- word: redound
  forms: []
  meaning: Overflow, contribute.
- word: reins
  forms: []
  meaning: The kidneys, thought of as the seat of one's deepest feelings.
- word: remission
  forms: []
  meaning: Forgiveness.
- word: rend
  forms: [rent, rending]
  meaning: Tear; tore, torn.
- word: repent
  forms: [repented, repenteth]
  meaning: 'Of God: to relent, change course or grieve.'
  only: [Genesis 6:6, Genesis 6:7, Exodus 32:12, Exodus 32:14, Numbers 23:19, 1 Samuel 15:11, 1 Samuel 15:29, 1 Samuel 15:35, 2 Samuel 24:16, Psalm 110:4, Jeremiah 18:8, Jeremiah 18:10, Joel 2:13, Amos 7:3, Jonah 3:9, Jonah 3:10]
- word: replenish
  forms: [replenished]
  meaning: Fill.
- word: reprobate
  forms: [reprobates]
  meaning: Failing the test, rejected.
- word: reproof
  forms: [reprove, reproved, reproveth]
  meaning: Correction; to correct or expose.
- word: requite
  forms: [requited]
  meaning: Repay.
- word: rereward
  forms: []
  meaning: The rear guard.
- word: residue
  forms: []
  meaning: The rest, remainder.
- word: respecter
  forms: []
  meaning: Someone who shows favouritism.
- word: revile
  forms: [reviled, revilers]
  meaning: Insult, abuse.
- word: rie
  forms: []
  meaning: Spelt, a kind of wheat.
- word: rigour
  forms: []
  meaning: Harshness.
- word: ringstraked
  forms: []
  meaning: Streaked, striped.
- word: riotous
  forms: []
  meaning: Wild, wasteful.
- word: roe
  forms: [roes, roebuck, roebucks]
  meaning: A gazelle or small deer.
- word: room
  forms: [rooms]
  meaning: A place at table, or a position.
  only: [Matthew 2:22, Matthew 23:6, Mark 12:39, Luke 14:7, Luke 14:8, Luke 14:9, Luke 14:10, Luke 20:46, Acts 24:27, 1 Corinthians 14:16]
- word: ruddy
  forms: []
  meaning: Having a healthy, reddish colour.
- word: rudiments
  forms: []
  meaning: Basic principles or elemental powers.
- word: sabaoth
  forms: []
  meaning: Armies, hosts.
- word: sackbut
  forms: []
  meaning: A stringed instrument.
- word: sackcloth
  forms: []
  meaning: Rough cloth worn in grief or repentance.
- word: saith
  forms: []
  meaning: Says.
- word: sanctify
  forms: [sanctified, sanctifieth]
  meaning: Make holy, set apart for God.
- word: satyr
  forms: [satyrs]
  meaning: A wild goat, or a goat-like demon.
- word: save
  forms: []
  meaning: Except.
  only: [Matthew 11:27, Matthew 13:57, Matthew 17:8, Mark 5:37, Mark 6:8, Luke 4:26, Luke 17:18, Luke 18:19, John 6:46, John 13:10, 1 Corinthians 2:2, 2 Corinthians 11:24, Galatians 1:19, Galatians 6:14, Psalm 18:31, Revelation 13:17]
- word: savour
  forms: [savours]
  meaning: Smell or taste.
- word: savourest
  forms: []
  meaning: Set your mind on.
- word: sayest
  forms: [saidst]
  meaning: Say (sayest) or said (saidst), spoken to one person.
- word: scall
  forms: []
  meaning: A scabby sore.
- word: schoolmaster
  forms: []
  meaning: A guardian who supervised a child.
- word: science
  forms: []
  meaning: Knowledge.
- word: scourge
  forms: [scourged, scourgeth]
  meaning: A whip; to flog.
- word: scrip
  forms: []
  meaning: A traveller's bag.
- word: seemly
  forms: []
  meaning: Fitting.
- word: seeth
  forms: []
  meaning: Sees.
- word: seethe
  forms: [seething, sod, sodden]
  meaning: Boil; boiled.
- word: selah
  forms: []
  meaning: A pause or musical direction; its exact meaning is unknown.
- word: selfsame
  forms: []
  meaning: Very same.
- word: sepulchre
  forms: [sepulchres]
  meaning: A tomb.
- word: serjeants
  forms: []
  meaning: Officers attending a magistrate.
- word: servile
  forms: []
  meaning: Of ordinary daily labour.
- word: settle
  forms: []
  meaning: A ledge of the altar.
  only: [Ezekiel 43:14, Ezekiel 43:17, Ezekiel 43:20, Ezekiel 45:19]
- word: shalt
  forms: []
  meaning: Shall or will, as in you shall.
- word: shambles
  forms: []
  meaning: The meat market.
- word: shamefacedness
  forms: []
  meaning: Modesty.
- word: sheepcote
  forms: [sheepcotes]
  meaning: A pen for sheep.
- word: shekel
  forms: [shekels]
  meaning: A weight of about 11 grams, used especially for silver as money.
- word: shew
  forms: [shewed, sheweth, shewing, shewest, shewedst]
  meaning: Show, tell.
- word: shewbread
  forms: []
  meaning: The twelve loaves set before God in the sanctuary.
- word: shittim
  forms: [shittah]
  meaning: Acacia, a desert tree. Shittim is also a place name.
- word: shod
  forms: []
  meaning: Wearing shoes or sandals.
- word: shouldest
  forms: []
  meaning: Should, as in you should.
- word: signet
  forms: [signets]
  meaning: A personal seal, often on a ring.
- word: silly
  forms: []
  meaning: Foolish, easily led.
- word: silverlings
  forms: []
  meaning: Pieces of silver.
- word: similitude
  forms: [similitudes]
  meaning: A likeness or comparison.
- word: simple
  forms: []
  meaning: Naive, inexperienced.
  only: [Psalm 19:7, Psalm 116:6, Psalm 119:130, Proverbs 1:4, Proverbs 1:22, Proverbs 7:7, Proverbs 9:4, Proverbs 14:15, Proverbs 22:3, Romans 16:18]
- word: single
  forms: []
  meaning: Sound, clear, undivided.
- word: sith
  forms: []
  meaning: Since.
- word: sixscore
  forms: []
  meaning: One hundred and twenty.
- word: slay
  forms: [slew, slain, slayeth]
  meaning: Kill; killed.
- word: sleight
  forms: []
  meaning: Trickery.
- word: slime
  forms: [slimepits]
  meaning: Tar, bitumen; tar pits.
- word: slothful
  forms: [slothfulness]
  meaning: Lazy; laziness.
- word: sluggard
  forms: []
  meaning: A lazy person.
- word: smite
  forms: [smote, smitten, smiteth, smiting]
  meaning: Strike, defeat or kill.
- word: sober
  forms: [soberly, sobriety]
  meaning: Clear-headed, self-controlled.
- word: sojourn
  forms: [sojourned, sojourneth, sojourning]
  meaning: Live for a time as a foreigner.
- word: sojourner
  forms: [sojourners]
  meaning: A resident foreigner, temporary dweller.
- word: solace
  forms: []
  meaning: Delight, enjoy.
- word: sometime
  forms: [sometimes]
  meaning: Once, formerly.
- word: soothsayer
  forms: [soothsayers, soothsaying]
  meaning: A fortune teller; fortune telling.
- word: sop
  forms: []
  meaning: A piece of bread dipped in a dish.
- word: sope
  forms: []
  meaning: Soap.
- word: sore
  forms: []
  meaning: Severely, very; severe. In a few places, a wound.
- word: sottish
  forms: []
  meaning: Foolish.
- word: spake
  forms: []
  meaning: Spoke.
- word: span
  forms: []
  meaning: The width of a spread hand, about 23 centimetres (9 inches).
- word: spikenard
  forms: []
  meaning: Nard, a costly perfume.
- word: spoil
  forms: [spoiled, spoils, spoiler, spoilers]
  meaning: Plunder; to rob or ruin.
- word: spue
  forms: [spued]
  meaning: Spit out, vomit.
- word: stablish
  forms: [stablished, stablisheth]
  meaning: Establish, make firm.
- word: stanched
  forms: []
  meaning: Stopped flowing.
- word: stature
  forms: []
  meaning: Height; sometimes length of life.
- word: staves
  forms: []
  meaning: Poles or clubs.
- word: stayed
  forms: []
  meaning: Resting on, supported by.
  only: [Isaiah 26:3]
- word: stead
  forms: []
  meaning: Place; in his stead means in his place.
- word: stedfast
  forms: [stedfastly, stedfastness]
  meaning: Firm, unwavering.
- word: stiffnecked
  forms: []
  meaning: Stubborn.
- word: straightway
  forms: []
  meaning: Immediately.
- word: strait
  forms: [straitly, straitness, straitened]
  meaning: Narrow, strict or hard pressed; strictly.
- word: strakes
  forms: []
  meaning: Streaks.
- word: strange
  forms: []
  meaning: Foreign, or belonging to another.
  only: [Genesis 35:2, Exodus 2:22, Deuteronomy 32:16, Joshua 24:20, 1 Kings 11:1, Ezra 10:2, Psalm 81:9, Psalm 137:4, Proverbs 2:16, Proverbs 5:3, Acts 7:6, Hebrews 11:9]
- word: strawed
  forms: []
  meaning: Scattered, spread.
- word: stripes
  forms: []
  meaning: Blows from a whip, or the wounds they leave.
- word: stripling
  forms: []
  meaning: A youth.
- word: study
  forms: []
  meaning: Make every effort.
  only: [1 Thessalonians 4:11, 2 Timothy 2:15]
- word: suborned
  forms: []
  meaning: Secretly persuaded to lie.
- word: subtil
  forms: [subtilly, subtilty]
  meaning: Crafty; craftily; craftiness.
- word: suburbs
  forms: []
  meaning: The pasture land around a town.
- word: succour
  forms: [succoured, succourer]
  meaning: Help; a helper.
- word: suffer
  forms: [suffered, suffereth]
  meaning: Allow, permit.
  only: [Genesis 20:6, Genesis 31:7, Exodus 12:23, Exodus 22:18, Psalm 16:10, Psalm 55:22, Psalm 105:14, Psalm 121:3, Proverbs 10:3, Matthew 3:15, Matthew 8:21, Matthew 8:31, Matthew 19:8, Matthew 19:14, Matthew 23:13, Matthew 24:43, Mark 1:34, Mark 5:19, Mark 5:37, Mark 7:12, Mark 10:4, Mark 10:14, Mark 11:16, Luke 4:41, Luke 8:32, Luke 8:51, Luke 9:59, Luke 12:39, Luke 18:16, Acts 2:27, Acts 13:35, Acts 14:16, Acts 16:7, Acts 19:30, Acts 21:39, Acts 28:4, Acts 28:16, 1 Corinthians 10:13, 1 Timothy 2:12, Revelation 11:9]
- word: sundry
  forms: []
  meaning: Various.
- word: sup
  forms: [supped]
  meaning: Eat a meal.
- word: superfluity
  forms: []
  meaning: Overflow, excess.
- word: superscription
  forms: []
  meaning: An inscription.
- word: supplication
  forms: [supplications]
  meaning: A humble, earnest request.
- word: surety
  forms: [sureties]
  meaning: Someone who guarantees another's debt; of a surety means certainly.
- word: surfeiting
  forms: []
  meaning: Overindulgence.
- word: swaddling
  forms: []
  meaning: Wrapping a baby in strips of cloth.
- word: sware
  forms: []
  meaning: Swore.
- word: swine
  forms: []
  meaning: Pigs.
- word: sycomore
  forms: [sycomores]
  meaning: A kind of fig tree.
- word: tabernacle
  forms: [tabernacles]
  meaning: A tent or dwelling, especially God's sacred tent.
- word: table
  forms: [tables]
  meaning: A tablet for writing on.
  only: [Exodus 24:12, Exodus 31:18, Exodus 32:15, Exodus 32:16, Exodus 32:19, Exodus 34:1, Exodus 34:28, Deuteronomy 4:13, Deuteronomy 5:22, Deuteronomy 10:1, Proverbs 3:3, Proverbs 7:3, Jeremiah 17:1, Habakkuk 2:2, Luke 1:63, 2 Corinthians 3:3, Hebrews 9:4]
- word: tabret
  forms: [tabrets]
  meaning: A tambourine.
- word: taches
  forms: []
  meaning: Clasps.
- word: tale
  forms: []
  meaning: A count, total.
  only: [Exodus 5:8, Exodus 5:18, 1 Samuel 18:27, 1 Chronicles 9:28]
- word: talebearer
  forms: []
  meaning: A gossip.
- word: talent
  forms: [talents]
  meaning: A weight of about 34 kilograms; as New Testament money, some twenty years of a labourer's wages.
- word: tare
  forms: []
  meaning: Tore, convulsed.
- word: tares
  forms: []
  meaning: Weeds that look like young wheat.
- word: target
  forms: [targets]
  meaning: A large shield; Goliath's was probably a javelin.
- word: tarry
  forms: [tarried, tarrieth, tarrying]
  meaning: Wait, stay, delay.
- word: temperance
  forms: [temperate]
  meaning: Self-control; self-controlled.
- word: tempest
  forms: [tempestuous]
  meaning: A violent storm; stormy.
- word: tempt
  forms: [tempted]
  meaning: Test.
  only: [Genesis 22:1, Exodus 17:2, Exodus 17:7, Deuteronomy 6:16, Psalm 78:18, Psalm 95:9, Malachi 3:15, Matthew 4:7, Matthew 22:18, Luke 4:12, Luke 10:25, Acts 5:9, Acts 15:10, Hebrews 3:9]
- word: teraphim
  forms: []
  meaning: Household idols.
- word: terrible
  forms: []
  meaning: Awe-inspiring.
  only: [Deuteronomy 7:21, Deuteronomy 10:17, Nehemiah 1:5, Nehemiah 4:14, Nehemiah 9:32, Job 37:22, Psalm 47:2, Psalm 65:5, Psalm 66:3, Psalm 66:5, Psalm 68:35, Psalm 99:3, Psalm 145:6]
- word: testator
  forms: []
  meaning: Someone who makes a will.
- word: tetrarch
  forms: []
  meaning: The ruler of part of a kingdom.
- word: thee
  forms: []
  meaning: You (one person), as in I tell you or with you.
- word: thence
  forms: []
  meaning: From there.
- word: thenceforth
  forms: []
  meaning: From then on.
- word: thereat
  forms: []
  meaning: At it, through it.
- word: thereby
  forms: []
  meaning: By it, by that means.
- word: therein
  forms: []
  meaning: In it, in that place.
- word: thereof
  forms: []
  meaning: Of it, its.
- word: thereon
  forms: []
  meaning: On it.
- word: thereto
  forms: [thereunto]
  meaning: To it, to that.
- word: therewith
  forms: []
  meaning: With it, with that.
- word: thine
  forms: []
  meaning: Your or yours, speaking to one person.
- word: thither
  forms: [thitherward]
  meaning: To there.
- word: thou
  forms: []
  meaning: You, speaking to one person.
- word: thought
  forms: []
  meaning: Anxious care; take no thought means do not worry.
  only: [1 Samuel 9:5, Matthew 6:25, Matthew 6:27, Matthew 6:28, Matthew 6:31, Matthew 6:34, Matthew 10:19, Mark 13:11, Luke 12:11, Luke 12:22, Luke 12:25, Luke 12:26]
- word: threescore
  forms: []
  meaning: Sixty. A score is twenty.
- word: thrice
  forms: []
  meaning: Three times.
- word: throughly
  forms: []
  meaning: Thoroughly.
- word: thy
  forms: []
  meaning: Your, speaking to one person.
- word: thyself
  forms: []
  meaning: Yourself.
- word: tidings
  forms: []
  meaning: News.
- word: timbrel
  forms: [timbrels]
  meaning: A tambourine.
- word: tire
  forms: [tires]
  meaning: A headdress or ornament.
- word: tithe
  forms: [tithes, tithing]
  meaning: A tenth, given to God.
- word: tittle
  forms: []
  meaning: A tiny stroke of a letter.
- word: tow
  forms: []
  meaning: Fibres of flax, which burn easily.
- word: traffick
  forms: []
  meaning: Trade.
- word: transgress
  forms: [transgressed, transgression, transgressions]
  meaning: Break a law; an act of rebellion.
- word: travail
  forms: [travailed, travaileth, travailing]
  meaning: Hard toil, or the pain of childbirth.
- word: trespass
  forms: [trespasses, trespassed]
  meaning: A wrong; to do wrong.
- word: tribulation
  forms: [tribulations]
  meaning: Trouble, suffering.
- word: trode
  forms: []
  meaning: Trod, trampled.
- word: trow
  forms: []
  meaning: Think, suppose.
- word: trump
  forms: []
  meaning: A trumpet.
- word: turtle
  forms: [turtles]
  meaning: A turtledove.
- word: twain
  forms: []
  meaning: Two.
- word: twined
  forms: []
  meaning: Twisted.
- word: unawares
  forms: []
  meaning: Unexpectedly, or without knowing.
- word: unction
  forms: []
  meaning: Anointing.
- word: undersetters
  forms: []
  meaning: Supports.
- word: unfeigned
  forms: []
  meaning: Sincere.
- word: unicorn
  forms: [unicorns]
  meaning: The wild ox.
- word: unto
  forms: []
  meaning: To.
- word: untoward
  forms: []
  meaning: Crooked, corrupt.
- word: upbraid
  forms: [upbraided, upbraideth]
  meaning: Scold, find fault with.
- word: usury
  forms: []
  meaning: Interest on a loan.
- word: utter
  forms: []
  meaning: Outer.
  only: [Ezekiel 40:31, Ezekiel 40:37, Ezekiel 42:1, Ezekiel 42:3, Ezekiel 44:19, Ezekiel 46:20, Ezekiel 46:21]
- word: uttermost
  forms: []
  meaning: Farthest; to the uttermost means completely.
- word: vagabond
  forms: [vagabonds]
  meaning: A wanderer.
- word: vail
  forms: []
  meaning: A veil or curtain.
- word: vainglory
  forms: []
  meaning: Empty pride.
- word: vale
  forms: []
  meaning: A valley.
- word: valour
  forms: []
  meaning: Courage, strength.
- word: vanity
  forms: [vanities]
  meaning: Emptiness, something fleeting or worthless; often an idol.
- word: variableness
  forms: []
  meaning: Change.
- word: variance
  forms: []
  meaning: Quarrelling.
- word: vaunt
  forms: [vaunteth]
  meaning: Boast.
- word: vehement
  forms: [vehemently]
  meaning: Intense; fiercely.
- word: verily
  forms: []
  meaning: Truly.
- word: verity
  forms: []
  meaning: Truth.
- word: vesture
  forms: [vestures]
  meaning: Clothing, a robe.
- word: vex
  forms: [vexed, vexation]
  meaning: Trouble, torment; distress.
- word: vial
  forms: [vials]
  meaning: A flask or bowl.
- word: victuals
  forms: [victual]
  meaning: Food, provisions.
- word: vile
  forms: []
  meaning: Lowly, shabby.
  only: [Philippians 3:21, James 2:2, Job 40:4]
- word: viol
  forms: [viols]
  meaning: A stringed instrument like a harp.
- word: virtue
  forms: []
  meaning: Power.
  only: [Mark 5:30, Luke 6:19, Luke 8:46]
- word: visage
  forms: []
  meaning: Face.
- word: visitation
  forms: []
  meaning: A time when God comes, to judge or to help.
- word: vocation
  forms: []
  meaning: Calling.
- word: want
  forms: [wanted, wanting, wanteth]
  meaning: Lack, be in need.
- word: wanton
  forms: [wantonness]
  meaning: Unrestrained, self-indulgent; self-indulgence.
- word: ward
  forms: [wards]
  meaning: Custody; a guard or guard duty.
- word: ware
  forms: []
  meaning: Aware; also goods for sale. In Luke 8:27, wore.
- word: wast
  forms: [wert]
  meaning: Were, as in you were.
- word: watch
  forms: []
  meaning: A division of the night, three or four hours long.
  only: [Exodus 14:24, Judges 7:19, 1 Samuel 11:11, Psalm 90:4, Matthew 14:25, Mark 6:48, Luke 12:38]
- word: waxed
  forms: [waxen, waxeth]
  meaning: Grew, became; grows.
- word: wayfaring
  forms: []
  meaning: Travelling.
- word: wealth
  forms: []
  meaning: Well-being, good.
  only: [Esther 10:3, 1 Corinthians 10:24]
- word: wench
  forms: []
  meaning: A servant girl.
- word: whatsoever
  forms: []
  meaning: Whatever.
- word: whelp
  forms: [whelps]
  meaning: A cub.
- word: whence
  forms: []
  meaning: From where.
- word: whereby
  forms: []
  meaning: By which, how.
- word: wherefore
  forms: []
  meaning: Why; or, for that reason.
- word: wherein
  forms: []
  meaning: In which, in what way.
- word: whereof
  forms: []
  meaning: Of which, about which.
- word: whereon
  forms: []
  meaning: On which.
- word: wheresoever
  forms: []
  meaning: Wherever.
- word: whereunto
  forms: [whereto]
  meaning: To which, to what.
- word: wherewith
  forms: [wherewithal]
  meaning: With which, with what.
- word: whet
  forms: []
  meaning: Sharpen.
- word: whilst
  forms: [whiles]
  meaning: While.
- word: whit
  forms: []
  meaning: The least bit; every whit means entirely.
- word: whither
  forms: []
  meaning: To where.
- word: whithersoever
  forms: []
  meaning: Wherever.
- word: whore
  forms: [whores, whorish]
  meaning: A prostitute; promiscuous.
- word: whoredom
  forms: [whoredoms, whoring]
  meaning: Prostitution; often a picture of unfaithfulness to God.
- word: whoremonger
  forms: [whoremongers]
  meaning: A sexually immoral person.
- word: whosoever
  forms: [whoso, whomsoever]
  meaning: Whoever, anyone who.
- word: wiles
  forms: []
  meaning: Tricks, schemes.
- word: wilt
  forms: []
  meaning: Will or want to, as in you will.
- word: wimples
  forms: []
  meaning: Shawls or cloaks.
- word: winebibber
  forms: [winebibbers]
  meaning: A heavy drinker.
- word: winefat
  forms: []
  meaning: A winepress or its vat.
- word: wise
  forms: []
  meaning: Way; in no wise means certainly not, and on this wise means like this.
  only: [Numbers 6:23, Matthew 1:18, Matthew 5:18, Matthew 10:42, Luke 13:11, Luke 18:17, John 6:37, John 21:1, Acts 7:6, Romans 3:9, Romans 10:6, Hebrews 4:4, Revelation 21:27]
- word: wist
  forms: []
  meaning: Knew.
- word: wit
  forms: []
  meaning: To know; to wit means namely.
- word: withal
  forms: []
  meaning: With it; also, at the same time.
- word: withholden
  forms: []
  meaning: Withheld.
- word: withs
  forms: []
  meaning: Cords or bowstrings.
- word: wizard
  forms: [wizards]
  meaning: Someone who claims to consult spirits.
- word: woe
  forms: []
  meaning: Grief, disaster; a cry of warning or sorrow.
- word: wont
  forms: []
  meaning: Accustomed, in the habit of.
- word: wormwood
  forms: []
  meaning: A very bitter plant, a picture of sorrow.
- word: wot
  forms: [wotteth]
  meaning: Know.
- word: wouldest
  forms: []
  meaning: Would or wanted to, as in you would.
- word: wreathen
  forms: []
  meaning: Twisted like a rope.
- word: wrest
  forms: []
  meaning: Twist, distort.
- word: wroth
  forms: []
  meaning: Very angry.
- word: wrought
  forms: []
  meaning: Worked, did, made.
- word: ye
  forms: []
  meaning: You, speaking to more than one person.
- word: yea
  forms: []
  meaning: Yes; indeed.
- word: yesternight
  forms: []
  meaning: Last night.
- word: yokefellow
  forms: []
  meaning: A partner in work.
- word: yonder
  forms: []
  meaning: Over there.
