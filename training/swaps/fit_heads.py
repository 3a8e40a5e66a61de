"""Fit each classical signal's face head, on features that the app's TypeScript computes."""

import argparse
import json
import subprocess
import tempfile
from collections.abc import Iterable
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor

from signals.heads import SIGNAL_KEYS, FitSettings, fit_heads, write_heads
from swaps.pairs import FaceView, PairSampler
from swaps.tuning import draw_tuning_faces, format_auc_by_group

PROJECT_DIRECTORY = Path(__file__).parents[2]
FEATURE_COMMAND = ["npx", "tsx", "scripts/signals/streamFaceFeatures.ts"]
FIT_SETTINGS = FitSettings(hidden_unit_count=16, step_count=1200, joint_loss_weight=0)


def compute_features(views: Iterable[FaceView]) -> dict[str, Tensor]:
    """Return a feature matrix per signal. The views are piped, since they would fill gigabytes."""
    with tempfile.TemporaryFile() as output:
        with subprocess.Popen(
            FEATURE_COMMAND, cwd=PROJECT_DIRECTORY, stdin=subprocess.PIPE, stdout=output
        ) as process:
            assert process.stdin
            for view in views:
                header = [view.face.x, view.face.y, view.face.side, view.face.angle]
                process.stdin.write(np.array(header, "<f4").tobytes())
                process.stdin.write(cv2.cvtColor(view.pixels, cv2.COLOR_RGB2RGBA).tobytes())
        if process.returncode:
            raise subprocess.CalledProcessError(process.returncode, FEATURE_COMMAND)
        output.seek(0)
        rows = [json.loads(line) for line in output]
    return {key: torch.tensor([row[key] for row in rows]) for key in SIGNAL_KEYS}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_path", type=Path, help="assets/models/faceHeads.json")
    parser.add_argument("--pair-count", type=int, default=4000)
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    torch.manual_seed(0)
    torch.set_num_threads(1)
    sampler = PairSampler(arguments.data_directory, "swap", seed=0)
    pairs = (sampler.draw_pair() for _ in range(arguments.pair_count))
    features = compute_features(view for pair in pairs for view in pair)
    labels = torch.tensor([0.0, 1.0]).repeat(arguments.pair_count)
    tuning_faces = draw_tuning_faces(arguments.data_directory)
    tuning_features = compute_features(face.create_view() for face in tuning_faces)

    heads = fit_heads(features, labels, torch.ones_like(labels), FIT_SETTINGS)
    for key in SIGNAL_KEYS:
        logits = heads[key].compute_logits(tuning_features[key])
        print(f"{key}: tuning AUC per face: {format_auc_by_group(tuning_faces, logits)}")
    write_heads(heads, arguments.output_path)


if __name__ == "__main__":
    main()
