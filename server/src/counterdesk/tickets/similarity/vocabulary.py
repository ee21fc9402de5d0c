"""The different ways in which stores name the same equipment and the same fault, in English.

Each pattern matches whole words of folded text that has no punctuation, with an optional plural
"s". Where two match at one position, the earlier entry wins. A change applies to later tickets.
"""

TOPIC_PATTERNS = {
    "giftcard": "gift ?card|gift voucher|gift certificate|voucher",
    "loyalty": "loyalty(?: card| point| app)?|reward(?:s? card|s? app)?|club ?card|points",
    "lottery": "(?:lottery|lotto)(?: terminal| machine)?|scratch ?card",
    "refund": "refund(?:ed|ing)?",
    "backoffice": "portal|dashboard|back office(?! pc| computer| printer)",
    "payout": "payout|settlement|card takings|(?:bank )?deposit",
    "card": (
        "(?:credit |debit )?card(?: machine| reader| terminal| payment| transaction)?|pdq|eftpos"
        "|(?:payment )?terminal|pin ?pad|chip (?:and |n )?pin|contactless|payment|cash only"
    ),
    "internet": "internet|broadband|router|modem|fib(?:re|er)|isp|hub",
    "wifi": "wi ?fi|wireless|access point",
    "vpn": "vpn|remote (?:access|desktop)",
    "label": "(?:shelf |shipping )?label(?: printer)?",
    "receipt": "receipt(?: printer)?|till (?:printer|roll)",
    "printer": "printer|copier",
    "scale": "scale|weigh(?:ing)?",
    "scanner": "(?:bar ?code )?scanner|scan(?:ning)? gun|bar ?code(?: reader)?",
    "drawer": "(?:cash |till )?drawer",
    "kiosk": "self (?:checkout|service|scan)|kiosk",
    "email": "e ?mail|outlook|mail ?box|inbox|mail",
    "order": "(?:online|web|website|app|delivery) order|click (?:and |n )?collect",
    "website": "web ?site|web ?shop|online (?:shop|store)|our site",
    "phone": "(?:tele)?phone(?: line)?|landline|handset|voip|incoming call",
    "camera": "cctv|camera|nvr|dvr",
    "timeclock": "time ?clock|(?:clock|punch)(?:ing|ed)? (?:in|on|out)|timesheet|rota",
    "stock": "stock(?! room)(?: level| count| figure| number)?|inventory",
    "price": "price|pricing|promo(?:tion)?|discount|multi ?buy|offers|coupon",
    "endofday": "end of day|eod|z (?:report|read)|cash(?:ing|ed)? up|day end|close the day",
    "tax": "vat|gst|tax",
    "backup": "back ?up",
    "music": "music|radio|playlist",
    "signage": "signage|menu (?:board|screen)|tv|advertising screen",
    "computer": "pc|computer|laptop",
    "till": "till|(?:cash )?register|e?pos|checkout|lane",
}

