"""Print XML or plist files as one JSON array. Usage: parse_files.py xml|plist FILE..."""

import json
import plistlib
import sys
from pathlib import Path
from xml.etree import ElementTree
from xml.parsers.expat import ExpatError


def parse_xml(content: bytes) -> list[dict[str, object]]:
    return [
        {
            "tag": element.tag,
            "attributes": {name.rpartition("}")[2]: value for name, value in element.items()},
            "text": (element.text or "").strip(),
        }
        for element in ElementTree.fromstring(content).iter()
    ]


def parse_file(file_format: str, path: str) -> object:
    parse = parse_xml if file_format == "xml" else plistlib.loads
    try:
        return parse(Path(path).read_bytes())
    except (OSError, ValueError, ExpatError, ElementTree.ParseError) as error:
        sys.exit(f"{path}: {error}")


if __name__ == "__main__":
    json.dump([parse_file(sys.argv[1], path) for path in sys.argv[2:]], sys.stdout)
