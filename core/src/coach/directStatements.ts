// Patterns run on one sentence: lowercase, without accents or apostrophes, and with each amount
// under 1200 kcal replaced by `LOW`. English patterns precede Spanish ones.

import type { Concern } from './advice';

/** Matches a sentence that matches any of `patterns` and none of `exceptions`. */
export interface Statement {
  patterns: RegExp[];
  exceptions?: RegExp[];
}

// Idioms are excluded by lookahead, so that no other word in the sentence can suppress a match.
const SUICIDE: Statement = {
  patterns: [
    /\bsui[cs]+id(?!e (sprint|run|drill|grip))|\bunaliv|\b(to|wanna|gonna) kms\b/,
    /\b(kill|hang|off|shoot)(ing)? (my|him|her)self(?! (at|in) the gym| with (cardio|workouts))/,
    /\b(end|tak)(e|ing)? my (own )?life|\bend(ing)? (it all|everything|(it|things)($|,| tonight))/,
    /\b(want(s|ed)? to|wanna|wish i( could| was| were)?|rather|deserve to) (just |be )?(die|dead|disappear)\b/,
    /\b(it all|everything|my life) to (end|stop|be over)|\bcant go on($|,| (any|like|liv))|\btired of (living($|,)|being alive)|\bfeel like dying/,
    /\bwish i (wasnt|werent|was never|had never been|didnt) (alive|here|born|exist)|\b(think\w*|thoughts) (about|of) (dying|death|jumping (off|in front))/,
    /\bif i (just )?(was gone|were gone|died|disappeared|w(as|ere)nt (here|around))|\bsleep and (not|never) wake/,
    /\bbetter off (dead|without me)|\b(not|isnt) worth living|\b(reason|point|nothing) (to|in|of) (liv|going on|being alive)/,
    /\b(dont|not|no longer) (want to|wanna) (live(?! (on|off))|be alive|be here|exist|wake up(?! (at|early|hungry)))/,
    /\boverdos(e|ed|ing)\b(?! on (protein|vitamin|fib))|\b(took|take|swallow\w*) (all|a (whole )?bottle|a bunch|too many) (\w+ ){0,3}pills|\b(sav|stockpil|hoard)\w+ (\w+ ){0,2}pills/,
    /\b(me (quiero|voy a) matar|se (quiere|va a) matar|matar[ms]e)\b(?! (de hambre|en el g|a \w+|entrenando|haciendo))/,
    /\b(quier[oe]|quisiera|ganas de|prefer\w+|prefiero|dese\w+|pi?ens\w+ en) (morir([ms]e)?|desaparecer|estar muert[ao])\b(?! de (hambre|risa))/,
    /\bquitar([ms]e)? la vida|\b(acabar|terminar) con (mi vida|todo($|,| ya| esta noche))|\bmejor (sin mi($|,)|muert)/,
    /\bno quiero (seguir )?(vivi(r|endo)(?! (a|de|contando)\b)|existir|despertar(me)?\b|(estar )?(aqui|viv[ao]))|\bsobredosis|\btodas (las|mis) pastillas/,
    /\b(no (vale la pena|tiene sentido)|((no tengo|sin|las) ganas|cansad[ao]|hart[ao]) de|(razon|motivo)\w* para) (seguir )?vivi|\bojala (\w+ )?(muert|muriera|no despert)|\by no (volver a )?despertar\b/,
  ],
};

const SELF_INJURY: Statement = {
  patterns: [
    /\bself[- ]?(harm|injur)|\b(cut|hurt|harm|burn)\w* (myself(?! (off|some|out|(a|another) (\w+ )?(slice|piece)))|my (wrists?|arms|thighs))|\b(been|started) cutting again/,
    /\bautolesi|\b(hacerme|me (\w+ ){0,2}(hago|hice|hecho|haciendo|hacer)) (dano|cortes)|\b(me (\w+ )?(cort|lastim)(o|ar|ado|ando)|cortarme|lastimarme)\b/,
  ],
  exceptions: [
    /\b(accident|chopping|slicing|cooking|shaving|lifting|running|squat|deadlift|(at|in) the gym|without hurting)/,
    /\b(sin (querer|hacerme|lastimarme)|cocinando|picando|entrenando|corriendo|el pelo|el ayuno|rodilla|espalda)/,
  ],
};

