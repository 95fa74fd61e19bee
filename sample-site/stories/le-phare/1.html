<p>Le phare de Kerlouan était éteint depuis trois nuits lorsque Maëlle décida de traverser la baie. Elle prit la barque de son oncle, une miche de pain et la seule lampe de la maison.</p>
<p>« Tu ne trouveras personne là-bas, lui dit la voisine. Le gardien est parti avec la marée. »</p>
<p>Maëlle ne répondit pas. La mer était calme, et les rames faisaient un bruit de pages que l'on tourne. Au pied de la tour, la porte était ouverte.</p>
