slug: how-long
theme: Honest sorrow
title: How long?
passage: Psalm 13
context: >-
  A lament is a prayer that tells God what is wrong. There are dozens of them among the Psalms, and this is one of the shortest.
body: |-
  Four times in two verses he asks it. "How long?" He does not ask why, as we might expect. He may be past caring why. There is a stage in any trouble when the worst thing about it is that it is still going on. The friends who rallied round have gone back to their lives, and you are tired of hearing yourself give the same report.

  He describes it well: "How long shall I take counsel in my soul". It is the endless committee meeting in the head, going over the same options and never reaching a decision. And he lays the blame boldly. God has forgotten him. God is looking the other way.

  You may feel that one should not say such things, and that they are not even true. But this was put in Israel's hymn book, with a note for the choir leader. God has supplied the words for complaining about God. He would evidently rather be accused than avoided.

  The psalm moves in three short steps, and you can follow them with a trouble of your own. Say what is wrong. Then ask for something; his request is "lighten mine eyes", put some life back in them. Then say whatever you can still honestly say about God.

  That last step can look suspiciously quick. How does he get from despair to singing in six verses? The poem takes half a minute to read, but it may have taken a year to live. Look at the tenses, as well. "I have trusted", he says, and "I will sing". One is behind him and one is ahead. He does not claim to be singing now.
question: >-
  What has gone on so long that you have stopped mentioning it to God?
prayer: >-
  How long, Lord? I am weary of this, and you seem far off. Look at me and answer. I have trusted your mercy before, and I would like to sing again. Amen.
further: Psalm 6
