"""Train the swap network for a fixed wall-clock duration.

Single-threaded workers update shared parameters without locks (Hogwild). The first worker averages
the weights and writes the checkpoint.
"""

import argparse
import time
from collections import deque
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from random import Random

import cv2
import numpy as np
import torch
from torch import Tensor, multiprocessing
from torch.nn.functional import binary_cross_entropy_with_logits
from torch.optim import Adam
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from classifier.mobilenet import freeze_wide_statistics
from classifier.muon import Muon, is_pointwise_kernel
from classifier.preprocessing import Pixels
from swaps.geometry import INPUT_SIDE
from swaps.model import SwapNetwork, save_network
from swaps.pairs import PairSampler

PAIRS_PER_BATCH = 12
# Synthesis costs about as much as a training step, so each pair is used in about two batches.
NEW_PAIRS_PER_BATCH = 6
REPLAY_PAIR_COUNT = 1500
# Half of a face has its outline, an eye and the mouth, at half of the cost.
WINDOW_HEIGHT, WINDOW_WIDTH = 160, 112
WHOLE_FACE_PROGRESS = 0.88
WARMUP_STEP_COUNT = 30
DECAY_PROGRESS = 0.3
LABEL_SMOOTHING = 0.02
WEIGHT_DECAY = 0.05
AVERAGING_DECAY = 0.98
LOG_INTERVAL_STEPS = 100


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


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    initial_weights = parser.add_mutually_exclusive_group(required=True)
    initial_weights.add_argument("--backbone", type=Path, help="a 6-channel tile branch")
    initial_weights.add_argument("--resume", type=Path, help="a checkpoint of this command")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--worker-count", type=int, default=1)
    parser.add_argument(
        "--frozen-block-count", type=int, default=0, help="4 about halves the cost of a step"
    )
    parser.add_argument("--learning-rate", type=float, default=8e-4)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def prepare_network(arguments: argparse.Namespace) -> SwapNetwork:
    network = SwapNetwork()
    if arguments.resume:
        network.load_state_dict(torch.load(arguments.resume))
    else:
        state = torch.load(arguments.backbone)
        network.backbone.load_state_dict(
            {name: state[f"backbone.{name}"] for name in network.backbone.state_dict()}
        )
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    freeze_wide_statistics(network.backbone)
    for block in islice(network.backbone, arguments.frozen_block_count):
        block.eval().requires_grad_(False)
    return network.share_memory()


def run_worker(
    worker_index: int, network: SwapNetwork, muon: Muon, arguments: argparse.Namespace
) -> None:
    start_time = time.monotonic()
    torch.set_flush_denormal(True)
    adam = Adam([value for value in network.parameters() if not is_pointwise_kernel(value)])
    update_average = get_ema_multi_avg_fn(AVERAGING_DECAY)  # type: ignore[no-untyped-call]
    average = AveragedModel(network, multi_avg_fn=update_average, use_buffers=True)
    targets = torch.tensor([LABEL_SMOOTHING / 2, 1 - LABEL_SMOOTHING / 2]).repeat(PAIRS_PER_BATCH)

    seed = arguments.seed + worker_index
    random = Random(seed)
    batches = generate_pairs(PairSampler(arguments.data_directory, seed), random)
    losses: deque[float] = deque(maxlen=LOG_INTERVAL_STEPS)
    for step_count, pairs in enumerate(batches, start=1):
        progress = (time.monotonic() - start_time) / (60 * arguments.minutes)
        logits = network(create_batch(pairs, progress >= WHOLE_FACE_PROGRESS, random))
        loss = binary_cross_entropy_with_logits(logits, targets)
        network.zero_grad()
        torch.autograd.backward(loss)
        decay = min(1, max(0, 1 - progress) / (1 - DECAY_PROGRESS))
        learning_rate = arguments.learning_rate * min(1, step_count / WARMUP_STEP_COUNT) * decay
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        muon.step(learning_rate)
        average.update_parameters(network)
        losses.append(loss.item())
        if worker_index == 0 and (progress >= 1 or step_count % LOG_INTERVAL_STEPS == 0):
            print(f"step {step_count}: {progress:.0%} done, loss {np.mean(losses):.4f}", flush=True)
            save_network(average.module, arguments.output_path)
        if progress >= 1:
            return


def main() -> None:
    arguments = parse_arguments()
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    network = prepare_network(arguments)
    trainable = [value for value in network.parameters() if value.requires_grad]
    muon = Muon(filter(is_pointwise_kernel, trainable), WEIGHT_DECAY)
    multiprocessing.start_processes(  # type: ignore[attr-defined, no-untyped-call]
        run_worker, (network, muon, arguments), arguments.worker_count, start_method="fork"
    )


if __name__ == "__main__":
    main()
