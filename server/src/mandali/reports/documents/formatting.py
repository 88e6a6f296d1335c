"""Writes amounts and dates as the app does."""

import re
from datetime import date

from mandali.ledger.export import format_amount
from mandali.reports.schemas import Language

CURRENCY_SYMBOLS = {"INR": "₹", "USD": "$", "EUR": "€", "GBP": "£"}
LAKH_GROUP_BOUNDARY = re.compile(r"\B(?=(\d{2})*\d{3}\.)")
MONTH_NAMES: dict[Language, str] = {
    "en": "January February March April May June July August September October November December",
    "hi": "जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर",
}


def get_currency_symbol(currency: str) -> str:
    return CURRENCY_SYMBOLS.get(currency, f"{currency} ")


def format_figure(amount_paise: int, symbol: str = "") -> str:
    """Always with two decimals, so that a column aligns."""
    return f"{'−' if amount_paise < 0 else ''}{symbol}{LAKH_GROUP_BOUNDARY.sub(',', format_amount(abs(amount_paise)))}"


def format_long_date(day: date, language: Language) -> str:
    return f"{day.day} {MONTH_NAMES[language].split()[day.month - 1]} {day.year}"
