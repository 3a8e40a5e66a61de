"""Assign the corpus's files to the face models' splits. The validation split is never read."""

import re
from pathlib import Path

from corpus.labels import LabelRow, read_rows

PORTRAIT_LIMIT = 600
SCENE_LIMIT = 100
ARTWORK_LIMIT = 40
DONOR_LIMIT = 250
# These may show the subjects of the held-out clips.
CELEBRITY_SOURCES = ("celeba-hq-stargan", "faceshape-celebrities")
# StyleGAN faces stand in for the output of face restorers, which are built on StyleGAN.
DONOR_SOURCES = ("generated-photos-hmdghoul", "realorfake-faces-ai", "tpdne-strong-foundation")
ALIGNED_REAL_SOURCES = ("ciplab-real-faces", "realorfake-faces-real")
OPENFORENSICS_SOURCES = ("openforensics-ai", "openforensics-real")
SAFL_SOURCES = ("safl-celebdf-real-video", "safl-deepfacelab-video")
DFDC_SOURCES = ("dfdc-sample-fake-video", "dfdc-sample-real-video")
PUBLISHED_SOURCES = (*OPENFORENSICS_SOURCES, *SAFL_SOURCES, *DFDC_SOURCES)
# Its frame size of 284 px reveals the label.
EXCLUDED_CLIP_SOURCE = "safl-avatarify-video"
OPENFORENSICS_TUNING_INTERVAL = 12
CLIP_SUFFIXES = (".mp4", ".mov", ".webm", ".avi", ".m4v", ".mkv")

# SAFL names no subjects. The clips whose target is a woman (model-labelled from the first frames)
# share no subject with the others. A DeepFaceLab clip's last two digits number its target.
HELD_OUT_REAL_NUMBERS = {*range(16, 55), *range(187, 205)}
HELD_OUT_TARGET_NUMBERS = {2, 3, 4, 5, 8, 9, 10, 11, 13, 14, 21, 22, 23, 24, 29, 30, 43, 44}
HELD_OUT_TARGET_NUMBERS |= {*range(33, 38)}


def is_clip(path: Path) -> bool:
    return path.suffix.lower() in CLIP_SUFFIXES


def is_held_out_clip(row: LabelRow) -> bool:
    number = int(re.findall(r"(\d+)\.mp4$", row["path"])[0])
    if row["label"] == "real":
        return number in HELD_OUT_REAL_NUMBERS
    return number % 100 in HELD_OUT_TARGET_NUMBERS


def get_image_limit(row: LabelRow) -> int:
    """Return how many training images to read from the source of `row`."""
    if row["source"] in DONOR_SOURCES:
        return DONOR_LIMIT
    if row["source"] in CELEBRITY_SOURCES:
        return 0
    if row["content"] == "face":
        return PORTRAIT_LIMIT
    return ARTWORK_LIMIT if row["content"] in ("art", "graphic") else SCENE_LIMIT


def get_role(row: LabelRow) -> str:
    """Return the name of the face cache's directory for the faces of `row`."""
    if row["source"] in DONOR_SOURCES:
        return "donor"
    if row["source"] in PUBLISHED_SOURCES:
        return "real" if row["label"] == "real" else "swapped"
    role = "real" if row["label"] == "real" else "generated"
    return f"{role}-clip" if is_clip(Path(row["path"])) else role


def select_rows(labels_directory: Path) -> dict[str, list[LabelRow]]:
    """Return the label rows of `train`, `tuning` and `held-out`."""
    rows: dict[str, list[LabelRow]] = {"train": [], "tuning": [], "held-out": []}
    counts: dict[str, int] = {}
    for row in read_rows(labels_directory / "train.csv"):
        counts[row["source"]] = counts.get(row["source"], 0) + 1
        if row["source"] in OPENFORENSICS_SOURCES:
            is_tuning = counts[row["source"]] % OPENFORENSICS_TUNING_INTERVAL == 0
            rows["tuning" if is_tuning else "train"].append(row)
        elif counts[row["source"]] <= get_image_limit(row):
            rows["train"].append(row)
    for row in read_rows(labels_directory / "train-clips.csv"):
        if row["source"] in SAFL_SOURCES:
            rows["held-out" if is_held_out_clip(row) else "train"].append(row)
        elif row["source"] != EXCLUDED_CLIP_SOURCE:
            rows["train"].append(row)
    for file_name in ("tuning.csv", "tuning-clips.csv"):
        rows["tuning"] += read_rows(labels_directory / file_name)
    return rows
