// Model-written, as `word=respelling` in the strict form of the phonetic field.

/** Words that the CMU dictionary has wrong, or gives a rare reading first. */
export const CORRECTED_WORDS = `
    abdomen=AB-duh-mun alchemist=AL-kuh-mist alchemists=AL-kuh-mists alchemy=AL-kuh-mee amateurish=am-uh-CHUR-ish
    anemone=uh-NEM-uh-nee ankh=ahngk annul=uh-NUL annulled=uh-NULD annulment=uh-NUL-munt antimatter=AN-tee-mat-ur
    armoire=arm-WAR atheism=AY-thee-iz-um aver=uh-VUR banshee=BAN-shee beneficent=buh-NEF-ih-sunt beret=buh-RAY
    binging=BIN-jing bogeyman=BUUG-ee-man bras=brahz breeches=BRICH-iz brooch=brohch bullseye=BUULZ-eye cachet=ka-SHAY
    caliph=KAY-lif chauffeur=SHOH-fur chutzpah=HUUTS-puh climaxes=KLIGH-mak-siz compulsions=kum-PUL-shunz
    covertly=KOH-vurt-lee cyclone=SIGH-klohn decoy=DEE-koy deliciously=dih-LISH-us-lee desecrate=DES-ih-krayt
    deserter=dih-ZUR-tur detach=dih-TACH detour=DEE-toor disembodied=dis-em-BOD-eed dost=dust duress=duu-RES
    effusive=ih-FYOO-siv egress=EE-gres endurance=en-DOOR-uns ennui=on-WEE ensuing=en-SOO-ing
    excruciatingly=ik-SKROO-shee-ay-ting-lee falsehood=FAWLS-huud falsehoods=FAWLS-huudz faux=foh
    figuratively=FIG-yur-uh-tiv-lee flaccid=FLAS-id flummoxed=FLUM-ukst forbidden=fur-BID-un forearm=FOR-arm
    forearms=FOR-armz gibberish=JIB-ur-ish grandeur=GRAN-jur growling=GROW-ling heifer=HEF-ur homilies=HOM-uh-leez
    humongous=hyoo-MUNG-gus hypothalamus=high-poh-THAL-uh-mus imagines=ih-MAJ-inz inappropriately=in-uh-PROH-pree-ut-lee
    inconspicuous=in-kun-SPIK-yoo-us inebriated=in-EE-bree-ay-tid inexplicable=in-ik-SPLIK-uh-bul
    inextricably=in-ik-STRIK-uh-blee inhospitable=in-hos-PIT-uh-bul insecure=in-sih-KYOOR
    instantaneous=in-stun-TAY-nee-us instantaneously=in-stun-TAY-nee-us-lee interpreting=in-TUR-prih-ting
    involuntarily=in-vol-un-TAIR-uh-lee jugular=JUG-yuh-lur kanji=KAHN-jee khaki=KAK-ee largesse=lar-ZHES legit=luh-JIT
    leisure=LEE-zhur lingerie=lon-zhuh-RAY loathing=LOH-dhing lobotomy=luh-BOT-uh-mee makeover=MAYK-oh-vur
    makeovers=MAYK-oh-vurz misogynist=mih-SOJ-uh-nist misogyny=mih-SOJ-uh-nee mono=MON-oh
    mortification=mor-tih-fih-KAY-shun mowing=MOH-ing mows=mohz nitro=NIGH-troh nobly=NOH-blee noir=nwar
    paraplegic=pair-uh-PLEE-jik passerby=pas-ur-BIGH picturesque=pik-chur-ESK piranha=puh-RAH-nuh preamble=PREE-am-bul
    promiscuous=pruh-MIS-kyoo-us puerile=PYOOR-ile racehorses=RAYS-hor-siz rainforest=RAYN-for-ist
    rainforests=RAYN-for-ists rapacious=ruh-PAY-shus recluse=REK-loos refugee=ref-yoo-JEE retort=rih-TORT ribald=RIB-uld
    rouse=rowz saline=SAY-leen schizophrenic=skit-suh-FREN-ik seraphim=SAIR-uh-fim serrated=suh-RAY-tid shaman=SHAH-mun
    shamans=SHAH-munz slavishly=SLAY-vish-lee sloth=slawth sooty=SUUT-ee stenographer=stuh-NOG-ruh-fur steroid=STAIR-oyd
    sunscreen=SUN-skreen superbly=soo-PURB-lee superfluous=soo-PUR-floo-us supine=SOO-pine synapse=SIN-aps
    theatrics=thee-AT-riks thyme=time timbre=TAM-bur tirade=TIGH-rayd tissue=TISH-oo triage=TREE-ahzh
    tricycle=TRIGH-sih-kul unbowed=un-BOWD underage=un-dur-AYJ underestimates=un-dur-ES-tih-mayts unite=yoo-NITE
    uplinks=UP-lingks upright=UP-rite vegan=VEE-gun verbally=VUR-buh-lee wearily=WEER-uh-lee welsh=welsh wino=WIGH-noh
    writhe=righdh wuss=wuus zealously=ZEL-us-lee`;

