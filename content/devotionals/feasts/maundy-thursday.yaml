slug: a-towel-and-a-basin
daysFromEaster: -3
theme: Holy Week
title: A towel and a basin
passage: John 13:3-14
context: >-
  On the night before he dies, Jesus eats a last meal with his disciples. Washing the dust from guests' feet was a job for the lowest servant.
body: |-
  John winds up his sentence as though for a coronation. Jesus knows that the Father has put everything into his hands. He knows that he has come from God and is going to God. And so, with those hands, he picks up a towel.

  The telling slows right down. He takes off his outer clothes, ties the towel, pours the water. Twelve men have twenty-four feet, and it must have taken a long while, with little to hear but the splashing. Two of those feet will shortly walk out to fetch the soldiers. They go clean.

  Peter cannot stand it. He would gladly have washed Jesus' feet; what he cannot bear is to sit there with his own cracked heels in his Lord's lap. Anyone who has had to be bathed by a nurse, or to accept money from a friend, knows the feeling. The helper gets to keep some dignity. The one being helped has to let it be seen how things are.

  Jesus will not give way on this. "If I wash thee not, thou hast no part with me." Before the night is over Peter will have found out how little his own loyalty can be relied on, and he will need to have learned that he belongs by being washed.

  The command to do the same for one another comes afterwards, once everyone has had a turn. Tonight the first thing asked of you is to keep your foot in the water.
question: >-
  Which part of your life would you least like Jesus to kneel down and handle?
prayer: >-
  Lord and Teacher, I would rather be useful than needy. Wash me anyway. Then hand me the towel and show me who is next. Amen.
further: 1 Corinthians 11:23-26
