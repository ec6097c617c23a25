slug: armour-that-did-not-fit
theme: David's life
title: Armour that did not fit
passage: 1 Samuel 17:38-47
context: >-
  Young David has volunteered to fight Goliath, the Philistine champion. King Saul tries to equip him; assayed means tried, and proved means tested.
body: |-
  Saul means well. It is the best armour in the country, and he is not using it. So the boy is buckled in, and takes a few clanking steps. It must have needed almost as much courage to tell the king that it would not do as to go down into the valley afterwards.

  His reason is simply that he has "not proved" it. He has never tried these things, and there is something that he has tried. During years of unwatched work he had become very good with a sling, and had found out, with a lion and a bear, that God could be relied on. He goes to meet the crisis with what the ordinary days have given him. Saul's plan would have made him a smaller, slower copy of Goliath.

  Still, he does not talk about the sling. He names the giant's three weapons and sets against them only a name. This is more than a tale about plucky underdogs, and it carries no promise that we will win all our contests. Most of us are in it as the army on the hill, frightened, and about to be rescued by someone from Bethlehem who goes out on our behalf.

  But we do get handed other people's armour: their way of praying, their manner, their idea of a proper Christian. You may thank them sincerely and take it off.
question: >-
  What are you wearing that belongs to somebody else?
prayer: >-
  Lord, the battle is yours. Let me come to it as myself, with what you have already taught me. Amen.
further: 1 Samuel 17:32-37
