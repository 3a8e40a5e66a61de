"""Write a synthetic image and its five crop logits, which the app's engine must reproduce."""

import argparse
import json
from pathlib import Path

import numpy as np
import torch
from PIL import Image, ImageDraw

from classifier.model import load_classifier
from classifier.preprocessing import extract_five_crops, read_pixels

# The crop side is 329, so the content view takes one halving step with a floor.
WIDTH, HEIGHT = 701, 548
ELLIPSE_COUNT = 60


def draw_image() -> Image.Image:
    """Return ellipses on a smooth background, with noise that grows from left to right."""
    random = np.random.default_rng(0)
    background = Image.fromarray(random.integers(40, 216, (6, 8, 3), np.uint8))
    image = background.resize((WIDTH, HEIGHT), Image.Resampling.BICUBIC)
    canvas = ImageDraw.Draw(image)
    for _ in range(ELLIPSE_COUNT):
        left, top, width, height = random.integers((WIDTH, HEIGHT, 120, 120)).tolist()
        colour = tuple(random.integers(256, size=3).tolist())
        canvas.ellipse((left, top, left + width, top + height), colour)
    noise = random.normal(size=(HEIGHT, WIDTH, 1)) * np.linspace(1, 6, WIDTH)[:, None]
    return Image.fromarray((np.asarray(image) + noise).clip(0, 255).astype(np.uint8))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    image_path = arguments.output_directory / "image.png"
    draw_image().save(image_path, optimize=True)
    inputs = map(torch.from_numpy, extract_five_crops(read_pixels(image_path)))
    logits = load_classifier(arguments.checkpoint_directory)(*inputs).tolist()
    rounded_logits = json.dumps([round(logit, 4) for logit in logits])
    (arguments.output_directory / "expected.json").write_text(f'{{ "logits": {rounded_logits} }}\n')


if __name__ == "__main__":
    main()
