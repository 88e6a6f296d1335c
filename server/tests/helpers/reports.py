import csv

MARCH = {"from": "2026-03-01", "to": "2026-03-31"}
APRIL = {"from": "2026-04-01", "to": "2026-04-30"}


def to_instant(day, time="11:00"):
    return f"{day}T{time}:00+05:30"


def to_amounts(heads):
    return {item["head"]: item["amountPaise"] for item in heads}


async def read_balances(user, day):
    """Return the lines of the balance sheet that are not zero, after checking that its sides are equal."""
    sheet = await user.read("reports/balance-sheet", date=str(day))
    assert sheet["assets"].pop("totalPaise") == sheet["liabilities"].pop("totalPaise")
    lines = sheet["assets"] | sheet["liabilities"]
    return {name.removesuffix("Paise"): amount for name, amount in lines.items() if amount}


async def read_money_reports(admin, period):
    return {
        "collections": await admin.read("reports/collections", **period),
        "arrears": await admin.read("reports/arrears", date=period["to"]),
        "loans": await admin.read("reports/loans", date=period["to"]),
        "receipts": await admin.read("reports/receipts-and-payments", **period),
        "balances": await read_balances(admin, period["to"]),
    }


async def read_csv_rows(user, name, **params):
    response = await user.get(f"reports/{name}.csv", **params)
    return list(csv.reader(response.content.decode("utf-8-sig").splitlines(keepends=True)))
