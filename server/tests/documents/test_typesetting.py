import pytest

from mandali.reports.documents.formatting import format_figure
from mandali.reports.documents.layout import BODY_STYLE, STRONG_STYLE, Column, Document, Letterhead, Row
from mandali.reports.documents.typesetter import MISSING_GLYPH, PAGE_COUNT_ALIAS

NAMES = {
    "devanagari": "लक्ष्मी द्विवेदी (Pune) ₹1,500",
    "bengali": "সুনীতা দেবী।",
    "gujarati": "ક્રિષ્ના",
    "gurmukhi": "ਗੁਰਪ੍ਰੀਤ ਕੌਰ",
    "kannada": "ಲಕ್ಷ್ಮಿ",
    "malayalam": "ശ്രീകുമാര്\u200d",
    "oriya": "ଲକ୍ଷ୍ମୀ",
    "tamil": "சுனிதா",
    "telugu": "శ్రీలక్ష్మి",
    "arabic": "نسرین بیگم",
    "olchiki": "ᱥᱟᱱᱛᱟᱲᱤ",
    "meeteimayek": "ꯃꯤꯇꯩ",
}


@pytest.fixture
def document():
    document = Document(Letterhead("Jyoti", None, "Passbook", "2026", "Mandali", "Page {page} of {count}", "en"))
    yield document
    # This closes the font files.
    document.output()


@pytest.mark.parametrize(("script", "name"), NAMES.items(), ids=list(NAMES))
def test_name_is_drawn_with_only_its_own_script_font(document, drawn_lines, script, name):
    document.draw_paragraph(20, 100, 100, name, STRONG_STYLE)

    assert drawn_lines == [name]
    assert {key.removesuffix("B") for key in document.fonts} == {"inter", f"notosans{script}"}
    assert not any(font.missing_glyphs for font in document.fonts.values())


def test_conjunct_is_one_glyph(document):
    document.set_compression(False)
    document.draw_paragraph(20, 100, 100, "क्ष", BODY_STYLE)

    # The ToUnicode table maps one glyph to the three code points.
    assert b"<0915094D0937>" in document.output()


@pytest.mark.parametrize("character", ["🌸", "李", "\x07", PAGE_COUNT_ALIAS[0]])
def test_character_without_glyph_is_replaced_visibly(document, character):
    assert document.sanitize_text(f"Asha {character}") == f"Asha {MISSING_GLYPH}"


def test_markup_is_drawn_literally(document, drawn_lines):
    document.draw_paragraph(20, 100, 100, "**Asha** <b>{nb}</b> [a](b)", BODY_STYLE)

    assert drawn_lines == ["**Asha** <b>{nb}</b> [a](b)"]


@pytest.mark.parametrize("text", ["W" * 80, "क्षि" * 20, "Lakshminarayana Venkatasubramanian Reddy"])
def test_wrapped_text_fits_and_is_complete(document, text):
    lines = document.wrap_text(text, 30, BODY_STYLE)

    assert max(document.measure_text(line, BODY_STYLE) for line in lines) <= 30
    assert "".join(lines).replace(" ", "") == text.replace(" ", "")


def test_each_page_repeats_column_titles(document, drawn_lines):
    document.draw_table([Column("Member", 178)], [Row([f"Name {index}"]) for index in range(100)])

    assert drawn_lines.count("Member") == document.pages_count == 3


@pytest.mark.parametrize(
    ("amount_paise", "expected"),
    [(5, "₹0.05"), (999_00, "₹999.00"), (1_00_00_000_00, "₹1,00,00,000.00"), (-12_34_567_89, "−₹12,34,567.89")],
)
def test_amount_has_lakh_grouping(amount_paise, expected):
    assert format_figure(amount_paise, "₹") == expected
