"""Train the network for swapped or for generated faces, and write `<run>/<task>.pt`."""

import argparse
from collections import deque
from collections.abc import Iterator
from functools import partial
from pathlib import Path
from random import Random

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits

from classifier.hogwild import Schedule, train_network
from classifier.mobilenet import freeze_backbone
from classifier.preprocessing import Pixels
from swaps.geometry import INPUT_SIDE
from swaps.model import FaceNetwork
from swaps.pairs import METHOD_PROBABILITIES, PairSampler

PAIRS_PER_BATCH = 12
# Synthesis costs about as much as a training step, so each pair is used in about two batches.
NEW_PAIRS_PER_BATCH = 6
REPLAY_PAIR_COUNT = 1500
# Half of a face has its outline, an eye and the mouth, at half of the cost.
WINDOW_HEIGHT, WINDOW_WIDTH = 160, 112
WHOLE_FACE_PROGRESS = 0.88
LABEL_SMOOTHING = 0.02


def generate_pairs(sampler: PairSampler, random: Random) -> Iterator[list[Pixels]]:
    """Yield batches of aligned pairs. A pair is [2, INPUT_SIDE, INPUT_SIDE, 3], real first."""
    replay: deque[Pixels] = deque(maxlen=REPLAY_PAIR_COUNT)
    while True:
        new_pairs = [
            np.array([view.align_face() for view in sampler.draw_pair()])
            for _ in range(NEW_PAIRS_PER_BATCH)
        ]
        replay.extend(new_pairs)
        yield new_pairs + random.choices(replay, k=PAIRS_PER_BATCH - NEW_PAIRS_PER_BATCH)


def create_batch(pairs: list[Pixels], is_whole_face: bool, random: Random) -> Tensor:
    """Flip each pair and cut the same window from both of its faces."""
    height, width = (INPUT_SIDE, INPUT_SIDE) if is_whole_face else (WINDOW_HEIGHT, WINDOW_WIDTH)
    windows = []
    for pair in pairs:
        top, left = random.randint(0, INPUT_SIDE - height), random.randint(0, INPUT_SIDE - width)
        window = pair[:, top : top + height, left : left + width]
        windows.append(window[:, :, :: random.choice([1, -1])])
    return torch.from_numpy(np.concatenate(windows))


def generate_losses(
    network: FaceNetwork, data_directory: Path, task: str, schedule: Schedule
) -> Iterator[Tensor]:
    random = Random()
    targets = torch.tensor([LABEL_SMOOTHING / 2, 1 - LABEL_SMOOTHING / 2]).repeat(PAIRS_PER_BATCH)
    sampler = PairSampler(data_directory, task, random.getrandbits(32))
    for pairs in generate_pairs(sampler, random):
        batch = create_batch(pairs, schedule.get_progress() >= WHOLE_FACE_PROGRESS, random)
        yield binary_cross_entropy_with_logits(network(batch), targets)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("run_directory", type=Path)
    parser.add_argument("task", choices=list(METHOD_PROBABILITIES))
    initial_weights = parser.add_mutually_exclusive_group(required=True)
    initial_weights.add_argument("--backbone", type=Path, help="the classifier's tiles.pt")
    initial_weights.add_argument("--resume", type=Path, help="directory that holds <task>.pt")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--worker-count", type=int, default=1)
    parser.add_argument(
        "--frozen-block-count", type=int, default=0, help="4 about halves the cost of a step"
    )
    parser.add_argument("--learning-rate", type=float, default=8e-4)
    return parser.parse_args()


def prepare_network(arguments: argparse.Namespace) -> FaceNetwork:
    network = FaceNetwork()
    if arguments.resume:
        network.load_state_dict(torch.load(arguments.resume / f"{arguments.task}.pt"))
    else:
        state = torch.load(arguments.backbone)
        network.backbone.load_state_dict(
            {name: state[f"backbone.{name}"] for name in network.backbone.state_dict()}
        )
    freeze_backbone(network.backbone, arguments.frozen_block_count)
    return network


def main() -> None:
    arguments = parse_arguments()
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    network = prepare_network(arguments)
    schedule = Schedule(arguments.minutes * 60, arguments.learning_rate)
    train_network(
        network,
        partial(generate_losses, network, arguments.data_directory, arguments.task, schedule),
        schedule,
        arguments.worker_count,
        arguments.run_directory / f"{arguments.task}.pt",
    )


if __name__ == "__main__":
    main()
