slug: a-small-rudder
theme: The words we speak
title: A small rudder
passage: James 3:3-10
context: >-
  James has just warned that teachers will be judged strictly, since everyone slips in speech. The governor is a ship's pilot, and listeth means wishes.
body: |-
  A rudder is under the water at the back, where nobody looks, and it decides where the whole ship will be next week. James thinks that our talk works like that. We suppose that words merely report what we feel. He says that they steer. Describe your marriage or your job in a certain way for long enough, even as a joke, and you will find that you have sailed there.

  His next picture is about what happens to other people. A spark takes no effort, and the person who dropped it may be home in bed by the time the hillside is alight. Most of us can still recite something that was said to us at the age of ten, by someone who forgot it before lunch.

  What troubles him most is a thing he has seen in church. A mouth sings to God, and on the way out the same mouth takes apart a person made in God's likeness. It is like praising someone to his face and then spitting on his portrait.

  He offers no technique. In fact he says that "the tongue can no man tame", though we have managed it with lions. That is oddly encouraging, if you have tried. It means that the job needs someone other than us, working further down than the mouth, at the spring from which the words come.
question: >-
  Where is your habitual way of talking taking you?
prayer: >-
  Lord, I cannot tame this. Take the helm, and let me speak of people as your likenesses. Amen.
further: Matthew 12:33-37
