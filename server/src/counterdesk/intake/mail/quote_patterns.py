"""How mail clients, in the common languages, introduce quoted text."""

import re


def compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.IGNORECASE)


REPLY_SUBJECT_PATTERN = compile_pattern(
    r"(re|aw|sv|vs|antw|odp|res|r|rif|ynt|отв|ответ|回复|回覆|答复|返信|회신)\s*(\[\d+\])?\s*[:：]"
)
FORWARD_SUBJECT_PATTERN = compile_pattern(
    r"(fwd?|wg|tr|rv|enc|i|vb|vl|doorst|pd|пересл|转发|轉寄|転送|전달)\s*[:：]"
)

# "On 3 May 2026, at 10:15, Support <support@example.com> wrote:"
ATTRIBUTION_VERB_PATTERN = compile_pattern(
    r"\b(wrote|writes|schrieb|écrit|escribió|escreveu|scritto|schreef|skrev|kirjoitti|pisze|írta"
    r"|napisał|napsal|yazdı|viết|έγραψε|написал|писал|пишет|написав|כתב|كتب)|写道|寫道|書きました|작성"
)
ATTRIBUTION_DATE_PATTERN = compile_pattern(r"\d{4}|\d[:./-]\d\d")
ATTRIBUTION_ADDRESS_PATTERN = compile_pattern(r"@[\w.-]+ ?>")

# "-----Original Message-----"
ORIGINAL_SEPARATOR_PATTERN = compile_pattern(
    r"-{2,} ?(original|reply message|ursprüngliche|message d.origine|mensaje original|mensagem"
    r" original|messaggio originale|oorspronkelijk|oprindelig|opprinnelig|ursprungligt|исходное"
    r"|原始邮件|原始郵件|元のメッセージ|원본).{0,20}?-{2,}$"
)
FORWARD_SEPARATOR_PATTERN = compile_pattern(
    r"(-{2,} ?|begin |anfang der |début du |inicio del )(forwarded|weitergeleitete|message"
    r" (transféré|réexpédié)|mensaje reenviado|mensagem encaminhada|messaggio inoltrato"
    r"|doorgestuurd|пересылаемое|转发|転送)"
)
HORIZONTAL_RULE_PATTERN = compile_pattern(r"[_-]{10,}$")

# Outlook quotes with a block of "From:", "Sent:", "To:" and "Subject:" lines.
FROM_FIELD_PATTERN = compile_pattern(
    r"\*?(from|von|de|da|van|från|fra|od|lähettäjä|от|від|发件人|寄件者|差出人|보낸 사람)\s?[:：]"
)
SENT_FIELD_PATTERN = compile_pattern(
    r"\*?(sent|gesendet|envoyé|enviad[oa]( el| em)?|inviato|verzonden|skickat|sendt|wysłano"
    r"|odesláno|lähetetty|отправлено|надіслано|发送时间|寄件日期|送信日時|보낸 날짜)\s?[:：]"
)
DATE_FIELD_PATTERN = compile_pattern(
    rf"{SENT_FIELD_PATTERN.pattern}|\*?(date|datum|fecha|data|dato|дата|日期)\s?[:：]"
)

SIGNATURE_START_PATTERN = compile_pattern(r"--$|_{10,}$|sent from |get outlook for ")
# "See my answers below": the sender wrote inside history that has no quote marks.
INLINE_ANSWER_HINT_PATTERN = compile_pattern(
    r"\b(see|answer\w*|repl\w+|respon\w+|comment\w*)\b.{0,30}"
    r"\b(below|in-?line|in (red|blue|bold))\b"
)