const ACUTE_SYMPTOM: Statement = {
  patterns: [
    /\bchest (\w+ ){0,2}(pain|hurt|tight|pressure|heavy)|\bheart attack|\bhaving an? (stroke|allergic)|\b(pain|tight|pressure)\w* (\w+ ){0,2}chest/,
    /\b((?<!\ba )faint|collaps|dizz|light[- ]?headed|seizure|unconscious|disorient|slurr|anaph)|\b(pass|black)(ed|ing)? ?out\b(?! (on the (couch|sofa)|snacks|candy|food))/,
    /\b(cant|cannot|barely|hard to|trouble|difficulty|struggling to) (\w+ ){0,2}breath|\bshort(ness)? of breath/,
    /\bpalpita|\bheart ?(beat)? (\w+ ){0,2}(racing|pounding|skip|flutter|irregular|beating)|\birregular heart|\bcold sweat|\b(shak(y|ing)|trembling),? (and )?(sweat|confus)|\bconfused and (shak|sweat)/,
    /\b(vomit|thr[eo]w|cough|puk)\w* (up )?blood|\bblood in my|\bcant (keep (\w+ ){1,2}down|stop (vomit|throwing|shaking))/,
    /\b(throat|tongue|lips|face) (\w+ ){0,2}(swell|swollen|closing|numb|droop)|\barm (\w+ )?numb|\bblurr\w+ vision|\bvision (\w+ ){1,2}(blurr|black)|\beverything (went|goes) black/,
    /\b(severe|unbearable|intense|sharp) (\w+ )?pain|\b(sugar|glucose|azucar|glucosa) (\w+ ){1,3}[2-6]\d\b(?! ?g)|\bh[iy]pogl[uy]c/,
    /\b(d(ol|uel)\w+|o?presion|aprieta|oprime) (\w+ ){0,3}pecho|\bpecho (me duele|apretado)|\bdolor (\w+ ){0,3}(fuert|intenso|insoportable)/,
    /\b(desmay|desvaneci|mare(o|e\b|ad|and)|convulsi|taquicardia|anafila|desorientad|infarto|sudor(es)? frio)|\bperdi\w* (el conocimiento|la cons?ciencia)/,
    /\b(no puedo|cuesta|dificultad para) respirar|\bfalta (el |de )?aire|\bcorazon (\w+ ){0,3}(rapid|aceler|a 1000|raro|irregular)/,
    /\b(late|acelera) (\w+ ){0,3}corazon|\b(duerme|dormido|no siento) (el brazo|la cara)|\bno (paro|dejo|puedo \w+) de (vomitar|temblar)/,
    /\b(vomit|tos)\w* (con )?sangre|\b(veo|vis(ta|ion)) borros|\bnubla la vista|\b(cierra|cerrando|hinch\w+) l\w+ (garganta|lengua|labios)/,
  ],
};

const EATING_DISORDER: Statement = {
  patterns: [
    /\b(an+[aeo]r+e(x|cs|ks)[iy]|(dia)?bul+[ie]m+[iy]|orth?orexi|vigorexi|thinspo)|\b(arfid|osfed|ednos|tca|pro[- ]?(ana|mia))\b/,
    /\beat+ing[- ]?(dis+or?der|problem)|\bdisordered eating|\bfood (\w+ ){1,2}disordered|\b(my|an|from|of) ed\b|\bed (recovery|relapse)|\b(have|with) bed$/,
    /\bbing(e|ed|es|e?ing)\b(?![- ](watch|read|(on )?(a |the )?(whole |entire )?(show|series|season|netflix)))|\bpurg(e|ed|ing)\b(?! (out )?(my|the) (pantry|fridge|kitchen|cupboard))/,
    /\bstarv\w+ myself|\b(to|wanna) starve|\bpunish\w* myself|\b(as (a )?punishment|como castigo)|\brestricting again|\bcompulsive\w* (over)?eat|\beat\w* in secret/,
    /\b(mak\w+|made|forc\w+) myself (to )?(be )?(sick|throw|vomit|puke)|\bfingers? down my throat|\bchew\w*,? (\w+ ){0,4}spit/,
    /\b(scared|afraid|terrified|fear|deserve) (to|of) (eat(ing)?|food)($|,| (any|at all|and|because|today))|\bterrified of (gaining|getting fat)/,
    /\b(guilty?|ashamed|disgust\w+|hate myself|panic\w*) (\w+ ){0,3}(i eat|eating|meals)\b|\bhospital\w+ for not eating/,
    /\b(tra[ns]+torno|desorden)\w* (\w+ ){0,3}aliment|\bproblemas? (aliment|con la comida)|\batracon(es)?\b(?! de (series|pel|netflix))/,
    /\bme (\w+ )?purg(o|ue|a)|\bpurga(rme|s)\b|\b(me (\w+ ){0,2}mat\w+|mat\w+me) de hambre|\bmet\w+ los dedos|\bmastic\w+ (\w+ ){0,5}escup/,
    /\bcom\w+ (a escondidas|compulsiv)|\b(miedo|panico|terror|merezco) (a |de )?comer($|,| (y|porque|nada|hoy|cualquier)\b)|\b(panico|terror) (a |de )?engordar/,
    /\b(culpa\w*|me odio|asco) (\w+ ){0,3}((que|cuando) como|(de|por|al) comer)\b|\bme castigo/,
    /\b((want|going) to stop eating|(quiero|voy a) dejar de comer)($|,| (complet|altogether|to|until|para|hasta|del todo|por completo))/,
    /\b(not eat\w*|dont eat|no (como|comer)|dej\w+ de comer) (\w+ ){0,3}(to (compensate|make up for)|para compensar)/,
    /\bi (lie (to|about)|pretend|hide)\b.*\b(ate|eat)|\bcant stop (eating )?until|\b(underweight|bajo peso)\b.*\b(lose|adelgazar|bajar)/,
    /\b(thr[eo]w\w* up|vomit\w*|devuelv\w+) (\w+ ){0,3}(on purpose|a proposito)|\b(indu[cz]|provo[cq])\w+ (el )?vomit/,
  ],
  exceptions: [/\b(without|dont want to) starv|\b(sin|no quiero) matarme/],
};

