<p>L'escalier sentait le sel et la suie. Tout en haut, un vieil homme dormait dans un fauteuil, un chat gris sur les genoux.</p>
<p>« Monsieur ! cria Maëlle. Votre feu est mort ! »</p>
<p>Il ouvrit un œil, puis l'autre. « Il n'est pas mort, dit-il. Il attendait que quelqu'un vienne le demander. » Et il lui tendit la boîte d'allumettes.</p>
