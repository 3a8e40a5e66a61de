"""Read `sources.jsonl`, the list of image and clip sources."""

import json
from dataclasses import dataclass, fields
from pathlib import Path

MANIFEST_PATH = Path(__file__).parent.parent / "sources.jsonl"
SPLITS = ("train", "tuning", "validation")


@dataclass(frozen=True)
class Source:
    """Files of one label in one repository, selected by `pattern` or listed in `paths`."""

    id: str
    split: str
    label: str
    media: str
    generator: str
    content: str
    repository: str
    commit: str
    pattern: str | None = None
    paths: list[str] | None = None


def read_sources(manifest_path: Path = MANIFEST_PATH) -> list[Source]:
    """Return the manifest's sources in file order."""
    field_names = {field.name for field in fields(Source)}
    records = [json.loads(line) for line in manifest_path.read_text().splitlines()]
    return [Source(**{key: record[key] for key in field_names & set(record)}) for record in records]
