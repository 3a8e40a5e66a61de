"""Assign the corpus's files to the swap models' splits. The validation split is never read."""

import re
from pathlib import Path

from corpus.labels import LabelRow, read_rows

PORTRAIT_LIMIT = 600
SCENE_LIMIT = 160
DONOR_LIMIT = 250
# Real sources that often show a face without being portraits, including drawn and rendered faces.
SCENE_SOURCES = (
    "bootstrapmade-stock",
    "ccp-street-fashion",
    "georgebrata-templates",
    "greatest-film-posters",
    "ljp-fashion-portfolio",
    "magento-luma-catalog",
    "odoo-theme-stock",
    "peopleart-paintings",
    "programming-memes",
    "sports-news",
    "usesthis-portraits",
    "xbox-boxart",
)
# These may show the subjects of the held-out clips.
CELEBRITY_SOURCES = ("celeba-hq-stargan", "faceshape-celebrities")
# StyleGAN faces stand in for the output of face restorers, which are built on StyleGAN.
DONOR_SOURCES = ("generated-photos-hmdghoul", "realorfake-faces-ai", "tpdne-strong-foundation")
ALIGNED_REAL_SOURCES = ("ciplab-real-faces", "realorfake-faces-real")
OPENFORENSICS_SOURCES = ("openforensics-ai", "openforensics-real")
SAFL_SOURCES = ("safl-celebdf-real-video", "safl-deepfacelab-video")
DFDC_SOURCES = ("dfdc-sample-fake-video", "dfdc-sample-real-video")
OPENFORENSICS_TUNING_INTERVAL = 12

# SAFL names no subjects. The clips whose target is a woman (model-labelled from the first frames)
# share no subject with the others. A DeepFaceLab clip's last two digits number its target.
HELD_OUT_REAL_NUMBERS = {*range(16, 55), *range(187, 205)}
HELD_OUT_TARGET_NUMBERS = {2, 3, 4, 5, 8, 9, 10, 11, 13, 14, 21, 22, 23, 24, 29, 30, 43, 44}
HELD_OUT_TARGET_NUMBERS |= {*range(33, 38)}


def is_held_out_clip(row: LabelRow) -> bool:
    number = int(re.findall(r"(\d+)\.mp4$", row["path"])[0])
    if row["label"] == "real":
        return number in HELD_OUT_REAL_NUMBERS
    return number % 100 in HELD_OUT_TARGET_NUMBERS


def get_image_limit(row: LabelRow) -> int:
    """Return how many training images to read from the source of `row`."""
    if row["source"] in DONOR_SOURCES:
        return DONOR_LIMIT
    if row["source"] in SCENE_SOURCES:
        return SCENE_LIMIT
    is_real_portrait = (row["label"], row["content"]) == ("real", "face")
    return PORTRAIT_LIMIT if is_real_portrait and row["source"] not in CELEBRITY_SOURCES else 0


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
    rows["tuning"] += [
        row for row in read_rows(labels_directory / "tuning.csv") if row["label"] == "real"
    ]
    rows["tuning"] += [
        row
        for row in read_rows(labels_directory / "tuning-clips.csv")
        if row["source"] in DFDC_SOURCES
    ]
    return rows
