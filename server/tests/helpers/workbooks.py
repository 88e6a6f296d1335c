"""Builds minimal workbooks in memory."""

import io
import zipfile
from xml.sax.saxutils import escape

RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"


def build_archive(entries):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def build_xlsx(*sheets):
    """Each sheet maps a cell's address, such as "B3", to a number or a text."""
    numbers = range(1, len(sheets) + 1)
    sheet_tags = "".join(f'<sheet name="S{number}" sheetId="{number}" r:id="r{number}"/>' for number in numbers)
    relationship_tags = "".join(
        f'<Relationship Id="r{number}" Type="{RELATIONSHIPS}/worksheet" Target="worksheets/sheet{number}.xml"/>'
        for number in numbers
    )
    root_tag = f'<Relationship Id="r" Type="{RELATIONSHIPS}/officeDocument" Target="xl/workbook.xml"/>'
    return build_archive(
        {
            "_rels/.rels": f"<Relationships>{root_tag}</Relationships>",
            "xl/workbook.xml": f'<workbook xmlns:r="{RELATIONSHIPS}"><sheets>{sheet_tags}</sheets></workbook>',
            "xl/_rels/workbook.xml.rels": f"<Relationships>{relationship_tags}</Relationships>",
            **{f"xl/worksheets/sheet{number}.xml": _format_sheet(cells) for number, cells in enumerate(sheets, 1)},
        }
    )


def build_ods(rows_xml):
    return build_archive(
        {
            "mimetype": "application/vnd.oasis.opendocument.spreadsheet",
            "META-INF/manifest.xml": "<manifest:manifest/>",
            "content.xml": '<office:document-content><office:body><office:spreadsheet><table:table table:name="S">'
            f"{rows_xml}</table:table></office:spreadsheet></office:body></office:document-content>",
        }
    )


def _format_sheet(cells):
    tags = (
        f'<c r="{address}" t="inlineStr"><is><t>{escape(value)}</t></is></c>'
        if isinstance(value, str)
        else f'<c r="{address}"><v>{value}</v></c>'
        for address, value in cells.items()
    )
    return f"<worksheet><sheetData><row>{''.join(tags)}</row></sheetData></worksheet>"
