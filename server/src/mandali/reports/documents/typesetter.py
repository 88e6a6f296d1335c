"""Measures, wraps and draws plain text in Latin and the scripts of India."""

import re
import unicodedata
from dataclasses import dataclass, replace
from pathlib import Path

from fpdf import FPDF
from fpdf.fonts import TTFFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
BASE_FAMILY = "inter"
# Keyed by the first word of a character's Unicode name.
SCRIPT_FONTS = {
    "ARABIC": "NotoSansArabic",
    "BENGALI": "NotoSansBengali",
    "DEVANAGARI": "NotoSansDevanagari",
    "GUJARATI": "NotoSansGujarati",
    "GURMUKHI": "NotoSansGurmukhi",
    "KANNADA": "NotoSansKannada",
    "MALAYALAM": "NotoSansMalayalam",
    "MEETEI": "NotoSansMeeteiMayek",
    "OL": "NotoSansOlChiki",
    "ORIYA": "NotoSansOriya",
    "TAMIL": "NotoSansTamil",
    "TELUGU": "NotoSansTelugu",
}
BOLD_SCRIPT_FONTS = {"NotoSansDevanagari"}
JOINERS, DANDAS = "\u200c\u200d", "।॥"
BREAKING_WHITESPACE = re.compile(r"[^\S\u00a0]+")
# fpdf2 omits a character that no font has, so this is drawn instead.
MISSING_GLYPH = "□"
# `sanitize_text` replaces private-use characters, so users' text cannot contain this 3-digit alias.
PAGE_COUNT_ALIAS = "\ue000" * 3


@dataclass(frozen=True)
class TextStyle:
    size_pt: float
    color: str
    is_bold: bool = False

    @property
    def line_height(self) -> float:
        """In millimetres, with space for the vowel signs above and below Devanagari."""
        return self.size_pt * 0.5


class Typesetter(FPDF):
    """Lengths are in millimetres. `FPDF.multi_cell` is not used: it shapes a line again for each character."""

    def __init__(self) -> None:
        super().__init__(format="A4")
        self.c_margin = 0
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.add_font(BASE_FAMILY, "", FONT_DIRECTORY / "InterTabular-Regular.ttf")
        self.add_font(BASE_FAMILY, "B", FONT_DIRECTORY / "InterTabular-SemiBold.ttf")
        self._base_characters = frozenset(
            character for character in self._get_characters(BASE_FAMILY) if unicodedata.category(character)[0] != "C"
        )
        self._script_characters: dict[str, frozenset[str]] = {}
        self._current_script_font = SCRIPT_FONTS["DEVANAGARI"]
        self._widths: dict[tuple[str, TextStyle], float] = {}

    def get_fallback_font(self, char: str, style: str = "") -> str | None:
        """Stay in the current script's font while it has `char`, because scripts share the joiners and the danda."""
        if char not in self._script_characters.get(self._current_script_font, ()):
            self._current_script_font = _find_script_font(char) or SCRIPT_FONTS["DEVANAGARI"]
        name = self._current_script_font
        self._load_script_font(name)
        return name.lower() + (style if name in BOLD_SCRIPT_FONTS else "")

    def sanitize_text(self, text: str) -> str:
        """Return `text` as one line in which each character has a glyph."""
        line = BREAKING_WHITESPACE.sub(" ", unicodedata.normalize("NFC", text)).strip()
        return line if self._base_characters.issuperset(line) else "".join(map(self._sanitize_character, line))

    def measure_text(self, line: str, style: TextStyle) -> float:
        if (line, style) not in self._widths:
            self._select_font(line, style)
            self._widths[line, style] = self.get_string_width(line)
        return self._widths[line, style]

    def wrap_text(self, text: str, width: float, style: TextStyle) -> list[str]:
        """Sanitize `text` and split it into lines of at most `width`."""
        text = self.sanitize_text(text)
        if self.measure_text(text, style) <= width:
            return [text]
        lines: list[str] = []
        remaining_width = 0.0
        for word in text.split(" "):
            for part in self._split_word(word, width, style):
                part_width = self.measure_text(part, style)
                if lines and part_width <= remaining_width:
                    lines[-1] += f" {part}"
                else:
                    lines.append(part)
                    remaining_width = width
                remaining_width -= part_width + self.measure_text(" ", style)
        return lines

    def fit_style(self, line: str, width: float, style: TextStyle) -> TextStyle:
        """Return `style`, reduced in size if `line` is wider than `width`."""
        line_width = self.measure_text(line, style)
        return style if line_width <= width else replace(style, size_pt=style.size_pt * width / line_width)

    def draw_line(self, x: float, top: float, line: str, style: TextStyle) -> None:
        """`line` must be sanitized."""
        if not line:
            return
        self._select_font(line, style)
        self.set_text_color(style.color)
        if self.text_shaping:
            position = self.x, self.y
            self.set_xy(x, top)
            self.cell(self.w - x, style.line_height, line)
            self.set_xy(*position)
        else:
            # The baseline that `FPDF.cell` uses.
            self.text(x, top + style.line_height / 2 + 0.3 * self.font_size, line)

    def draw_paragraph(self, x: float, top: float, width: float, text: str, style: TextStyle) -> float:
        """Return the y coordinate below the last line."""
        for line in self.wrap_text(text, width, style):
            self.draw_line(x, top, line, style)
            top += style.line_height
        return top

    def _select_font(self, line: str, style: TextStyle) -> None:
        self.set_font(BASE_FAMILY, "B" if style.is_bold else "", style.size_pt)
        self.set_text_shaping(not self._base_characters.issuperset(line))

    def _split_word(self, word: str, width: float, style: TextStyle) -> list[str]:
        if len(word) == 1 or self.measure_text(word, style) <= width:
            return [word]
        boundaries = [index for index in range(1, len(word)) if _is_cluster_boundary(word, index)]
        index = boundaries[len(boundaries) // 2] if boundaries else len(word) // 2
        return self._split_word(word[:index], width, style) + self._split_word(word[index:], width, style)

    def _sanitize_character(self, character: str) -> str:
        if character in self._base_characters or character in JOINERS + DANDAS:
            return character
        if unicodedata.category(character) == "Cf" or unicodedata.name(character, "").startswith("VARIATION"):
            return ""
        font_name = _find_script_font(character)
        return character if font_name and character in self._load_script_font(font_name) else MISSING_GLYPH

    def _load_script_font(self, name: str) -> frozenset[str]:
        """Add the font to the document on first use, and return its characters."""
        if name not in self._script_characters:
            self.add_font(name, "", FONT_DIRECTORY / f"{name}-Regular.ttf")
            if name in BOLD_SCRIPT_FONTS:
                self.add_font(name, "B", FONT_DIRECTORY / f"{name}-Bold.ttf")
            self._script_characters[name] = self._get_characters(name.lower())
        return self._script_characters[name]

    def _get_characters(self, font_key: str) -> frozenset[str]:
        font = self.fonts[font_key]
        assert isinstance(font, TTFFont)
        return frozenset(map(chr, font.cmap))


def _find_script_font(character: str) -> str | None:
    return SCRIPT_FONTS.get(unicodedata.name(character, "").partition(" ")[0])


def _is_cluster_boundary(word: str, index: int) -> bool:
    """Return False before a vowel sign, and after a virama, whose combining class is 9."""
    return unicodedata.category(word[index])[0] not in "MC" and unicodedata.combining(word[index - 1]) != 9
