/** Words whose usual reading is the CMU dictionary's second. */
export const SECOND_READINGS = `
    accent allied annotated annotating baptized bowing buffeted buffeting concrete costume costumes decade decades
    dramatize essay essays exploited exploiting forecasts hers intrigued leaped leveraged negated presenter presenters
    putting rampaged really recess recreated recreating sometimes sowed survey surveys transfer transfers traversed
    update updates uprising vacated`;

/*
 * The rest is model-written, as `word=respelling`, and replaces whatever the CMU dictionary says. A respelling is in
 * the strict form of the phonetic field.
 */

/** Sounds rather than words: they teach the letter-to-sound model nothing. */
export const INTERJECTIONS = `
    ah=ah ahh=ah aah=ah aha=ah-HAH ahem=uh-HEM argh=arg aargh=arg arrgh=arg agh=ahg ack=ak aww=aw bah=bah bleh=bleh
    blech=blek brr=bur brrr=bur eek=eek eep=eep ehh=eh er=ur erm=urm ew=ee-OO eww=ee-OO feh=feh fufu=FOO-foo
    fufufu=foo-foo-FOO gah=gah geez=jeez grr=gur grrr=gur guh=guh hah=hah haah=hah haha=hah-HAH hahaha=hah-hah-HAH
    hahahaha=hah-hah-hah-HAH hehe=hee-HEE hehehe=hee-hee-HEE heehee=hee-HEE hoho=hoh-HOH hohoho=hoh-hoh-HOH hm=hum
    hmm=hum hmmm=hum hmph=humf hmpf=humf humph=humf hng=hung hngh=hung hrm=hurm kya=kyah kyaa=kyah meh=meh mhm=um-HUM
    mmhm=um-HUM mmhmm=um-HUM mm=um mmm=um mmph=umf mwahaha=mwah-hah-HAH ngh=ung nuh=nuh oho=oh-HOH ohh=oh oof=oof
    oomph=oomf ow=ow oww=ow pfft=puft pff=puf pft=puft phew=fyoo psst=pist pst=pist shhh=shh
    tch=chuh tsk=tisk ugh=ug uhh=uh uhm=um umm=um urgh=urg urk=urk welp=welp whew=hwyoo woah=woh woohoo=woo-HOO
    yay=yay yeesh=yeesh yup=yup zzz=zuz aiya=eye-YAH aiyo=eye-YOH th'=dhuh t'=tuh o'=uh y'=yuh d'=duh ol'=ohl
    an'=an y'all=yawl y'know=yuh-NOH d'you=dyoo c'mon=kuh-MON c'mere=kuh-MEER s'pose=spohz e'er=air ne'er=nair o'er=or
    'twere=twur 'twill=twil 'twould=twuud mr=MIS-tur dr=DOK-tur st=saynt mt=mownt`;

