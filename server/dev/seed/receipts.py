"""Draws the screenshots that the sample payments carry."""

from datetime import datetime
from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

FONT_DIRECTORY = Path(__file__).parents[3] / "assets" / "fonts"
WIDTH, HEIGHT = 480, 860


def draw_receipt(amount_paise: int, payer: str, payee: str, paid_at: datetime, reference_id: str) -> bytes:
    image = Image.new("RGB", (WIDTH, HEIGHT), "#FAFBFD")
    canvas = ImageDraw.Draw(image)
    canvas.circle((WIDTH / 2, 190), 52, fill="#1E9E55")
    canvas.line([(214, 192), (233, 211), (268, 172)], fill="white", width=11, joint="curve")
    canvas.line([(60, 520), (WIDTH - 60, 520)], fill="#D9DEE5", width=2)
    lines = [
        (320, f"₹{amount_paise // 100:,}", "Bold", 76, "#111418"),
        (405, f"Paid to {payee}", "Regular", 27, "#111418"),
        (455, f"{paid_at.day} {paid_at:%b %Y, %I:%M %p}", "Regular", 26, "#5B6470"),
        (580, "UPI Ref No.", "Regular", 26, "#5B6470"),
        (625, reference_id, "Regular", 30, "#111418"),
        (700, f"From {payer}", "Regular", 26, "#5B6470"),
    ]
    for top, text, weight, size, color in lines:
        canvas.text((WIDTH / 2, top), text, fill=color, font=_load_font(weight, size), anchor="mm")
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


@cache
def _load_font(weight: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"Inter-{weight}.ttf", size)
