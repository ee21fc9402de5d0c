"""HTML mail as the plain text that its sender's client would have written."""

import re
from typing import Any

from inscriptis import get_text
from inscriptis.css_profiles import STRICT_CSS_PROFILE
from inscriptis.html_properties import Display
from inscriptis.model.config import ParserConfig
from inscriptis.model.css import CssParse
from inscriptis.model.html_document_state import HtmlDocumentState
from inscriptis.model.html_element import HtmlElement
from inscriptis.model.tag import CustomHtmlTagHandlerMapping

MAX_HTML_LENGTH = 1_000_000
# Embedded images would use up the length limit, and a parser may stop at a document's end tag.
DISCARDED_MARKUP_PATTERN = re.compile(r";base64,[a-z0-9+/=\s]*|</html>|</body>|\x00", re.I)
TEXT_STYLE_PATTERN = re.compile(r"(?:display|white-space) ?: ?[a-z-]+", re.I)
# Unicode noncharacters, which carry the edges of a blockquote through the conversion.
QUOTE_START_MARKER = "\ufdd0"
QUOTE_END_MARKER = "\ufdd1"
# A link whose text is its own address needs no repetition.
REPEATED_LINK_PATTERN = re.compile(r"(?<!\S)(?:https?://)?(\S{1,500}?)/? <(https?://\1/?)>")


def start_blockquote(state: HtmlDocumentState, _attributes: dict[str, Any]) -> None:
    state.canvas.write_newline()
    state.tags[-1].write(QUOTE_START_MARKER)


def end_blockquote(state: HtmlDocumentState) -> None:
    state.tags[-1].write(QUOTE_END_MARKER)


def start_link(state: HtmlDocumentState, attributes: dict[str, Any]) -> None:
    state.link_targets.append(attributes.get("href", ""))


def end_link(state: HtmlDocumentState) -> None:
    target = state.link_targets.pop()
    if target.startswith(("http://", "https://")):
        state.tags[-1].write(f" <{target}>")


def apply_style(style: str, element: HtmlElement) -> None:
    """Ignore margins and padding, with which a small mail could expand to gigabytes of spaces."""
    CssParse.attr_style(";".join(TEXT_STYLE_PATTERN.findall(style)), element)


def write_separator(state: HtmlDocumentState, _attributes: object = None) -> None:
    state.tags[-1].write(" ")


# Mail uses tables for layout, and columns do not fit a phone: each row becomes a line.
TABLE_TAGS = ("table", "tr", "td", "th")
UNINDENTED_BLOCK_TAGS = ("table", "tr", "ul", "ol")
PARSER_CONFIG = ParserConfig(
    css=STRICT_CSS_PROFILE
    | dict.fromkeys(UNINDENTED_BLOCK_TAGS, HtmlElement(display=Display.block)),
    custom_html_tag_handler_mapping=CustomHtmlTagHandlerMapping(
        start_tag_mapping=dict.fromkeys(TABLE_TAGS, write_separator)
        | {"blockquote": start_blockquote, "a": start_link},
        end_tag_mapping=dict.fromkeys(TABLE_TAGS, write_separator)
        | {"blockquote": end_blockquote, "a": end_link},
    ),
)
PARSER_CONFIG.attribute_handler.attribute_mapping = {"style": apply_style}


def convert_html_to_text(html_parts: list[str]) -> str:
    html = DISCARDED_MARKUP_PATTERN.sub("", "<br>".join(html_parts))[:MAX_HTML_LENGTH]
    lines = []
    quote_depth = 0
    for line in get_text(html, PARSER_CONFIG).split("\n"):
        quote_depth += line.count(QUOTE_START_MARKER)
        content = line.replace(QUOTE_START_MARKER, "").replace(QUOTE_END_MARKER, "").strip()
        lines.append(f"> {content}" if quote_depth > 0 and content else content)
        quote_depth -= line.count(QUOTE_END_MARKER)
    return REPEATED_LINK_PATTERN.sub(r"\2", "\n".join(lines))