export const WORDS = `
    abstracted=ab-STRAK-tid animating=AN-uh-may-ting compacting=kum-PAK-ting conscripting=kun-SKRIP-ting
    contenting=kun-TEN-ting contracted=kun-TRAK-tid contracting=kun-TRAK-ting deserting=dih-ZUR-ting
    entrancing=en-TRAN-sing escorting=es-KOR-ting incensed=in-SENST overthrowing=oh-vur-THROH-ing
    was=wuz jagged=JAG-id dogged=DAW-gid scythe=sighdh scythes=sighdhz dais=DAY-is houses=HOW-ziz wont=wawnt bade=bad
    forbade=fur-BAD cleanly=KLEEN-lee sorta=SOR-tuh kinda=KIGHN-duh outta=OW-tuh lemme=LEM-ee dunno=duh-NOH ya=yuh
    imma=EYE-muh gotcha=GOCH-uh whatcha=WUCH-uh doth=duth saith=seth prithee=PRIDH-ee milord=mih-LORD milady=mih-LAY-dee
    gaol=jayl gaoler=JAY-lur teared=teerd teary=TEER-ee rowing=ROH-ing sowing=SOH-ing bowstring=BOH-string
    longbow=LAWNG-boh shortbow=SHORT-boh bowman=BOH-mun bowmen=BOH-mun bowyer=BOH-yur rewound=ree-WOWND
    unwound=un-WOWND proofread=PROOF-reed unread=un-RED windswept=WIND-swept
    wind=wind winds=windz lead=leed read=reed live=liv tears=teerz uses=YOO-ziz manoeuvre=muh-NOO-vur xanthe=ZAN-thee
    mana=MAH-nuh lich=lich dungeoneer=dun-juh-NEER mage=mayj magi=MAY-jigh magus=MAY-gus archmage=ARCH-mayj archon=AR-kon arcana=ar-KAH-nuh arcanist=AR-kuh-nist
    aether=EE-thur aetheric=ee-THAIR-ik aegis=EE-jis alchemical=al-KEM-ih-kul basilisk=BAS-uh-lisk
    bestiary=BES-chee-air-ee bugbear=BUG-bair cantrip=KAN-trip chimera=kigh-MEER-uh chitin=KIGH-tin
    chitinous=KIGH-tin-us cockatrice=KOK-uh-tris cooldown=KOOL-down cuirass=kwih-RAS daemon=DEE-mun debuff=DEE-buf
    demesne=dih-MAYN demoness=DEE-muh-nis djinn=jin draconic=dray-KON-ik draugr=DROW-gur drow=drow dryad=DRIGH-ad
    dwarven=DWOR-vun eldritch=EL-drich elven=EL-vun faerie=FAIR-ee fae=fay falchion=FAWL-chun gambeson=GAM-bih-sun
    geas=gesh glaive=glayv glyph=glif gnoll=nohl greaves=greevz grimoire=grim-WAR gryphon=GRIF-un halberd=HAL-burd
    halfling=HAF-ling hauberk=HAW-burk homunculus=hoh-MUNG-kyuh-lus ichor=EYE-kor ifrit=ih-FREET kobold=KOH-bohld
    kraken=KRAH-kun leyline=LAY-line liege=leej litrpg=lit-ar-pee-JEE manticore=MAN-tih-kor miasma=migh-AZ-muh
    mithril=MITH-ril mythril=MITH-ril naga=NAH-guh naiad=NIGH-ad necromancer=NEK-ruh-man-sur necromancy=NEK-ruh-man-see
    necrotic=nuh-KROT-ik pyromancer=PIGH-roh-man-sur cryomancer=KRIGH-oh-man-sur geomancer=JEE-oh-man-sur
    noob=noob orc=ork orichalcum=or-ih-KAL-kum paladin=PAL-uh-din pauldron=PAWL-drun phylactery=fih-LAK-tur-ee
    psionic=sigh-ON-ik respawn=ree-SPAWN revenant=REV-uh-nunt runic=ROO-nik satyr=SAY-tur scry=skrigh selkie=SEL-kee
    seneschal=SEN-uh-shul sidhe=shee sigil=SIJ-il succubus=SUK-yuh-bus succubi=SUK-yuh-bigh sylph=silf
    thaumaturgy=THAW-muh-tur-jee telekinesis=tel-uh-kih-NEE-sis tiefling=TEEF-ling treant=TREE-unt
    trebuchet=TREB-yuh-shay undead=un-DED undine=un-DEEN vambrace=VAM-brays viscount=VIGH-kownt wight=wight
    wyrm=wurm wyvern=WIGH-vurn aggro=AG-roh crit=krit mech=mek mecha=MEK-uh nanite=NAN-ight holo=HOL-oh
    fiancee=fee-ahn-SAY fiance=fee-ahn-SAY naivete=nah-eev-TAY touche=too-SHAY senor=sen-YOR
    anime=AN-ih-may manga=MAHNG-guh manhwa=MAHN-hwah hyung=hyung noona=NOO-nuh oppa=OH-pah murim=MOO-rim`;

/** Names that web fiction keeps returning to. They also lean the letter-to-sound model towards its habits. */
export const NAMES = `
    aelin=AY-lin aelwyn=AYL-win aeris=AIR-is aerin=AIR-in aeron=AIR-un aldric=AWL-drik alaric=AL-uh-rik
    anya=AHN-yuh aoife=EE-fuh ares=AIR-eez aria=AR-ee-uh arya=AR-yuh arwen=AR-wen astra=AS-truh azrael=AZ-ray-el
    caelan=KAY-lun caelum=KAY-lum cassian=KAS-ee-un celestia=suh-LES-tee-uh cthulhu=kuh-THOO-loo daelin=DAY-lin
    draco=DRAY-koh draven=DRAY-vun eira=AY-ruh elara=eh-LAR-uh eldoria=el-DOR-ee-uh elowen=EL-oh-wen elysia=ih-LIS-ee-uh
    eowyn=AY-oh-win faelan=FAY-lun fenrir=FEN-reer freya=FRAY-uh gaia=GIGH-uh hermione=hur-MIGH-uh-nee
    isolde=ih-ZOHL-duh kaelen=KAY-lun kaelith=KAY-lith kaida=KIGH-duh liora=lee-OR-uh loki=LOH-kee lucian=LOO-shun
    lyanna=lee-AN-uh lysander=ligh-SAN-dur maelis=MAY-lis maeve=mayv malachi=MAL-uh-kigh morgana=mor-GAH-nuh
    niamh=neev nyx=niks persephone=pur-SEF-uh-nee raelyn=RAY-lin rhys=rees saoirse=SEER-shuh selene=suh-LEEN
    seraphina=sair-uh-FEE-nuh siobhan=shih-VAWN sylas=SIGH-lus sylvara=sil-VAR-uh thalia=THAH-lee-uh theron=THAIR-un
    vaelen=VAY-lun valeria=vuh-LEER-ee-uh xander=ZAN-dur yggdrasil=IG-druh-sil zephyra=ZEF-ih-ruh
    animagus=an-ih-MAY-gus auror=OR-ur azkaban=AZ-kuh-ban gryffindor=GRIF-in-dor patreon=PAY-tree-on quidditch=KWID-ich`;
