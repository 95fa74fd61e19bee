/** Calm prose with every English sound in it. The voices are measured on it, and it is never shown or played. */
export const CALIBRATION_PASSAGE = `
The ferry left the harbour before dawn, and nobody on the quay waved it off. Mara counted the crates again. There were
eleven of them, though the ledger promised twelve. She folded the page and put it in her coat.

Beyond the last buoy the water turned from brown to a deep, oily green. A boy was mending a net on the lower deck, and
he sang to himself as he worked. The song was about a miller who married the moon. It had a great many verses.

By noon they could see the island. Its cliffs were white with birds, and a thin road climbed from the beach to a ruined
tower. The captain said that the usual landing had been washed away in the spring. They would have to use the rowing
boat, two at a time, and carry the luggage on their knees.

Her uncle was waiting at the top of the steps. He looked older than she remembered, and a good deal rounder. He took her
bag without a word. In the kitchen there was fresh bread, yellow cheese, and a jug of something that smelled of apples.

After supper he showed her the library. Books covered three walls, and the fourth was given over to a huge map of the
northern coast. Someone had marked it with red pins. She measured the distance between them with her thumb, and found
that each was exactly a day's journey from the next.

That night the wind rose. She lay awake and thought about the missing crate, the locked room over the stable, and the
pleasure with which her uncle had changed the subject. An owl called from the orchard. Much later, a door closed softly
downstairs.

The morning was bright and very cold. Frost lay on the garden, and the pump had frozen in the yard. She borrowed a pair
of boots and walked out along the ridge, where the sheep moved aside to let her through. From there she could judge the
whole shape of the bay. A small grey ship was lying at anchor, just out of sight of the village.
`
    .trim()
    .replace(/(?<!\n)\n(?!\n)/g, ' ');
