"""Copies the app's Inter into the package, with tabular figures as the default digits.

Amounts then align in columns without text shaping, which takes about 1 ms for each cell.
"""

import string
from pathlib import Path

from fontTools.ttLib import TTFont

from mandali.reports.documents.typesetter import FONT_DIRECTORY

APP_FONT_DIRECTORY = Path(__file__).parents[2] / "assets" / "fonts"


def write_tabular_font(weight: str) -> None:
    font = TTFont(APP_FONT_DIRECTORY / f"Inter-{weight}.ttf", recalcTimestamp=False)
    tabular_glyphs = {code: f"{font.getBestCmap()[code]}.tf" for code in map(ord, string.digits)}
    for table in font["cmap"].tables:
        table.cmap.update(tabular_glyphs)
    font.save(FONT_DIRECTORY / f"InterTabular-{weight}.ttf")


if __name__ == "__main__":
    write_tabular_font("Regular")
    write_tabular_font("SemiBold")
