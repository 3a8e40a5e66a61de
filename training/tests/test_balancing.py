import numpy as np
import pytest

from classifier.balancing import compute_sample_weights
from classifier.cache import Sample


def build_samples(count: int, label: str, source: str, short_side: int = 512) -> list[Sample]:
    return [
        Sample(
            path=f"{source}/{short_side}-{index}.jpg",
            label=label,
            source=source,
            generator="unknown",
            content="photo",
            condition="original",
            short_side=short_side,
            stored_short_side=short_side,
            codec="jpeg",
            quality=90,
        )
        for index in range(count)
    ]


def test_classes_have_equal_total_weight() -> None:
    weights = compute_sample_weights(build_samples(90, "ai", "a") + build_samples(10, "real", "b"))
    assert weights[:90].sum() == pytest.approx(0.5)


def test_source_weight_grows_with_the_square_root_of_its_size() -> None:
    samples = build_samples(100, "ai", "large") + build_samples(4, "ai", "small")
    weights = compute_sample_weights(samples + build_samples(10, "real", "other"))
    assert weights[:100].sum() / weights[100:104].sum() == pytest.approx(5)


def test_resolution_does_not_predict_the_label() -> None:
    samples = [
        *build_samples(80, "ai", "a", 1024),
        *build_samples(20, "ai", "a", 512),
        *build_samples(20, "real", "b", 1024),
        *build_samples(80, "real", "b", 512),
    ]
    weights = compute_sample_weights(samples)
    assert np.sum(weights[:80]) == pytest.approx(np.sum(weights[100:120]))
