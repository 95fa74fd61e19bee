<p>The toll house stood where the road bent around the hill. It had one door, one window and 3 chimneys, none of which gave any smoke. Aelwyn knocked, counted to twenty, and knocked again.</p>
<p>“We are closed,” said a voice.</p>
<p>“Your lamp is lit.”</p>
<p>“That is a private matter between me and the lamp.”</p>
<p>The door opened anyway. Mrs. Orrin was small and round, and she wore two pairs of spectacles, one above the other. She looked at the broken lantern for a full minute before she spoke.</p>
<p>“Oh, how lovely!” she said. “I have not seen one of those since 1887. Come in, and close the door. Sit close to the stove.”</p>
<p>The room smelled of apples and lamp oil. Along every wall stood a row of ledgers, and each ledger held a record of everyone who had walked the road. Mrs. Orrin ran a finger down the newest page.</p>
<p>“Tavish Reed,” she murmured. “He went up on the 9th of March. He paid in lead, which I thought was odd.”</p>
<p>“When did he come down?”</p>
<p>The old woman took off one pair of spectacles and folded them.</p>
<p>“Tell me!” Aelwyn shouted. “When did he come down?”</p>
<p>“Nobody has come down since the spring, my dear.”</p>
<p>A tear ran down Aelwyn's nose and fell on the page. <em>Then I will go up,</em> she thought, and she began to pick the broken glass out of the frame.</p>
