"""Print the AUC of a classifier that sees only size, codec and quality. It should be near 0.5."""

import argparse
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from sklearn.ensemble import HistGradientBoostingClassifier
from sklearn.metrics import roc_auc_score
from sklearn.model_selection import GroupKFold, cross_val_predict

from classifier.balancing import compute_sample_weights
from classifier.cache import Sample, SampleCache

DRAW_COUNT = 30_000


def measure_shortcut_auc(
    samples: list[Sample], weights: NDArray[np.float64] | None, size_step: int
) -> float:
    """Cross-validate by source on a draw of `samples`; `weights` None draws uniformly."""
    indices = np.random.default_rng(0).choice(len(samples), DRAW_COUNT, p=weights)
    drawn = [samples[index] for index in indices]
    codecs = sorted({sample["codec"] for sample in drawn})
    features = [
        [s["short_side"] // size_step, s["quality"], codecs.index(s["codec"])] for s in drawn
    ]
    is_ai = [sample["label"] == "ai" for sample in drawn]
    scores = cross_val_predict(
        HistGradientBoostingClassifier(max_depth=4, class_weight="balanced"),
        features,
        is_ai,
        groups=[sample["source"] for sample in drawn],
        cv=GroupKFold(5),
        method="decision_function",
    )
    return float(roc_auc_score(is_ai, scores))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    samples = SampleCache(parser.parse_args().data_directory / "cache/train").samples
    # The model never sees the exact size, on which generators' standard sizes stand out.
    for name, weights in {"uniform": None, "balanced": compute_sample_weights(samples)}.items():
        for size_step in (1, 100):
            auc = measure_shortcut_auc(samples, weights, size_step)
            print(f"{name} sampling, size in steps of {size_step} px: {auc:.3f}")


if __name__ == "__main__":
    main()
