"""Write a portrait's face logit, which the app's preprocessing and graph must reproduce."""

import argparse
import json
from pathlib import Path

import numpy as np
import torch

from classifier.preprocessing import read_pixels
from swaps.face_finder import FaceFinder
from swaps.geometry import get_face_square, get_view_bounds
from swaps.model import load_face_classifier
from swaps.pairs import create_view

PORTRAIT_PATH = Path(__file__).parents[2] / "dev/samples/astronaut.png"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_directory", type=Path)
    parser.add_argument("output_path", type=Path, help="test/fixtures/face-parity.json")
    arguments = parser.parse_args()
    pixels = read_pixels(PORTRAIT_PATH)
    landmarks = FaceFinder().find_landmarks(pixels)
    if landmarks is None:
        raise ValueError(f"no face was found in {PORTRAIT_PATH}")
    left, top, side = get_view_bounds(get_face_square(landmarks), pixels)
    view = create_view(
        pixels[top : top + side, left : left + side], landmarks - np.array([left, top], np.float32)
    )
    classifier = load_face_classifier(arguments.checkpoint_directory)
    logit = classifier(torch.from_numpy(view.align_face())[None])
    expected = {"faceSide": round(view.face.side, 1), "logit": round(logit.item(), 3)}
    arguments.output_path.write_text(json.dumps(expected, indent=2) + "\n")


if __name__ == "__main__":
    main()
