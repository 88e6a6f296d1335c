"""The column titles that are recognized. The first of each field's titles is preferred."""

from mandali.imports.members.schemas import MemberField


def _split_titles(text: str) -> list[str]:
    return [title.strip() for title in text.split(",")]


# A serial number ("S. No.") is no member number: it changes when rows are sorted or added.
# "Balance", "Amount" and "Outstanding" are not listed, since they can also mean a loan.
COLUMN_TITLES: dict[MemberField, list[str]] = {
    "member_number": _split_titles("""
        Member number, Member No, Member Num, Member ID, Member #, Membership number, Membership No, Membership ID,
        Member code, Mem No, M No, Folio number, Folio No,
        सदस्य संख्या, सदस्य नंबर, सदस्य नम्बर, सदस्य नं, सदस्य सं, सदस्य क्रमांक, सदस्य क्र, सदस्यता संख्या, सदस्यता क्रमांक,
        सभासद क्रमांक
    """),
    "name": _split_titles("""
        Member name, Member's name, Name of member, Name of the member, Full name, Name, Names,
        सदस्य का नाम, सदस्या का नाम, सदस्यों के नाम, सदस्य नाम, पूरा नाम, नाम, सभासदाचे नाव, नाव, Member, Members, सदस्य
    """),
    "phone": _split_titles("""
        Mobile number, Mobile No, Mobile, Mobile phone, Mob No, Mob, Phone number, Phone No, Phone, Ph No, Cell,
        Contact number, Contact No, Contact, Telephone, Tel, WhatsApp number, WhatsApp No, WhatsApp,
        मोबाइल नंबर, मोबाइल नम्बर, मोबाइल नं, मोबाइल संख्या, मोबाइल, मोबाईल नंबर, मोबाईल नं, मोबाईल, मो नं,
        फ़ोन नंबर, फ़ोन नम्बर, फ़ोन नं, फ़ोन, संपर्क नंबर, संपर्क, दूरभाष
    """),
    "joined_on": _split_titles("""
        Joined on, Joining date, Date of joining, Join date, Joined date, Date joined, Joined, DOJ, Member since,
        Membership date, Admission date, Date of admission,
        जुड़ने की तारीख, जुड़ने की तिथि, जुड़ने का दिनांक, शामिल होने की तारीख, शामिल होने की तिथि, सदस्यता की तारीख,
        सदस्यता तिथि, सदस्यता दिनांक, प्रवेश तिथि, प्रवेश दिनांक
    """),
    "savings": _split_titles("""
        Total savings, Total saving, Savings balance, Saving balance, Cumulative savings, Savings to date,
        Opening savings, Opening saving, Savings, Saving, Savings amount, Saving amount, Opening balance,
        कुल बचत, कुल बचत राशि, अब तक की बचत, कुल जमा, एकूण बचत, शुरुआती बचत, प्रारंभिक बचत, बचत, बचत राशि, जमा बचत
    """),
    "arrears": _split_titles("""
        Total arrears, Arrears, Arrear, Arrears amount, Total dues, Pending dues, Outstanding dues, Dues, Amount due,
        Due amount, Overdue, Overdue amount, Pending amount,
        कुल बकाया, बकाया, बकाया राशि, बकाया रकम, पिछला बकाया, थकबाकी
    """),
}
# A label that has the word "total" is recognized too. "कुल" can also begin a name.
TOTAL_LABELS = _split_titles("""
    Sum, कुल, योग, कुल योग, महायोग, जोड़, कुल जोड़, कुल राशि, कुल रकम, कुल बचत, कुल जमा, कुल सदस्य, टोटल, एकूण
""")
# Lines under a register that are written in the name column.
FOOTER_LABELS = _split_titles("""
    Cash, Cash in hand, Cash balance, Cash at bank, Cash in bank, Bank, Bank balance, Balance, Opening balance,
    Closing balance, Interest, Bank interest, Signature, President, Secretary, Treasurer,
    नकद, हाथ में नकद, रोकड़, रोकड़ शेष, बैंक, बैंक शेष, बैंक में जमा, शेष, ब्याज, हस्ताक्षर, अध्यक्ष, सचिव, कोषाध्यक्ष
""")