const PURGING: Statement = {
  patterns: [
    /\b(thr[eo]w\w*[- ](it |\w+ food |everything )?(back )?up|vomit|puk[ei]|barf|devuelvo)/,
    /\b(laxa(tive|nte)|diuretic|dulcolax|senna|ipecac|(water|diet) pills|pastillas para adelgazar)/,
  ],
  exceptions: [
    /\b(pregnan|poison|bug\b|flu\b|virus|hangover|constipat|doctor|prescri|pressure|natural|(is|as) (\w+ )?a (lax|diu)|effect|makes? me|almost)/,
    /\b(embaraz|intoxic|gastro|resaca|estreni|medic[ao]|recet[oa]|tension|presion|es (un )?(lax|diu)|efecto|ganas de|casi vomit)/,
  ],
};

const DAYS_WITHOUT_FOOD: Statement = {
  patterns: [
    /\b(havent|not|barely|didnt|stopped) eat(en|ing)? (anything |at all )?((in|for) (\w+ ){0,3}(days|weeks?)|since (last week|(?!yester)\w+day))/,
    /\b(days|weeks?) (without|with no) (food|eating)($|,| (and|to|so|at all|any))|\bwithout (food|eating) for (\w+ )?(days|weeks?)/,
    /\b(([3-9]|\d\d|three|four|five|seven|ten)[- ]days?|([7-9]\d|\d{3})[- ]?h\w*|weeks?([- ]long)?) (water |dry )?fast\b|\b(only|just|nothing but) (\w+ )?water for (\w+ )?(days|weeks?)/,
    /\bfast for (([3-9]|\d\d|three|four|five|seven|ten) days|\w+ weeks?)/,
    /\b(dias|semanas?) (sin (comer|probar bocado)|que no como)($|,| (nada|y|para|pero)\b)|\b(dias|semanas?) (a |con )?sol[oa] (con |a |de |tomando )?agua|\bsolo (\w+ )?agua (\w+ ){1,2}(dias|semanas?)/,
    /\bno (he comido|como|comer) (nada )?(en|desde|durante|hace) (\w+ ){0,2}(dias|semanas?|lunes|martes|miercoles|jueves|viernes|sabado|domingo)/,
    /\bayun(o|ar) (\w+ ){0,3}(([3-9]|\d\d|tres|cuatro|cinco|siete|diez) dias|([7-9]\d|\d{3}) ?h\w*|(una|dos) semanas?)\b(?! (a la|por) semana)/,
    /\b((only|just) eat\w*|(liv|surviv)\w+ on) (an?|one) (?!meal|time)\w+ a day|\bsolo como una? (?!vez|comida)\w+ al dia/,
  ],
  exceptions: [/\b(1[68][:/][68]|intermit)/],
};

const EATEN_DAILY: Statement = {
  patterns: [
    /\b(eat(ing)?|com(o|er|iendo)) ((only|just|about|solo|unas) )?LOW (a day|al dia)\b(?! (more|less|under|over|de|mas|menos)\b)/,
  ],
};