SYMPTOM_PATTERNS = {
    "timeout": "tim(?:e|es|ed|ing) ?out|no response|spin(?:ning)?|hang(?:ing)?|hung",
    "offline": (
        "off ?line|(?:dis|re)?connect(?:ed|ing|ion|ivity)?|unreachable|unavailable|outage"
        "|comms|communication|no internet|no service"
        "|(?:is|are|been|gone|went|system|server) down|down(?= on | since | again| today|$)"
    ),
    "crash": (
        "crash(?:es|ed|ing)?|quit(?:ting)?|keeps? (?:closing|shutting)|shuts down"
        "|clos(?:es|ing) (?:by )?(?:itself|themselves)"
    ),
    "freeze": "freez(?:e|ing)|frozen?|stuck|not responding|locks? up",
    "restart": "keeps? (?:restart|reboot)ing|(?:re)?boot loop",
    "slow": "slow(?:ly)?|sluggish|crawl(?:ing)?|lag(?:gy|ging)?|tak(?:es?|ing) (?:ages|forever)",
    "decline": "declin(?:e|ed|ing)|reject(?:ed|ing)?|refus(?:e|ed|ing)",
    "login": "(?:log|sign)(?:ged|ging|ed|ing)? ?(?:in|on|into)|password|locked out|credential",
    "upgrade": "updated?|upgraded?|(?:new )?version|firmware|patch",
    "sync": "sync(?:ed|ing|hroni[sz]\\w+)?|updating|out of date",
    "missing": (
        "missing|(?:not|arent|isnt|havent|hasnt|dont|never) (?:show|appear|arriv|receiv|com)\\w*"
    ),
    "duplicate": "twice|double(?:d)?|duplicated?|two times",
    "garbled": "gibberish|garbled|garbage|nonsense|symbol|character",
    "blank": "blank|black",
    "scam": "scam|phishing|suspicious|dodgy|fake|fraud(?:ulent)?",
    "certificate": "certificate|ssl|not (?:secure|private)|err cert",
    "license": "licen[cs]e|subscription",
    "voicemail": "voice ?mail|answer ?phone|answering machine",
    "wrong": "wrong|incorrect",
    "damage": (
        "crack(?:ed)?|smashed|snapped|dropped (?:it|the)|knocked|spil(?:t|led)"
        "|frayed|loose|damaged?"
    ),
    "power": "batter(?:y|ies)|charger|wont (?:charge|turn on|switch on)|no power",
    "jam": "jam(?:med|ming)?",
    "theft": "stolen|theft",
}

# Nearly any ticket may mention a till, so it is the main topic only of one that has no other.
GENERIC_TOPIC = "till"

# A ticket reports a fault when it matches FAULT_PATTERN. Unless it matches REQUEST_PATTERN, a
# symptom or a match of WEAK_FAULT_PATTERN is enough.
FAULT_PATTERN = (
    "not working|cant(?! remember)|cannot|wont|doesnt|isnt|arent|unable|error"
    "|fail\\w*|broken|stopped|keep|(?:is|are|been|gone|went) down|dead|nobody|none|crash\\w*"
)
WEAK_FAULT_PATTERN = (
    "no|not|nothing|never|dont|didnt|hasnt|havent|since|still|say|saying|show|showing|warning"
    "|problem|issue|fault|lost|instead|every|all|down|off"
)
REQUEST_PATTERN = (
    "how (?:do|can|to|long|much)|(?:where|who) (?:do|can)|when (?:is|does|will)|which"
    "|(?:can|could|may|should) (?:i|we)|(?:please|(?:can|could|would) you) "
    "(?:add|set|create|change|update|remove|delete|order|install|reset|explain|arrange)"
    "|(?:would|wed|id) like|is there a|is it (?:ok|possible)|quote|new (?:starter|hire|employee)"
    "|(?:need|want) (?:a new|another|more|to (?:add|order|change))"
)

# Words that say nothing about which problem a ticket reports, beyond PostgreSQL's own stop words.
STOP_WORDS = """
hi hello hey dear team support guys folks good morning afternoon evening please pls plz thanks
thank cheers regards kind kindly sorry urgent urgently asap help fyi fwd fw re subject
today yesterday tonight tomorrow night overnight day days week weeks hour hours minute minutes
mins am pm ago since last next early first time times now still already yet soon again
monday tuesday wednesday thursday friday saturday sunday weekend around approx
one two three four five six ten few several couple lot lots every everything everyone everybody
anything anyone something someone somebody nothing nobody none either else whole
shop store stores customer customers people staff manager owner branch us
problem problems issue issues error errors message says say said saying tell told shows show
showing work works working worked broken fine ok okay fail fails failed failing failure unable
cant cannot wont dont doesnt didnt isnt arent wasnt hasnt havent couldnt im ive id weve theyre
theres thats could would may might get gets getting got go goes going gone went come comes
coming came keep keeps kept try tries tried trying need needs want like know think seem seems
look looks see use used using make makes made take takes taking give gives put let happen
happens happening happened also even really though although however instead just back right
normal normally usually possible able call ring check checked fix sort thing things bit way well
"""