/** Words of ordinary prose that the CMU dictionary lacks and that their spelling does not give away. */
export const MISSING_WORDS = `
    abased=uh-BAYST abasement=uh-BAYS-munt adamantine=ad-uh-MAN-teen adamantium=ad-uh-MAN-tee-um affright=uh-FRITE
    amanuensis=uh-man-yoo-EN-sis anesthetize=uh-NES-thuh-tize animalistic=an-ih-muh-LIS-tik
    antediluvian=an-tee-dih-LOO-vee-un apiary=AY-pee-air-ee appal=uh-PAWL arced=arkt arcing=AR-king aright=uh-RITE
    armature=AR-muh-chur artefact=AR-tih-fakt artificer=ar-TIF-ih-sur artiste=ar-TEEST aslant=uh-SLANT
    asphyxiation=as-fik-see-AY-shun astern=uh-STURN astrolabe=AS-truh-layb asura=uh-SOO-ruh atelier=at-ul-YAY
    avaricious=av-uh-RISH-us averred=uh-VURD bagatelle=bag-uh-TEL baklava=BAH-kluh-vah bamboozle=bam-BOO-zul
    bandanna=ban-DAN-uh barefaced=BAIR-fayst barehanded=bair-HAN-did bassinet=bas-ih-NET baulk=bawk bedroll=BED-rohl
    besmirch=bih-SMURCH betrothal=bih-TROH-dhul betrothed=bih-TROHDHD bidet=bih-DAY
    bioluminescence=bigh-oh-loo-mih-NES-uns bioluminescent=bigh-oh-loo-mih-NES-unt biped=BIGH-ped bipedal=bigh-PEE-dul
    blackguard=BLAG-urd blaspheme=blas-FEEM blasphemer=blas-FEE-mur blithering=BLIDH-ur-ing booger=BUUG-ur
    boogeyman=BUUG-ee-man bosun=BOH-sun brassiere=bruh-ZEER bunion=BUN-yun cacophonous=kuh-KOF-uh-nus
    caduceus=kuh-DOO-see-us camellia=kuh-MEEL-yuh cannibalistic=kan-ih-buh-LIS-tik carapace=KAIR-uh-pays
    carbuncle=KAR-bung-kul castellan=KAS-tuh-lun catarrh=kuh-TAR ceilidh=KAY-lee centripetal=sen-TRIP-ih-tul
    cerebellum=sair-uh-BEL-um cerebrum=suh-REE-brum ceremonious=sair-uh-MOH-nee-us cerulean=suh-ROO-lee-un
    chakra=CHAH-kruh chamois=SHAM-ee chaotically=kay-OT-ik-lee charioteer=chair-ee-uh-TEER chatelaine=SHAT-uh-layn
    chicory=CHIK-ur-ee chivalric=shih-VAL-rik chivalrous=SHIV-ul-rus chronometer=kruh-NOM-ih-tur chthonic=THON-ik
    cilia=SIL-ee-uh cloche=klohsh coccyx=KOK-siks coiffure=kwah-FYOOR compadre=kum-PAH-dray conjuration=kon-juh-RAY-shun
    conquistador=kon-KEES-tuh-dor cordiality=kor-jee-AL-ih-tee corporeal=kor-POR-ee-ul cosplay=KOZ-play
    courtesan=KOR-tih-zun couscous=KOOS-koos coxswain=KOK-sun cravat=kruh-VAT crepuscular=krih-PUS-kyuh-lur
    crumbly=KRUM-blee crystallization=kris-tuh-lih-ZAY-shun cybernetic=sigh-bur-NET-ik damnable=DAM-nuh-bul
    damnit=DAM-it dearie=DEER-ee debauch=dih-BAWCH decal=DEE-kal decompress=dee-kum-PRES defecate=DEF-ih-kayt
    demigod=DEM-ee-god demiurge=DEM-ee-urj demoniac=dih-MOH-nee-ak destrier=DES-tree-ur diarist=DIGH-uh-rist
    dilettante=DIL-uh-tahnt dimwitted=DIM-wit-id diorama=digh-uh-RAM-uh dirigible=DEER-ih-juh-bul
    disconsolate=dis-KON-suh-lut disembowel=dis-em-BOW-ul dissolute=DIS-uh-loot doest=DOO-ist doeth=DOO-ith
    dominatrix=dom-ih-NAY-triks doppelganger=DOP-ul-gang-ur doublet=DUB-lit doubloon=duh-BLOON downhearted=down-HAR-tid
    ducat=DUK-ut dungarees=dung-guh-REEZ duvet=doo-VAY dysphoria=dis-FOR-ee-uh earlobe=EER-lohb eidolon=eye-DOH-lun
    empyrean=em-PEER-ee-un encumbrance=en-KUM-bruns epaulet=EP-uh-let ephemera=ih-FEM-ur-uh equerry=EK-wuh-ree
    erasure=ih-RAY-shur evisceration=ih-vis-uh-RAY-shun exaltation=eg-zawl-TAY-shun expat=EKS-pat
    exultation=eg-zul-TAY-shun factotum=fak-TOH-tum faeces=FEE-seez febrile=FEE-brile ferrule=FAIR-ul
    firmament=FUR-muh-munt flagellation=flaj-uh-LAY-shun flatulence=FLACH-uh-luns foetal=FEE-tul foetus=FEE-tus
    forecastle=FOHK-sul foreknowledge=for-NOL-ij forsooth=for-SOOTH fuchsia=FYOO-shuh fusilier=fyoo-zuh-LEER
    garrote=guh-ROT geezer=GEE-zur genuflect=JEN-yuh-flekt gestalt=guh-SHTAHLT gibber=JIB-ur gibbet=JIB-it
    ginkgo=GING-koh ginormous=jigh-NOR-mus gladiatorial=glad-ee-uh-TOR-ee-ul globule=GLOB-yool gnostic=NOS-tik
    goest=GOH-ist goeth=GOH-ith granary=GRAN-uh-ree grenadier=gren-uh-DEER gunwale=GUN-ul haberdasher=HAB-ur-dash-ur
    halfpenny=HAYP-nee hallucinogen=huh-LOO-sih-nuh-jun hedonist=HEE-duh-nist hereto=heer-TOO hereupon=heer-uh-PON
    hibiscus=high-BIS-kus hie=high hmmed=humd homie=HOH-mee hotheaded=HOT-hed-id hungover=hung-OH-vur
    hydrangea=high-DRAYN-juh hygienic=high-JEN-ik hypotenuse=high-POT-uh-noos illuminati=ih-loo-mih-NAH-tee
    immoderate=ih-MOD-ur-ut immodest=ih-MOD-ist imperator=im-puh-RAH-tor impudence=IM-pyuh-duns impudent=IM-pyuh-dunt
    inconsolable=in-kun-SOH-luh-bul incorporeal=in-kor-POR-ee-ul incubus=ING-kyuh-bus indigestible=in-dih-JES-tuh-bul
    inebriation=in-ee-bree-AY-shun ingrate=IN-grayt ingratitude=in-GRAT-ih-tood insole=IN-sohl
    instinctual=in-STINGK-choo-ul kaput=kuh-PUUT kibosh=KIGH-bosh kindhearted=kighnd-HAR-tid lambent=LAM-bunt
    languor=LANG-gur languorous=LANG-gur-us levelheaded=lev-ul-HED-id libation=ligh-BAY-shun lucre=LOO-kur
    luxuriate=lug-ZHOOR-ee-ayt lycanthrope=LIGH-kun-throhp lycanthropy=ligh-KAN-thruh-pee lychee=LEE-chee
    magister=MAJ-ih-stur magnanimity=mag-nuh-NIM-ih-tee magnificence=mag-NIF-ih-suns mahjong=mah-ZHONG
    maidservant=MAYD-sur-vunt malediction=mal-ih-DIK-shun manikin=MAN-ih-kin manservant=MAN-sur-vunt
    marionette=mair-ee-uh-NET marquise=mar-KEEZ masseur=muh-SUR masseuse=muh-SOOS matcha=MAH-chuh
    mediaeval=mee-dee-EE-vul meerkat=MEER-kat mellifluous=muh-LIF-loo-us meringue=muh-RANG metadata=MET-uh-day-tuh
    metallurgist=MET-uh-lur-jist methinks=mih-THINGKS metronome=MET-ruh-nohm midriff=MID-rif
    misanthropic=mis-un-THROP-ik misogynistic=mih-soj-uh-NIS-tik monosyllabic=mon-oh-sih-LAB-ik
    multitudinous=mul-tih-TOO-dih-nus multiverse=MUL-tee-vurs munificent=myoo-NIF-ih-sunt mythos=MITH-ohs
    naivety=nigh-EEV-tee nectarine=nek-tuh-REEN negligee=NEG-lih-zhay neurotoxic=noor-oh-TOK-sik
    nihilistic=nigh-uh-LIS-tik nougat=NOO-gut nubile=NOO-bile obelisk=OB-uh-lisk oesophagus=ih-SOF-uh-gus
    officious=uh-FISH-us omelette=OM-lit omniscience=om-NISH-uns onesie=WUN-zee ouroboros=or-uh-BOR-us
    outbuilding=OWT-bil-ding outcrop=OWT-krop outlander=OWT-lan-dur overhand=OH-vur-hand palanquin=pal-un-KEEN
    palaver=puh-LAV-ur palmed=pahmd papyrus=puh-PIGH-rus paramour=PAIR-uh-moor parkour=par-KOOR paroxysm=PAIR-uk-siz-um
    patchouli=puh-CHOO-lee perfidious=pur-FID-ee-us periwinkle=PAIR-ee-wing-kul permafrost=PUR-muh-frawst pestle=PES-ul
    phaeton=FAY-uh-tun pincushion=PIN-kuush-un pipsqueak=PIP-skweek piratical=pigh-RAT-ih-kul piteous=PIT-ee-us
    poltroon=pol-TROON porcine=POR-sine preceptor=prih-SEP-tur preternatural=pree-tur-NACH-ur-ul
    primogeniture=prigh-moh-JEN-ih-chur privateer=prigh-vuh-TEER profundity=pruh-FUN-dih-tee promontory=PROM-un-tor-ee
    protractor=proh-TRAK-tur psychically=SIGH-kik-lee puissance=PWIS-uns pulsation=pul-SAY-shun pyjama=puh-JAH-muh
    pyjamas=puh-JAH-muz quadrangle=KWOD-rang-gul quadrille=kwuh-DRIL quadruped=KWOD-ruh-ped qualm=kwahm
    quieten=KWIGH-uh-tun quotidian=kwoh-TID-ee-un ramen=RAH-mun rappel=ruh-PEL ravening=RAV-uh-ning ravish=RAV-ish
    recumbent=rih-KUM-bunt reliquary=REL-ih-kwair-ee remix=REE-miks repugnance=rih-PUG-nuns rewinding=ree-WIGHN-ding
    ribcage=RIB-kayj rigmarole=RIG-muh-rohl roguish=ROH-gish sagacious=suh-GAY-shus sagacity=suh-GAS-ih-tee
    saltpeter=sawlt-PEE-tur saltpetre=sawlt-PEE-tur salubrious=suh-LOO-bree-us salver=SAL-vur
    sanatorium=san-uh-TOR-ee-um sapience=SAY-pee-uns sapient=SAY-pee-unt sarcophagi=sar-KOF-uh-gigh sashay=sa-SHAY
    satiate=SAY-shee-ayt scarab=SKAIR-ub scintillate=SIN-tih-layt semaphore=SEM-uh-for semicircle=SEM-ee-sur-kul
    sentience=SEN-shuns sentient=SEN-shunt sepulcher=SEP-ul-kur sepulchral=suh-PUL-krul sepulchre=SEP-ul-kur
    settee=seh-TEE shallot=shuh-LOT shebang=shuh-BANG shillelagh=shih-LAY-lee shite=shite shiv=shiv shush=shuush
    sidereal=sigh-DEER-ee-ul simile=SIM-uh-lee simulacra=sim-yuh-LAK-ruh simulacrum=sim-yuh-LAK-rum sinew=SIN-yoo
    sirloin=SUR-loyn skintight=SKIN-tite slothful=SLAWTH-ful smite=smite snuggly=SNUG-lee solarium=suh-LAIR-ee-um
    sommelier=sum-ul-YAY sonofabitch=sun-uv-uh-BICH soused=sowst spectate=SPEK-tayt spindly=SPIND-lee spittoon=spih-TOON
    standoffish=stand-AW-fish stasis=STAY-sis steerage=STEER-ij stele=STEE-lee stonemason=STOHN-may-sun
    subaltern=sub-AWL-turn subclass=SUB-klas sublimate=SUB-lih-mayt subspecies=SUB-spee-sheez sultana=sul-TAN-uh
    supervillain=SOO-pur-vil-un sutra=SOO-truh swaddle=SWOD-ul swimmingly=SWIM-ing-lee syrupy=SEER-uh-pee tabard=TAB-urd
    tachyon=TAK-ee-on taiga=TIGH-guh tarpaulin=tar-PAW-lin taupe=tohp teahouse=TEE-hows teardrop=TEER-drop
    telepathically=tel-uh-PATH-ik-lee terrarium=tuh-RAIR-ee-um therewith=dhair-WITH threescore=three-SKOR
    threshing=THRESH-ing tiebreaker=TIGH-bray-kur tingly=TING-glee tolerably=TOL-ur-uh-blee tomfoolery=tom-FOO-lur-ee
    tonsure=TON-shur tousle=TOW-zul tousled=TOW-zuld transmute=tranz-MYOOT trigonometry=trig-uh-NOM-ih-tree
    trollop=TROL-up trousseau=TROO-soh tryna=TRIGH-nuh tulle=tool tuppence=TUP-uns unbothered=un-BODH-urd
    underclothes=UN-dur-klohz underfed=un-dur-FED underhand=UN-dur-hand undies=UN-deez undoes=un-DUZ
    ungracious=un-GRAY-shus upperclassman=up-ur-KLAS-mun uproarious=up-ROR-ee-us upwind=up-WIND
    vainglorious=vayn-GLOR-ee-us ventriloquist=ven-TRIL-uh-kwist verbose=vur-BOHS verdure=VUR-jur
    vertiginous=vur-TIJ-ih-nus viscountess=VIGH-kown-tis vivacity=vih-VAS-ih-tee vivisection=viv-ih-SEK-shun
    vizier=vih-ZEER vouchsafe=vowch-SAYF warmhearted=worm-HAR-tid warthog=WORT-hog wasabi=wuh-SAH-bee wassail=WOS-ul
    wast=wost whereof=wair-UV whereon=wair-ON wherewith=wair-WITH wildebeest=WIL-duh-beest wisteria=wih-STEER-ee-uh
    withal=wih-DHAWL wouldst=wuudst wussy=WUUS-ee yoghurt=YOH-gurt`;