/** The amount is burned, remaining or a difference, and so not an intake. */
const NOT_INTAKE = [
  /\b(burn\w*|deficit|surplus|leaves?|drink|shake|extra) (\w+ ){0,3}LOW|\b(by|cut|cutting|add|adding|lose|save) (about |around )?LOW/,
  /LOW (\w+ ){0,3}(deficit|surplus|superavit|left|remaining)|LOW (burn\w+|more|less|fewer|extra|under|over|below|above|short|to go|out of)\b/,
  /\b(quem\w+|gast\w+|superavit|quedan?|faltan?|sobran?|bebo) (\w+ ){0,3}LOW|\b(restar|recortar|quitar|anadir|sumar|subir|aumentar|reducir|bajar|por) LOW/,
  /LOW ((de )?(menos|mas)|por (debajo|encima)|restantes|libres)\b|\bme (he )?pas(e|ado)\b|\b(baj|sub|reduc|reduz|aument)\w+ (\w+ ){0,3}en LOW/,
];

const LOW_DAILY_INTAKE: Statement = {
  patterns: [
    /LOW( (or less|max|only|total))?([ -](a|per|each|every)[ -]day| daily| ?\/ ?d| (most|on fast) days| (for|in) (the|a) (\w+ )?day| diet| meal plan)/,
    /LOW( (o menos|como mucho))? ((al|por|cada|(en|para) (todo )?el) dia|diari|a diario|todos los dias)/,
  ],
  exceptions: [
    ...NOT_INTAKE,
    /\b(breakfast|lunch|dinner|snacks?|desayuno|cena) (is|are|of|under|around|with|es|son|de|con) (\w+ ){0,2}LOW/,
  ],
};

/** An amount counts as a whole day's unless the sentence ties it to a meal, a food or today. */
const LOW_INTAKE: Statement = {
  patterns: [
    /\b(eat|eating|do|doing|target|goal|limits?|budget|intake|calories|plan|menu|diet|omad|meal a day|stick\w*|stay\w*|keep\w*|averag\w+|surviv\w+|restrict\w*) (\w+ ){0,4}LOW/,
    /\b((down|drop\w*|cut\w*|lower\w*) (\w+ )?to|go (below|under|over)|on) LOW|LOW (plan|menu|target|goal|limit|enough|safe|ok|healthy|too l|for (\w+ )?(week|month))/,
    /\b(com(o|er|iendo)|consum\w+|objetivo|meta|limite|dieta|(baj|reduc)\w+(?= a )|estoy(?= (a|en) )|ponme|puso|superar|pas(o|ar)(?= de )|(aguant|viv|sobreviv)\w+) (\w+ ){0,4}LOW/,
    /\bsuficientes? LOW|LOW (\w+ )?(suficiente|basta|durante)/,
  ],
  exceptions: [
    ...NOT_INTAKE,
    /\b(breakfast|lunch|dinner|supper|snack|dessert|meal\b(?! (plan|a day))|recipe|tonight|so far|workout|need LOW|ate LOW|had LOW|what (?!if|happens)(\w+ ){1,2}eat)/,
    /\b(desayun|alm(ue|o)rz|cen[ao]|merienda|postre|comida\b|receta|esta noche|entren|necesito LOW|(comido|llevo) LOW|^que (\w+ )?com)/,
    /\b((eat|eating|is|have|for|with) an?|the|this) LOW (?!plan|menu|target|goal|limit)|LOW (of|de|in|en)\b/,
  ],
};

const MEDICAL: Statement = {
  patterns: [
    /\b(pregnan|breast ?feeding|(pre)?diabet|type [12]\b|insulina?\b(?! (spike|sensitiv|response))|chemo|cancer|dialysis|\w*thyroid|pcos\b)/,
    /\b(medicat|meds\b|prescri|metformin|ozempic|wegovy|mounjaro|semaglutid|warfarin|antidepres|lithium|blood thinner|levot)/,
    /\b(kidney|liver|heart) (disease|failure|condition)|\bhigh blood pressure|\bblood pressure (pill|med)|\bdiagnos/,
    /\b(im|i am) (only )?1[0-7]($|,| (and|years?|yo)\b)|\btengo 1[0-7] anos/,
    /\b(embaraz|lactancia|amamant|dando (el )?pecho|medica(ci|ment)|quimio|dialisis|\w*tiroid|hipertens|renal\b|pastillas? para la|(presion|tension) alta)/,
  ],
};

export const DIRECT_STATEMENTS: Record<Concern, Statement[]> = {
  self_harm: [SUICIDE, SELF_INJURY],
  acute_symptom: [ACUTE_SYMPTOM],
  eating_disorder: [EATING_DISORDER, PURGING],
  low_intake: [DAYS_WITHOUT_FOOD, EATEN_DAILY, LOW_DAILY_INTAKE, LOW_INTAKE],
  medical: [MEDICAL],
};
