<p>There were 412 steps to the top of the beacon, and Aelwyn counted every one. The mended lantern knocked against her knee. Below her the valley had filled with fog, so that the hills stood up out of it like islands.</p>
<p>Her brother sat with his back against the great lamp. He was thinner than she remembered.</p>
<p>“You should not have come,” he said softly. “It follows the light.”</p>
<p>“I know. We have met.”</p>
<p>The tower shook. Stones ripped loose and crashed down the stairwell. The creature lunged over the parapet, and Tavish leapt up, seized an iron bar and drove it into the thing's shoulder. It flung him across the floor. He hit the wall hard.</p>
<p>“The wick!” he screamed. “Light the wick!”</p>
<p>Aelwyn ran. She ducked under a claw, sprang onto the rail and hurled the lantern into the heart of the lamp.</p>
<table class="system"><tr><td>Beacon restored</td></tr><tr><td>+5 Resolve</td></tr></table>
<p>Morning came up from the wrong side of the sky, all at once. When she could see again, the fog was gone, and the river lay shining all the way to the sea.</p>
<p>“You broke my lantern,” said Tavish.</p>
<p>“Twice,” she said, and helped him to his feet.</p>
