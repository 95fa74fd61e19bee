import { wordMap, wordSet } from './vocabulary';

/** Said in full before a name. Their full stop never ends a sentence there. */
export const TITLES = wordMap(`
    mr:Mister, mrs:Missus, ms:Miz, mx:Mix, messrs:Messers, dr:Doctor, prof:Professor, capt:Captain, cpt:Captain,
    lt:Lieutenant, lieut:Lieutenant, sgt:Sergeant, cpl:Corporal, pvt:Private, col:Colonel, gen:General, maj:Major,
    adm:Admiral, cmdr:Commander, cdr:Commander, brig:Brigadier, det:Detective, insp:Inspector, supt:Superintendent,
    ofc:Officer, rev:Reverend, fr:Father, hon:Honorable, gov:Governor, sen:Senator, rep:Representative, pres:President,
    st:Saint, ste:Sainte, mt:Mount, ft:Fort, mme:Madame, mlle:Mademoiselle, msgr:Monsignor, asst:Assistant,
    pfc:Private First Class, ens:Ensign, spc:Specialist, ssgt:Staff Sergeant, amb:Ambassador, atty:Attorney, mstr:Master
`);

/** Titles that are also names or words, and so are titles only with their full stop. */
export const TITLES_NEEDING_STOP = wordSet('col gen maj adm brig det rev fr hon gov sen rep pres ste ft ens amb spc');

/** Said in full before a number. */
export const NUMBER_LABELS = wordMap(`
    lv:level, lvl:level, lvs:levels, lvls:levels, no:number, nos:numbers, nr:number, ch:chapter, chap:chapter,
    chp:chapter, vol:volume, pt:part, p:page, pg:page, pp:pages, ep:episode, fig:figure, bk:book, rm:room, ver:version,
    art:article, sec:section, ext:extension, apt:apartment, est:established, ca:circa, mk:Mark, rte:Route, fl:floor, sect:section
`);

/** Labels that are also words, and so are labels only with their full stop. */
export const LABELS_NEEDING_STOP = wordSet('no nos chap p fig art sec est ca apt fl sect');

/** Said in full anywhere. Their full stop may also end the sentence. */
export const SHORT_FORMS = wordMap(`
    etc:et cetera, vs:versus, jr:Junior, sr:Senior, esq:Esquire, approx:approximately, dept:department,
    govt:government, inc:Incorporated, ltd:Limited, corp:Corporation, bros:Brothers, ave:Avenue, blvd:Boulevard,
    rd:Road, misc:miscellaneous, qty:quantity, avg:average, lv:level, lvl:level, lvls:levels, pls:please, plz:please,
    thx:thanks, ok:okay, dmg:damage, pts:points, hrs:hours, yrs:years, lbs:pounds, mins:minutes, secs:seconds,
    co:Company, univ:University, assn:Association, bldg:building, hwy:Highway, ln:Lane, req:required, phys:physical,
    amt:amount, ppl:people, incl:including
`);

/** Short forms that are also words, and so count only with a capital and their full stop. */
export const SHORT_FORMS_NEEDING_STOP = wordSet('inc corp bros ave rd co univ ln phys');

/** Said in full where they are capitalised. */
export const CALENDAR_NAMES = wordMap(`
    mon:Monday, tue:Tuesday, tues:Tuesday, wed:Wednesday, thu:Thursday, thur:Thursday, thurs:Thursday, fri:Friday,
    sat:Saturday, sun:Sunday, jan:January, feb:February, mar:March, apr:April, jun:June, jul:July, aug:August,
    sep:September, sept:September, oct:October, nov:November, dec:December
`);

/** Other short forms whose full stop is not a sentence's end before a small letter. */
export const OTHER_SHORT_FORMS = wordSet('crit cf al viz oz lb min max hr yr sq ft st dr mt sec yd mi');

/** Titles and labels of other languages, which are left for the voice to say. */
export const FOREIGN_TITLES = wordSet(`
    mm mme mmes mlle mlles mgr me dr pr st ste sr sra srta dra ud uds dña hr fr frl prof nr bzw ca vgl sig dott avv
    dhr mevr mr mrs ms г ул им тов гр
`);
