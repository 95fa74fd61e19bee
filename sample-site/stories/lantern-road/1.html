<p>The last ferry of the year left Harrow Quay at 6:15, with forty sacks of barley, one goat and a girl who had not paid. Aelwyn sat between the sacks and read the letter again. She had read it so often that the folds had worn through.</p>
<p>“You can come out,” said the ferryman. “The goat has already told me.”</p>
<p><em>He is bluffing,</em> she thought. <em>Goats do not tell anyone anything.</em></p>
<p>“I can see your boots, miss.”</p>
<p>She stood up and brushed the chaff from her coat. The ferryman was an old man with a grey braid, and he did not look angry. He wound a rope around his forearm and nodded at the lamp that hung from her belt.</p>
<p>“That is a keeper's lantern,” he said. “Is it yours?”</p>
<p>“It was my brother's. I am going to give it <em>back</em> to him.”</p>
<p>The wind dropped. Fog came across the water, low and slow, and the far bank went out like a candle.</p>
<p>“Put out the light,” the ferryman whispered. “Do it now, and keep very still.”</p>
<p>Something struck the hull. The deck bucked. A black arm burst from the river, smashed through the rail and hurled two sacks into the dark. Aelwyn dived. Claws slashed the planks where she had stood, and she rolled, kicked free of the rope and slammed into the mast.</p>
<p>“Get down!” he roared. “Get away from the side!”</p>
<p>She tore the lantern from her belt and swung it with both hands. Glass shattered. White fire exploded across the deck, and the creature shrieked and crashed back into the river.</p>
<table class="system"><tr><td>Skill gained: Keeper's Flame (Lv. 1)</td></tr><tr><td>Oil: 12/40</td></tr></table>
<p>For a long while there was only the sound of water dripping from the rail.</p>
<p>“You little fool,” he snarled. “Do you know what you have just woken?”</p>
<p>“No,” she said. “I only thought that if I could…”</p>
<hr>
<p>They tied up at the north landing a little before midnight. The ferryman would not take her money. He gave her half a loaf instead, and pointed to the road that led up into the hills, where one small light was burning.</p>
<p>Enjoying the story? <a href="https://ko-fi.com/lanternroadsample">Buy the author a coffee on Ko-fi</a>!</p>
