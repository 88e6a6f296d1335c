import pytest

from mandali.reports.documents.typesetter import Typesetter


@pytest.fixture
def drawn_lines(monkeypatch):
    """Every line of text that is drawn in a PDF, in order."""
    lines, draw_line = [], Typesetter.draw_line

    def record_line(typesetter, x, top, line, style):
        lines.append(line)
        draw_line(typesetter, x, top, line, style)

    monkeypatch.setattr(Typesetter, "draw_line", record_line)
    return lines
